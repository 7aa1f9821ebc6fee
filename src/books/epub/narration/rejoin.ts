import type { MarkedBlock } from '../page/markedBlock';
import { startsInLowerCase } from '../page/printedText';
import type { Labels } from './sections';

/** A shorter line without a full stop is a title, a greeting or a line of verse. */
const SHORTEST_BROKEN_CHARS = 45;
const SHORTEST_FULL_PAGE_END_CHARS = 100;
/** Each join copies the paragraph, so one that never ends must be stopped. */
const LONGEST_JOINED_CHARS = 20_000;
const CLOSING_SIGNS = '.!?…:”"»’)]。！？」';

/** Joins the halves of a paragraph that a page's end, a picture or a note cut in mid-sentence. */
export function rejoinParagraphs(
  blocks: MarkedBlock[],
  labels: Labels,
  isFixedLayout: boolean,
): MarkedBlock[] {
  let open: MarkedBlock | null = null;
  let openPath = '';
  let isInterrupted = false;

  function continues(first: MarkedBlock, second: MarkedBlock): boolean {
    if (!isProse(second) || labels.has(second) || first.text.length > LONGEST_JOINED_CHARS) {
      return false;
    }
    const isNewPage = second.path !== openPath;
    if (isFixedLayout && isNewPage && first.text.length >= SHORTEST_FULL_PAGE_END_CHARS)
      return true;
    const wasCut = isNewPage || isInterrupted || first.text.length >= SHORTEST_BROKEN_CHARS;
    return wasCut && startsInLowerCase(second.text);
  }

  const kept: MarkedBlock[] = [];
  for (const block of blocks) {
    if (block.skipped) {
      kept.push(block);
      isInterrupted = true;
      if (labels.has(block)) open = null;
      continue;
    }

    if (open && continues(open, block)) {
      open.text = joined(open.text, block.text);
    } else {
      kept.push(block);
      open = isProse(block) ? block : null;
    }
    if (CLOSING_SIGNS.includes(block.text.slice(-1))) open = null;
    openPath = block.path;
    isInterrupted = false;
  }
  return kept;
}

function isProse(block: MarkedBlock): boolean {
  return block.kind === 'paragraph' && !block.isListed;
}

function joined(first: string, second: string): string {
  const isBrokenWord = /\p{Ll}-$/u.test(first.slice(-2)) && startsInLowerCase(second);
  return isBrokenWord ? first.slice(0, -1) + second : `${first} ${second}`;
}
