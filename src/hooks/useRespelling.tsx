import { type ReactElement, useCallback, useState } from 'react';
import { type Draft, draftFor } from '../components/RespellForm';
import { RespellSheet } from '../components/RespellSheet';
import type { PlaybackProblem } from '../stores/player';
import { useServices } from './useServices';

const WHY_NOT_HEARD: Partial<Record<PlaybackProblem, string>> = {
  noVoice: 'Download a voice to hear it. You can still save it.',
  unspeakable: "The voice can't say that. Try another spelling.",
  diskFull: 'Your phone is out of space. Free some, then try again.',
};

interface RespellingEditor {
  /** With an empty string, the sheet asks for the word too. */
  open(printed: string): void;
  /** To be rendered. Null while it is closed. */
  sheet: ReactElement | null;
}

/** The book waits while the listener types, and carries on afterwards. */
export function useRespelling(): RespellingEditor {
  const { player, showFailure } = useServices();
  const [editing, setEditing] = useState<{ initial: Draft; wasPlaying: boolean } | null>(null);

  const open = useCallback(
    (printed: string) => {
      const wasPlaying = player.store.getState().status.kind === 'playing';
      player.pause();
      player.respellings
        .list()
        .then((saved) => setEditing({ initial: draftFor(printed, saved), wasPlaying }))
        .catch(showFailure);
    },
    [player, showFailure],
  );

  async function hear(sayAs: string): Promise<string | null> {
    const problem = await player.respellings.hear(sayAs);
    if (!problem) return null;
    return WHY_NOT_HEARD[problem] ?? "The voice can't play just now. You can still save it.";
  }

  function close(): void {
    setEditing(null);
    player.stopSample();
    if (editing?.wasPlaying) void player.play();
  }

  return {
    open,
    sheet: editing && (
      <RespellSheet
        initial={editing.initial}
        onHear={hear}
        onSave={(respelling) => player.respellings.save(respelling).then(close, showFailure)}
        onRemove={() => player.respellings.remove(editing.initial.word).then(close, showFailure)}
        onClose={close}
      />
    ),
  };
}
