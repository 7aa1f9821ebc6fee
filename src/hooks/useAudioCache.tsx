import { type ReactElement, useState } from 'react';
import { Prompt } from '../components/Prompt';
import type { CacheUsage } from '../playback/player';
import { useServices } from './useServices';
import { useStored, useStoredRevision } from './useStored';

export interface CachePart {
  name?: string;
  only?: { bookId: string } | { voiceId: string };
}

interface AudioCache {
  usage: CacheUsage | undefined;
  /** All of it, unless a part is named. */
  askToClear(part?: CachePart): void;
  /** To be rendered: it asks before clearing. */
  question: ReactElement | null;
}

export function useAudioCache(): AudioCache {
  const { player, showFailure } = useServices();
  const { data: usage } = useStored(['cache', useStoredRevision()], player.cache.usage);
  const [part, setPart] = useState<CachePart | null>(null);
  const dismiss = (): void => setPart(null);

  function clear(): void {
    dismiss();
    player.cache.clear(part?.only).catch(showFailure);
  }

  return {
    usage,
    askToClear: (chosen = {}) => setPart(chosen),
    question: part && (
      <Prompt
        title={part.only ? 'Clear this audio?' : 'Clear all saved audio?'}
        subject={part.name}
        text="It is made again when you play. Your books and your place in them stay."
        actions={[
          { label: 'Clear audio', look: 'destructive', onPress: clear },
          { label: 'Keep it', onPress: dismiss },
        ]}
        onClose={dismiss}
      />
    ),
  };
}
