import { splitWords } from '../../utils/words';
import { replaceTerms, spellingOf, splitClauses, type Term } from './clauses';
import { readAsEnglish, romanise } from './foreignWords';
import { formsInContext, type ContextModel } from './formInContext';
import { asSigned, type PackFile } from './packFile';
import type { Pronouncer } from './pronouncer';
import { splitSounds } from './sounds';
import { openWordReader } from './wordReader';

export interface AlphabeticDescription {
  kind: 'alphabetic';
  /** Letters that are words too, so that a capital alone is no reason to spell them. */
  oneLetterWords: string;
  changes: ContextModel['changes'];
  englishAccent?: 'us' | 'gb';
}

function isCapitalLetter(term: Term | undefined): boolean {
  return term?.text.length === 1 && term.text !== term.text.toLowerCase();
}

export function openAlphabeticPack(pack: PackFile<AlphabeticDescription>): Pronouncer {
  const { description, sections } = pack;
  const reader = openWordReader(sections.words);
  const english = 'englishWords' in sections ? openWordReader(sections.englishWords) : undefined;
  const context = { changes: description.changes, weights: asSigned(sections.weights) };

  function readAlone(spelling: string): string {
    if (reader.canRead(spelling)) return reader.read(spelling);
    if (!english) return reader.read(romanise(spelling, reader));
    return readAsEnglish(spelling, english);
  }

  /** The sounds that rules settle, whatever the trained model would make of them. */
  function settledSounds(clause: Term[], position: number): string | undefined {
    const spelling = spellingOf(clause[position].text);
    const isSpelled =
      isCapitalLetter(clause[position]) &&
      reader.canRead(spelling) &&
      (!description.oneLetterWords.includes(spelling) ||
        isCapitalLetter(clause[position - 1]) ||
        isCapitalLetter(clause[position + 1]));
    return isSpelled ? reader.spellOut(spelling) : undefined;
  }

  function sayClause(clause: Term[]): string[] {
    const settled = clause.map((_, position) => settledSounds(clause, position));
    const words = clause.map(({ text, hyphenFollows }, position) => {
      const spelling = spellingOf(text);
      const sounds = splitSounds(settled[position] ?? readAlone(spelling));
      return { spelling, sounds, hyphenFollows };
    });
    return formsInContext(context, words).map(
      (form, position) => settled[position] ?? (form || words[position].sounds.join('')),
    );
  }

  return {
    findWords: splitWords,

    pronounce(words) {
      const texts = words.map((word) => word.spoken.normalize('NFC'));
      const said = splitClauses(texts.join(' ')).flatMap(sayClause);
      let next = 0;
      return words.map((word, index) => ({
        ...word,
        phonemes: replaceTerms(texts[index], () => said[next++]),
      }));
    },
  };
}
