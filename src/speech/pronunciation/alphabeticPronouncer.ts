import { splitWords } from '../../utils/words';
import { replaceTerms, spellingOf, splitClauses, type Term } from './clauses';
import { createEnglishRules, type Readings } from './english/englishRules';
import { readRomanised } from './foreignWords';
import { formsInContext, type ContextModel } from './formInContext';
import { asSigned, type Sections } from './packFile';
import type { Pronouncer } from './pronouncer';
import { splitSounds } from './sounds';
import { openWordReader } from './wordReader';

// What is left over after composing, such as the stress marks of Russian textbooks.
const LOOSE_ACCENTS = /[\u0300-\u036f]/g;

export interface AlphabeticDescription {
  kind: 'alphabetic';
  /** Letters that are words too, so that a capital alone is no reason to spell them. */
  oneLetterWords: string;
  changes: ContextModel['changes'];
  englishReadings?: Readings;
}

function isCapitalLetter(term: Term | undefined): boolean {
  return term?.text.length === 1 && term.text !== term.text.toLowerCase();
}

export function openAlphabeticPack(
  description: AlphabeticDescription,
  sections: Sections,
): Pronouncer {
  const { oneLetterWords, changes, englishReadings } = description;
  const reader = openWordReader(sections.words);
  const latinReader = 'englishWords' in sections ? openWordReader(sections.englishWords) : reader;
  const context = { changes, weights: asSigned(sections.weights) };
  const englishRules = englishReadings && createEnglishRules(englishReadings, reader);

  function readAlone(spelling: string): string {
    const letters = spelling.replace(LOOSE_ACCENTS, '');
    return reader.canRead(letters) ? reader.read(letters) : readRomanised(letters, latinReader);
  }

  function isSpelled(clause: Term[], position: number): boolean {
    if (!isCapitalLetter(clause[position])) return false;
    const letter = spellingOf(clause[position].text);
    const isInRun = isCapitalLetter(clause[position - 1]) || isCapitalLetter(clause[position + 1]);
    return reader.canRead(letter) && (isInRun || !oneLetterWords.includes(letter));
  }

  function sayClause(clause: Term[], sentence: string): string[] {
    const spellings = clause.map((term) => spellingOf(term.text));
    // What a rule settles stands, whatever the trained model would make of it.
    const settled = spellings.map((spelling, position) =>
      isSpelled(clause, position)
        ? reader.spellOut(spelling)
        : englishRules?.(spellings, position, sentence),
    );
    const alone = spellings.map((spelling, position) => settled[position] ?? readAlone(spelling));
    const words = clause.map(({ hyphenFollows }, position) => ({
      spelling: spellings[position],
      sounds: splitSounds(alone[position]),
      hyphenFollows,
    }));
    return formsInContext(context, words).map(
      (form, position) => settled[position] ?? (form || alone[position]),
    );
  }

  return {
    findWords: splitWords,

    pronounce(words) {
      const sentence = words.map((word) => word.spoken).join(' ');
      const lowerCase = spellingOf(sentence);
      const said = splitClauses(sentence).flatMap((clause) => sayClause(clause, lowerCase));
      let next = 0;
      return words.map((word) => ({
        ...word,
        phonemes: replaceTerms(word.spoken, () => said[next++]),
      }));
    },
  };
}
