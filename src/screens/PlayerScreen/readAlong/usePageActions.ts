import { useMemo } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { Services } from '../../../services/services';
import type { Segment } from '../../../types/book';
import { splitWords } from '../../../utils/words';
import { splitTapTargets } from './paragraphs';

const DOUBLE_TAP_MS = 400;

export interface PageActions {
  tapWord(segment: Segment, charOffset: number): void;
  holdWord(segment: Segment, charOffset: number): void;
  /** A screen reader's stand-ins for those two, which act on a whole paragraph. */
  listenFrom(segment: Segment): void;
  respellAnyWord(): void;
}

interface PageListeners {
  onSeek(): void;
  onRespell(printed: string): void;
}

function createPageActions(
  { player, settings, device }: Services,
  chapterIndex: number,
  { onSeek, onRespell }: PageListeners,
): PageActions {
  let lastTap = { segmentId: '', atMs: 0 };

  async function seek(segment: Segment, charOffset: number, andPlay: boolean): Promise<void> {
    await player.seekToWord({ chapterIndex, segmentIndex: segment.index }, charOffset);
    onSeek();
    if (andPlay) await player.play();
  }

  return {
    tapWord(segment, charOffset) {
      const atMs = device.clock.monotonicMs();
      const isSecondTap = lastTap.segmentId === segment.id && atMs - lastTap.atMs <= DOUBLE_TAP_MS;
      lastTap = { segmentId: segment.id, atMs };
      if (settings.getState().doubleTapJump && !isSecondTap) return;
      void seek(segment, charOffset, segment.skipped);
    },
    holdWord({ text }, charOffset) {
      const word = splitWords(text).findLast(({ offset }) => offset <= charOffset);
      if (!word) return;
      // In Chinese and Japanese this is a whole clause, so the sheet asks which word is meant.
      onRespell(splitTapTargets(word.text).length > 1 ? '' : word.text);
    },
    listenFrom: (segment) => void seek(segment, 0, true),
    respellAnyWord: () => onRespell(''),
  };
}

export function usePageActions(
  chapterIndex: number,
  { onSeek, onRespell }: PageListeners,
): PageActions {
  const services = useServices();
  return useMemo(
    () => createPageActions(services, chapterIndex, { onSeek, onRespell }),
    [services, chapterIndex, onSeek, onRespell],
  );
}
