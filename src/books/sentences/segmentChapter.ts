import type { Segment, SegmentEnding } from '../../types/book';
import { hasWords } from '../../utils/words';
import type { Block } from '../manuscript';
import { findClauseEnd } from './clauseEnd';
import { findSentenceEnd } from './sentenceEnd';

const CHARACTERS_PER_BREATH = 8000;
const BLOCK_SEPARATOR = '\n\n';
const GAP = /\s*/y;

type ChapterSegment = Omit<Segment, 'id' | 'chapterId'>;

interface SegmentedChapter {
  /** The chapter's stored text, which the segments' offsets point into. */
  text: string;
  segments: ChapterSegment[];
}

/**
 * Cuts a chapter into segments that hold all of its text but the white space between them. A block
 * with no words, such as `* * *`, stays on the page as a skipped segment and is heard as a pause.
 */
export async function segmentChapter(
  blocks: Block[],
  language: string,
  breathe: () => Promise<void>,
): Promise<SegmentedChapter> {
  const texts: string[] = [];
  const segments: ChapterSegment[] = [];
  let lastNarrated: ChapterSegment | undefined;
  let blockStart = 0;
  let nextBreath = CHARACTERS_PER_BREATH;

  for (const block of blocks) {
    const text = block.text.trim();
    const isPause = !hasWords(text);
    if (isPause && !block.skipped && lastNarrated?.kind === 'body') lastNarrated.ending = 'scene';
    if (!text) continue;

    const kind = block.kind === 'heading' ? 'heading' : 'body';
    const blockEnding = kind === 'heading' ? 'heading' : 'paragraph';
    let sentenceEnd = openingLength(block.kind, text);
    let start = 0;
    while (start < text.length) {
      if (start >= sentenceEnd) sentenceEnd = findSentenceEnd(text, start, language);
      const end = findClauseEnd(text, start, sentenceEnd);
      const gap = gapAt(text, end);
      const segment: ChapterSegment = {
        index: segments.length,
        text: text.slice(start, end),
        charStart: blockStart + start,
        charEnd: blockStart + end,
        kind,
        ending: end === text.length ? blockEnding : innerEnding(gap, end === sentenceEnd),
        skipped: block.skipped || isPause,
      };
      segments.push(segment);
      if (!segment.skipped) lastNarrated = segment;
      start = end + gap.length;

      if (segment.charEnd >= nextBreath) {
        nextBreath = segment.charEnd + CHARACTERS_PER_BREATH;
        await breathe();
      }
    }
    texts.push(text);
    blockStart += text.length + BLOCK_SEPARATOR.length;
  }
  return { text: texts.join(BLOCK_SEPARATOR), segments };
}

/** What is read as one sentence, whatever its stops: a heading, or the speaker who opens a row. */
function openingLength(kind: Block['kind'], text: string): number {
  if (kind === 'heading') return text.length;
  if (kind !== 'row') return 0;
  const [firstCell, ...otherCells] = text.split('\n');
  return hasWords(firstCell) && otherCells.some(hasWords) ? firstCell.trimEnd().length : 0;
}

function gapAt(text: string, position: number): string {
  GAP.lastIndex = position;
  return GAP.exec(text)?.[0] ?? '';
}

function innerEnding(gap: string, endsSentence: boolean): SegmentEnding {
  if (gap.includes('\n')) return 'line';
  return endsSentence ? 'sentence' : 'clause';
}
