import type { FlashListRef } from '@shopify/flash-list';
import type { ShownWord } from '../../../playback/player';
import { fractionInto, indexOfParagraph, type Paragraph } from './paragraphs';

// Fractions of the page's height. The page holds still while the word is between the first two.
const HIGHEST_AT_REST = 0.1;
const LOWEST_AT_REST = 0.6;
const AFTER_A_SCROLL = 0.3;
const FURTHEST_GLIDE = 1.5;

/** A scroll that strays further than this from the page's own is the reader's. */
const STRAY_DISTANCE = 24;

export interface PageScroller {
  isInView(word: ShownWord): boolean;
  /** Scrolls only if the word is near an edge, or beyond it. */
  reveal(word: ShownWord): Promise<void>;
  /** Screen readers, keyboards and trackpads scroll with no drag, so the offset has to tell. */
  isReadersScroll(offset: number): boolean;
}

export function createPageScroller(
  list: FlashListRef<Paragraph>,
  paragraphs: Paragraph[],
  { animated, lineHeight }: { animated: boolean; lineHeight: number },
): PageScroller {
  let ownScroll: { from: number; to: number } | null = null;
  let isJumping = false;

  /** An estimate: nested text cannot be measured, and lines hold about as much as each other. */
  function depthOf({ segmentIndex, charOffset, text }: ShownWord): number {
    const index = indexOfParagraph(paragraphs, segmentIndex);
    const { y, height } = list.getLayout(index) ?? { y: 0, height: 0 };
    // The unfilled end of the last line and the space below it come to about one line.
    const filledHeight = Math.max(0, height - lineHeight);
    return (
      list.getFirstItemOffset() +
      y +
      filledHeight * fractionInto(paragraphs[index], segmentIndex, charOffset + text.length)
    );
  }

  function fractionDownPage(word: ShownWord): number {
    return (depthOf(word) - list.getAbsoluteLastScrollOffset()) / list.getWindowSize().height;
  }

  function offsetFor(word: ShownWord): number {
    const { height } = list.getWindowSize();
    // On a page of two or three lines, only the middle shows the word whole.
    const roomAbove = Math.max(height * AFTER_A_SCROLL, Math.min(lineHeight, height / 2));
    return Math.max(0, depthOf(word) - roomAbove);
  }

  /** A far paragraph's place is only a guess until the list has drawn it. */
  async function jumpTo(word: ShownWord): Promise<void> {
    isJumping = true;
    ownScroll = null;
    const index = indexOfParagraph(paragraphs, word.segmentIndex);
    await list.scrollToIndex({ index, viewOffset: -list.getWindowSize().height * AFTER_A_SCROLL });
    isJumping = false;
  }

  function glideTo(word: ShownWord): void {
    const from = list.getAbsoluteLastScrollOffset();
    const fraction = fractionDownPage(word);
    const isAtRest = fraction >= HIGHEST_AT_REST && fraction <= LOWEST_AT_REST;
    if (isAtRest) {
      ownScroll ??= { from, to: from };
    } else {
      ownScroll = { from, to: offsetFor(word) };
      if (ownScroll.to !== from) list.scrollToOffset({ offset: ownScroll.to, animated });
    }
  }

  return {
    isInView: (word) => fractionDownPage(word) >= 0 && fractionDownPage(word) <= 1,
    async reveal(word) {
      if (isJumping) return;
      if (Math.abs(fractionDownPage(word)) > FURTHEST_GLIDE) await jumpTo(word);
      glideTo(word);
    },
    isReadersScroll(offset) {
      if (!ownScroll) return false;
      const { from, to } = ownScroll;
      return (
        offset < Math.min(from, to) - STRAY_DISTANCE || offset > Math.max(from, to) + STRAY_DISTANCE
      );
    },
  };
}
