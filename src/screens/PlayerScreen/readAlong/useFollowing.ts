import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { ShownWord } from '../../../playback/player';
import { useTheme } from '../../../theme';
import { createPageScroller, type PageScroller } from './pageScroller';
import type { Paragraph } from './paragraphs';
import type { SpokenWordStore } from './useSpokenWord';

/** For 100 ms after it loads, FlashList keeps going back to its first paragraph. */
const LIST_SETTLES_MS = 150;

interface Following {
  isFollowing: boolean;
  resume(): void;
  listProps: Pick<FlashListProps<Paragraph>, 'onLoad' | 'onScroll' | 'onScrollBeginDrag'> & {
    ref: RefObject<FlashListRef<Paragraph> | null>;
  };
}

interface FollowedPage {
  paragraphs: Paragraph[];
  chapterIndex: number;
  spoken: SpokenWordStore;
  /** Without the sync the page opens at the voice, and then only offers the way back to it. */
  synced: boolean;
  height: number;
}

/** Keeps the spoken word in view until the reader scrolls. */
export function useFollowing(page: FollowedPage): Following {
  const { paragraphs, chapterIndex, spoken, synced, height } = page;
  const { reducedMotion, reading, fontScale } = useTheme();
  const lineHeight = reading.lineHeight * fontScale;
  const list = useRef<FlashListRef<Paragraph>>(null);
  const activeScroller = useRef<PageScroller>(null);
  const [isLoaded, setLoaded] = useState(false);
  const [isFollowing, setFollowing] = useState(true);

  useEffect(() => {
    if (!isFollowing || !isLoaded || !list.current) return;
    const scroller = createPageScroller(list.current, paragraphs, {
      animated: !reducedMotion,
      lineHeight,
    });

    function follow(word: ShownWord, mayScroll: boolean): void {
      if (word.chapterIndex !== chapterIndex || activeScroller.current !== scroller) return;
      if (mayScroll) void scroller.reveal(word);
      else if (!scroller.isInView(word)) setFollowing(false);
    }

    const timer = setTimeout(() => {
      activeScroller.current = scroller;
      follow(spoken.getState(), true);
    }, LIST_SETTLES_MS);
    const unsubscribe = spoken.subscribe((word) => follow(word, synced));
    return () => {
      clearTimeout(timer);
      unsubscribe();
      activeScroller.current = null;
    };
  }, [
    isFollowing,
    isLoaded,
    paragraphs,
    chapterIndex,
    spoken,
    synced,
    height,
    lineHeight,
    reducedMotion,
  ]);

  return {
    isFollowing,
    resume: useCallback(() => setFollowing(true), []),
    listProps: {
      ref: list,
      onLoad: () => setLoaded(true),
      onScrollBeginDrag: () => setFollowing(false),
      onScroll({ nativeEvent }) {
        if (activeScroller.current?.isReadersScroll(nativeEvent.contentOffset.y))
          setFollowing(false);
      },
    },
  };
}
