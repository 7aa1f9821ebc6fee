import type { ImportJob } from '../manuscript';
import type { Line } from './line';
import { groupNeighbours, Tally } from './lists';
import type { Sheet } from './sheet';
import { type Vocabulary, wordsIn } from './vocabulary';

// Ranges rather than Unicode classes, which are slow on Hermes: this runs over the whole book.
const SMALL_LETTERS = /[a-zà-þα-ωа-я]/g;
const CAPITALS = /[A-ZÀ-ÞΑ-ΩА-Я]/g;
const CAPITAL_AFTER_SMALL = new RegExp(SMALL_LETTERS.source + CAPITALS.source);

/**
 * InDesign names each capital or small capital of a font after the letter that was first typed for
 * it, so a heading in capitals comes out as "tHE WEAtHER". Puts such lines back in capitals.
 */
export async function mendScrambledCase(
  sheets: Sheet[],
  vocabulary: Vocabulary,
  job: ImportJob,
): Promise<void> {
  const capitalsByFont = new Map<string, Set<string>>();
  const oddSpellings = new Tally<string>();
  const oddPassages: Line[][] = [];
  for (const sheet of sheets) {
    for (const line of sheet.lines) {
      const capitals = capitalsByFont.get(line.font) ?? new Set();
      capitalsByFont.set(line.font, capitals);
      line.text.match(CAPITALS)?.forEach((capital) => capitals.add(capital));
    }
    for (const passage of groupNeighbours(sheet.lines, areSetAlike)) {
      const words = passage.flatMap(oddlyCasedWords);
      for (const word of words) oddSpellings.add(word);
      if (words.length > 0) oddPassages.push(passage);
    }
    await job.breathe();
  }

  /** A small letter may stand for a capital only if its font never yields that capital. */
  function mayBeAllCapitals({ text, font }: Line): boolean {
    const smallLetters = text.match(SMALL_LETTERS) ?? [];
    return smallLetters.every((letter) => !capitalsByFont.get(font)?.has(letter.toUpperCase()));
  }

  /** A name such as YouTube is spelled that way throughout the book. */
  const isScrambled = (word: string): boolean => vocabulary.count(word) > oddSpellings.count(word);

  const suspects = oddPassages.filter((passage) => passage.every(mayBeAllCapitals)).flat();
  const scrambledFonts = new Set(
    suspects.filter((line) => oddlyCasedWords(line).some(isScrambled)).map((line) => line.font),
  );
  for (const line of suspects) {
    if (scrambledFonts.has(line.font)) line.text = line.text.toUpperCase();
  }
}

function areSetAlike(above: Line, line: Line): boolean {
  return above.font === line.font && above.size === line.size;
}

function oddlyCasedWords({ text }: Line): string[] {
  if (!CAPITAL_AFTER_SMALL.test(text)) return [];
  return wordsIn(text).filter((word) => CAPITAL_AFTER_SMALL.test(word));
}
