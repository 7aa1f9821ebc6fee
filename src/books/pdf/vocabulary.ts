import type { ImportJob } from '../manuscript';
import { Tally } from './lists';
import type { Sheet } from './sheet';
import { startsInLowerCase } from './wording';

// Ranges rather than Unicode classes, which are slow on Hermes: this runs over the whole book.
const LETTERS = '[A-Za-z\\u00C0-\\u1FFF]+';
const WORD = `${LETTERS}(?:-${LETTERS})*`;
const WORDS = new RegExp(WORD, 'g');
const UNHYPHENATED_WORDS = new RegExp(LETTERS, 'g');
const FIRST_WORD = new RegExp(`^${WORD}`);
// OCR programs write ¬ for a hyphen that breaks a word.
const BROKEN_WORD = new RegExp(`(${WORD})[-‐¬]$`);
const LEAST_HYPHENS_TO_JUDGE = 3;
const LEAST_LINES_TO_JUDGE = 100;
const LAST_WORD = new RegExp(`${WORD}$`);
const LEAST_UNMARKED_BREAKS = 5;

/** The book's own spelling, which settles broken words in any language without a dictionary. */
export interface Vocabulary {
  /** How often the book has a word, or two words with a hyphen between, in any case. */
  count(word: string): number;
  /** False where no word is ever broken, so that a hyphen at the end of a line is the author's. */
  breaksWords: boolean;
  /** Whether a word is broken between two lines by a soft hyphen, which pdf.js leaves out. */
  breaksUnmarked(line: string, next: string): boolean;
}

/** The last word of a line and the first of the next. */
type Seam = [string, string];

/** Each part of a hyphenated word counts as one. */
export function wordsIn(text: string): string[] {
  return text.match(UNHYPHENATED_WORDS) ?? [];
}

export function firstWord(text: string): string {
  return FIRST_WORD.exec(text)?.[0] ?? '';
}

/** The letters before the hyphen that ends a line. Empty when it ends otherwise. */
export function brokenWord(text: string): string {
  if (!'-‐¬'.includes(text.slice(-1))) return '';
  return BROKEN_WORD.exec(text.slice(-40))?.[1] ?? '';
}

export async function gatherVocabulary(sheets: Sheet[], job: ImportJob): Promise<Vocabulary> {
  const tally = new Tally<string>();
  const mended: string[] = [];
  const seams: Seam[] = [];
  let closing = '';
  let lineCount = 0;
  let head = '';

  for (const { lines } of sheets) {
    for (const { text } of lines) {
      const words: string[] = text.toLowerCase().match(WORDS) ?? [];
      if (head !== '' && startsInLowerCase(text)) mended.push(head + (words.shift() ?? ''));
      else if (closing !== '' && startsInLowerCase(text)) seams.push([closing, words[0] ?? '']);
      closing = words[words.length - 1] ?? '';
      head = brokenWord(text);
      if (head !== '') words.pop();
      for (const word of words) addWord(tally, word);
    }
    lineCount += lines.length;
    await job.breathe();
  }

  const count = (word: string): number => tally.count(word.toLowerCase());
  const known = mended.filter((word) => count(word) > 0);
  const canJudge = lineCount >= LEAST_LINES_TO_JUDGE && mended.length >= LEAST_HYPHENS_TO_JUDGE;
  const unmarked = findUnmarkedBreaks(seams, tally);
  return {
    count,
    breaksUnmarked: (line, next) =>
      unmarked.size >= LEAST_UNMARKED_BREAKS &&
      unmarked.has(`${LAST_WORD.exec(line.slice(-40))?.[0].toLowerCase()} ${firstWord(next)}`),
    breaksWords: !canJudge || known.length > mended.length / 10,
  };
}

/** Seams that spell a word of the book, and whose second half is found nowhere but at seams. */
function findUnmarkedBreaks(seams: Seam[], words: Tally<string>): Set<string> {
  const atSeams = new Tally<string>();
  for (const [, tail] of seams) atSeams.add(tail);
  const breaks = seams.filter(
    ([head, tail]) => words.count(head + tail) > 0 && words.count(tail) === atSeams.count(tail),
  );
  return new Set(breaks.map((seam) => seam.join(' ')));
}

function addWord(tally: Tally<string>, word: string): void {
  if (!word.includes('-')) return tally.add(word);
  word.split('-').forEach((part, index, parts) => {
    tally.add(part);
    if (index > 0) tally.add(`${parts[index - 1]}-${part}`);
  });
}
