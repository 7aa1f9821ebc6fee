import anyAscii from 'any-ascii';

import { spellingOf } from './clauses';
import type { WordReader } from './wordReader';

/** Respells letters that a reader of the Latin script lacks, from "ø" to Greek or Chinese. */
export function romanise(spelling: string, reader: WordReader): string {
  return Array.from(spelling, (letter) =>
    reader.canRead(letter)
      ? letter
      : anyAscii(letter)
          .toLowerCase()
          .replace(/[^a-z]/g, ''),
  ).join('');
}

/** How languages with a script of their own say a word from any other script. */
export function readAsEnglish(term: string, english: WordReader): string {
  const spelling = romanise(spellingOf(term), english);
  return spelling.length === 1 ? english.spellOut(spelling) : english.read(spelling);
}
