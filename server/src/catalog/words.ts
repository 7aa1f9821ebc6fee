import { foldText } from '../../../src/books/search/foldText';

const UNSPACED_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

// Matching "s" as a prefix would walk a tenth of the index, so short beginnings are stored whole.
const STORED_BEGINNING_LETTERS = 3;

/** Lower-case words without accents. They hold only letters and digits, so no query syntax. */
export function searchWords(text: string): string[] {
  const plain = foldText(text.normalize('NFKD'))
    .replace(/\p{M}/gu, '')
    .replace(UNSPACED_CHARACTER, ' $& ');
  return [...new Set(plain.match(/[\p{L}\p{N}]+/gu))];
}

/** What a book with these words is indexed under. */
export function indexTerms(words: string[]): string[] {
  const terms = new Set(words);
  for (const word of words) {
    for (let length = 1; length <= STORED_BEGINNING_LETTERS; length++) {
      terms.add([...word].slice(0, length).join(''));
    }
  }
  return [...terms];
}

/** The `tsquery` for books that have a word beginning with this one. */
export function beginsWith(word: string): string {
  return [...word].length <= STORED_BEGINNING_LETTERS ? word : `${word}:*`;
}
