import type { PrintedWord } from '../types/speech';

const UNSPACED_CHARACTERS_PER_WORD = 1.7;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const WORD_CORE = /[\p{L}\p{N}](?:[^]*[\p{L}\p{M}\p{N}])?/u;
const UNSPACED_RUNS = /[\u3040-\u30ff\u3400-\u9fff]+/g;

/** A piece ends at a space, after a dash or an ellipsis, and at Chinese or Japanese punctuation. */
const PIECES =
  /(?=\S)[「『（《〈【]*(?:(?!--|\.\.\.)[^\s—―…，。、；：！？」』）》〉】「『（《〈【])*(?:(?:-{2,}|\.{3,}|[—―…，。、；：！？」』）》〉】])+(?:[”»)\],.;:!?]|["'’“«](?![\p{L}\p{N}]))*)?/gu;
const LEADS_A_WORD = /^[“‘„«‹([{¿¡「『（《〈【§¶#№]+$/;

/** False for text that is all punctuation, ornaments or emoji. */
export function hasWords(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}

/**
 * The words of a text as read-along shows them. Punctuation clings to its word, even across a
 * space. Chinese and Japanese come out as runs between punctuation.
 */
export function splitWords(text: string): PrintedWord[] {
  const spans: { start: number; end: number }[] = [];
  let leadStart: number | null = null;

  for (const { 0: piece, index } of text.matchAll(PIECES)) {
    const end = index + piece.length;
    const previous = spans[spans.length - 1];
    if (hasWords(piece)) {
      spans.push({ start: leadStart ?? index, end });
      leadStart = null;
    } else if (!previous || LEADS_A_WORD.test(piece) || text[index - 1] === '\n') {
      leadStart ??= index;
    } else if (leadStart === null) {
      previous.end = end;
    }
  }

  if (leadStart !== null) {
    spans.push({ start: spans.pop()?.start ?? leadStart, end: text.trimEnd().length });
  }
  return spans.map(({ start, end }) => ({ text: text.slice(start, end), offset: start }));
}

/**
 * An estimate for listening times, from the spaces and from the characters of scripts that have
 * none. Matching each word takes ten times as long on Hermes.
 */
export function countWords(text: string): number {
  if (!hasWords(text)) return 0;
  const gaps = text.split(' ').length - 1 + (text.split('\n').length - 1);
  const unspacedCharacters = text.match(UNSPACED_RUNS)?.join('').length ?? 0;
  return gaps + Math.max(1, Math.ceil(unspacedCharacters / UNSPACED_CHARACTERS_PER_WORD));
}

/** The key of a respelling: the word in lower case, without the punctuation around it. */
export function wordKey(printed: string): string {
  return (WORD_CORE.exec(printed)?.[0] ?? '').toLowerCase().replace(/’/g, "'");
}
