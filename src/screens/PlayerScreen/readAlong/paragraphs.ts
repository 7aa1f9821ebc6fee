import type { Segment, SegmentEnding } from '../../../types/book';
import type { PrintedWord } from '../../../types/speech';
import { splitWords } from '../../../utils/words';

/** The phone lays a paragraph out again at each word, so a longer one is shown as several. */
const MOST_CHARACTERS = 1200;
/** In Chinese and Japanese each character is a view of its own, so far fewer fit that budget. */
const MOST_UNSPACED_CHARACTERS = 250;
const UNSPACED_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;
const PARAGRAPH_ENDINGS: SegmentEnding[] = ['paragraph', 'heading', 'scene'];
const UNSPACED_CHARACTER_OR_RUN = /[\u3040-\u30ff\u3400-\u9fff]|[^\u3040-\u30ff\u3400-\u9fff]+/g;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Never empty. */
export type Paragraph = Segment[];

export interface TapTarget extends PrintedWord {
  /** The white space after it. */
  gap: string;
}

export function groupParagraphs(segments: Segment[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let open: Paragraph | null = null;
  for (const segment of segments) {
    const most = UNSPACED_CHARACTER.test(segment.text) ? MOST_UNSPACED_CHARACTERS : MOST_CHARACTERS;
    if (open && segment.charEnd - open[0].charStart <= most) {
      open.push(segment);
    } else {
      open = [segment];
      paragraphs.push(open);
    }
    if (endsParagraph(segment)) open = null;
  }
  return paragraphs;
}

export function endsParagraph({ ending }: Segment): boolean {
  return PARAGRAPH_ENDINGS.includes(ending);
}

export function indexOfParagraph(paragraphs: Paragraph[], segmentIndex: number): number {
  return paragraphs.findLastIndex(([first]) => first.index <= segmentIndex);
}

/** How far into its paragraph a character of one of its segments is, from 0 to 1. */
export function fractionInto(
  paragraph: Paragraph,
  segmentIndex: number,
  charOffset: number,
): number {
  const [first] = paragraph;
  const last = paragraph[paragraph.length - 1];
  const segment = paragraph[segmentIndex - first.index] ?? last;
  return (segment.charStart + charOffset - first.charStart) / (last.charEnd - first.charStart);
}

/** Verse keeps its line breaks, and Chinese and Japanese sentences have no space between them. */
export function gapBetween(segment: Segment, next: Segment | undefined): string {
  if (!next || next.charStart === segment.charEnd) return '';
  return segment.ending === 'line' ? '\n' : ' ';
}

export function isRightToLeft([first]: Paragraph): boolean {
  return STARTS_RIGHT_TO_LEFT.test(first.text);
}

/**
 * One for each word. Only the voice knows where Chinese and Japanese words end, so there each
 * character is one, and the player finds the word around it.
 */
export function splitTapTargets(text: string): TapTarget[] {
  const pieces = splitWords(text).flatMap((word) =>
    Array.from(word.text.matchAll(UNSPACED_CHARACTER_OR_RUN), (match) => ({
      text: match[0],
      offset: word.offset + match.index,
    })),
  );
  return pieces.map((piece, index) => ({
    ...piece,
    gap: text.slice(piece.offset + piece.text.length, pieces[index + 1]?.offset),
  }));
}
