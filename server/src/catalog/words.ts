import { foldText } from '../../../src/books/search/foldText';

const UNSPACED_CHARACTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

// Every beginning of a word is indexed, so an endless word is taken as several.
const WORD = /[\p{L}\p{N}]{1,24}/gu;

/** Lower-case words without accents. They hold only letters and digits, so no query syntax. */
export function searchWords(text: string): string[] {
  const plain = foldText(text.normalize('NFKD'))
    .replace(/\p{M}/gu, '')
    .replace(UNSPACED_CHARACTER, ' $& ');
  return [...new Set(plain.match(WORD))];
}

/**
 * What a book is indexed under: every beginning of its words. PostgreSQL's own prefix match reads
 * all the books of each word, where whole terms let it skip to those of the rarest.
 */
export function indexTerms(words: string[]): string[] {
  const terms = new Set<string>();
  for (const word of words) {
    let beginning = '';
    for (const letter of word) {
      beginning += letter;
      terms.add(beginning);
    }
  }
  return [...terms];
}
