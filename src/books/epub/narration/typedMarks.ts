import { cleanText } from '../../cleanText';
import { type MarkedBlock, skipBlocks } from '../page/markedBlock';

const BRACKETED_NOTE =
  /^\[(Footnote|Sidenote|Note|Nota|Fu(ß|ss)note|Anmerkung|Voetnoot|Transcriber['’]?s? Note)\b[^:\]]{0,8}:/i;
const BRACKETED_PICTURE =
  /^\[(Illustration|Ilustración|Illustrazione|Illustratie|Abbildung|Picture)[:.\]]/;
const NUMBERED_NOTE = /^\[(\d{1,3}|[A-Z*])\]\s?\S/;
const NOTE_NUMBER = /^\[(?:\S+ )?(\d{1,3}|[A-Z*])[:\]]/;
const NOTE_MARK = / ?\[(\d{1,3}|[A-Z*])\]/g;
const PAGE_MARK = /\[(?:Pg|Page|p\.) ?(?:\d+|[ivxlc]+)\]/g;
const ITALICS = /(^|[^\p{L}\p{N}_])_([^_\s](?:[^_]*[^_\s])?)_(?![\p{L}\p{N}_])/gu;
const LONGEST_NOTE_BLOCKS = 12;

/** Books made from plain text spell their notes, pictures, pages and italics with typed signs. */
export function readTypedMarks(blocks: MarkedBlock[]): void {
  const noteNumbers = new Set<string>();
  const marksSoFar = new Set<string>();
  const bracketed: MarkedBlock[] = [];

  blocks.forEach((block, index) => {
    if (block.text.includes('_')) block.text = block.text.replace(ITALICS, '$1$2');
    if (!block.text.includes('[')) return;

    const number = NOTE_NUMBER.exec(block.text)?.[1] ?? '';
    if (BRACKETED_PICTURE.test(block.text))
      skipBlocks(untilBracketCloses(blocks, index), 'caption');
    else if (BRACKETED_NOTE.test(block.text)) skipBlocks(untilBracketCloses(blocks, index), 'note');
    // Numbered paragraphs open the same way, but no mark comes before them.
    else if (NUMBERED_NOTE.test(block.text) && marksSoFar.delete(number))
      skipBlocks([block], 'note');

    if (block.matter === 'note') noteNumbers.add(number);
    if (block.skipped) return;
    for (const mark of block.text.slice(1).matchAll(NOTE_MARK)) marksSoFar.add(mark[1]);
    bracketed.push(block);
  });

  // Only a number that some note answers to is a mark: `rows[1]` in a program is not.
  const unlessNoted = (mark: string, number: string): string =>
    noteNumbers.has(number) ? '' : mark;
  for (const block of bracketed) {
    const lines = block.text.replace(NOTE_MARK, unlessNoted).replace(PAGE_MARK, '').split('\n');
    block.text = lines.map(cleanText).filter(Boolean).join('\n');
  }
}

function untilBracketCloses(blocks: MarkedBlock[], start: number): MarkedBlock[] {
  let depth = 0;
  const candidates = blocks.slice(start, start + LONGEST_NOTE_BLOCKS);
  const last = candidates.findIndex(({ text }) => {
    depth += text.split('[').length - text.split(']').length;
    return depth <= 0;
  });
  return candidates.slice(0, Math.max(0, last) + 1);
}
