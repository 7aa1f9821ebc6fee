import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { hasWords } from './words';

const FOCAL_FRACTION = 0.35;

/**
 * Hebrew, Arabic, the scripts of India and South-East Asia, and Mongolian. Cut into pieces, their
 * words lose their order or their joins.
 */
const STAYS_WHOLE = /[\u0590-\u109f\u1780-\u18af\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface FocalParts {
  before: string;
  focal: string;
  after: string;
}

/** Letters are counted as a reader sees them: an accent is part of one, punctuation is none. */
export function splitAtFocalLetter(word: string): FocalParts {
  if (STAYS_WHOLE.test(word) || !hasWords(word)) return { before: '', focal: word, after: '' };
  const characters = Array.from(splitGraphemes(word));
  const letterIndexes = characters.flatMap((character, index) =>
    hasWords(character) ? index : [],
  );
  const focalIndex = letterIndexes[Math.floor(letterIndexes.length * FOCAL_FRACTION)];
  return {
    before: characters.slice(0, focalIndex).join(''),
    focal: characters[focalIndex],
    after: characters.slice(focalIndex + 1).join(''),
  };
}
