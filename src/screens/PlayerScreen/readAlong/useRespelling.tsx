import { type ReactElement, useCallback, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { RespellSheet } from '../../RespellingsScreen/RespellSheet';
import { draftFor } from '../../RespellingsScreen/drafts';
import type { Respelling } from '../../../db/respellings';

interface RespellingInPlayer {
  open(printed: string): void;
  sheet: ReactElement | null;
}

/** The book waits while the listener types, and carries on afterwards. */
export function useRespelling(): RespellingInPlayer {
  const { player, showFailure } = useServices();
  const [editing, setEditing] = useState<{ draft: Respelling; wasPlaying: boolean } | null>(null);

  const open = useCallback(
    (printed: string) => {
      const wasPlaying = player.store.getState().status.kind === 'playing';
      player.pause();
      player.respellings
        .list()
        .then((saved) => setEditing({ draft: draftFor(printed, saved), wasPlaying }))
        .catch(showFailure);
    },
    [player, showFailure],
  );

  function close(): void {
    setEditing(null);
    if (editing?.wasPlaying) void player.play();
  }

  return { open, sheet: editing && <RespellSheet initial={editing.draft} onClose={close} /> };
}
