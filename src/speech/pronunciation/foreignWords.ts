import anyAscii from 'any-ascii';

import type { WordReader } from './wordReader';

/** Reads any script with a reader of the Latin one, by respelling the letters that it lacks. */
export function readRomanised(spelling: string, reader: WordReader): string {
  const letters = Array.from(spelling, (letter) =>
    reader.canRead(letter)
      ? letter
      : anyAscii(letter)
          .toLowerCase()
          .replace(/[^a-z]/g, ''),
  ).join('');
  return letters.length === 1 ? reader.spellOut(letters) : reader.read(letters);
}
