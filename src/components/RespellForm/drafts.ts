import { hasWords, splitWords, wordKey } from '../../utils/words';

const OUTER_PUNCTUATION = /^[^\p{L}\p{N}]+|[^\p{L}\p{M}\p{N}]+$/gu;

/** A respelling as it is being typed, when either part may still be empty. */
export interface Draft {
  word: string;
  sayAs: string;
}

/** The word's saved respelling, or an empty one to fill in. */
export function draftFor(printed: string, saved: Draft[]): Draft {
  const existing = saved.find(({ word }) => wordKey(word) === wordKey(printed));
  return existing ?? { word: printed.replace(OUTER_PUNCTUATION, ''), sayAs: '' };
}

/** What is wrong with each field, if anything is. */
export function findMistakes({ word, sayAs }: Draft): Partial<Draft> {
  const isOneWord = hasWords(word) && splitWords(word).length === 1;
  return {
    word: isOneWord ? undefined : 'Enter one word, as the book prints it.',
    sayAs: hasWords(sayAs) ? undefined : 'Spell it the way it should sound.',
  };
}
