import type { MarkedBlock } from '../page/markedBlock';

/** Letters that are also words, in English and its neighbours. */
const ONE_LETTER_WORDS = 'AIOÀEY';
const SAMPLED_CHARS = 150_000;

/** Puts each first letter that was printed apart back in front of its paragraph. */
export function attachDropCaps(blocks: MarkedBlock[]): void {
  const capped = blocks.filter((block) => block.dropCap !== '');
  if (capped.length === 0) return;

  const sample = blocks
    .map((block) => block.text)
    .join(' ')
    .slice(0, SAMPLED_CHARS)
    .toLowerCase();
  const uses = new Map<string, number>();
  sample.split(' ').forEach((word) => uses.set(word, (uses.get(word) ?? 0) + 1));
  const timesUsed = (word: string): number => uses.get(word.toLowerCase()) ?? 0;
  for (const block of capped) block.text = withDropCap(block, timesUsed);
}

function withDropCap({ dropCap, text }: MarkedBlock, timesUsed: (word: string) => number): string {
  const letter = dropCap.slice(-1);
  const rest = /^['’]?\p{L}*/u.exec(text)?.[0] ?? '';
  // Some books print the whole word as well, and hide its first letter behind the picture.
  const isWholeAlready =
    /^\p{Lu}\p{Ll}/u.test(rest) || (rest.startsWith(letter) && timesUsed(letter + rest) === 0);
  if (rest === '' || isWholeAlready) return text;

  // A + LICE is one word and A + LARGE is two. Only the book's own words can tell.
  const standsAlone =
    ONE_LETTER_WORDS.includes(letter) && timesUsed(letter + rest) === 0 && timesUsed(rest) > 1;
  return standsAlone ? `${dropCap} ${text}` : dropCap + text;
}
