import type { WordReader } from '../wordReader';
import { withEndingS } from './grammar';
import { HETERONYMS } from './heteronyms';

/** The two readings of each heteronym. Forms in "s" are worked out from their stem. */
export type Readings = [word: string, first: string, second: string][];

const NEAR_WORDS = 6;
/** Noises that are written without a vowel, and must not be spelled out for that. */
const NOISES: [spelling: RegExp, phonemes: string][] = [
  [/^h+m+$/, 'hˈəm'],
  [/^mmm+$/, 'ˈəm'],
  [/^h+m+ph$/, 'hˈəmf'],
  [/^s+h+$/, 'ʃʃ'],
  [/^ps+t$/, 'psst'],
  [/^brr+$/, 'bˈɜː'],
  [/^grr+$/, 'ɡˈɜː'],
];
/** "Mrs." is written out as "missus", which eSpeak alone would end in an s. */
const MISSUS = 'mˈɪsɪz';
// Shorter stems are mostly contractions such as "there's", whose weak forms the pack has learned.
const POSSESSIVE = /^(?!there|where)[a-z]{5,}'s$/;

/** The sounds of `clause[position]`, if a rule of English settles them. */
type EnglishRules = (clause: string[], position: number, sentence: string) => string | undefined;

export function createEnglishRules(readings: Readings, reader: WordReader): EnglishRules {
  const sounds = new Map(readings.map(([word, ...both]) => [word, both]));

  return (clause, position, sentence) => {
    const word = clause[position];
    if (word === 'missus') return MISSUS;
    if (POSSESSIVE.test(word)) return withEndingS(reader.read(word.slice(0, -2)));

    const hasSecondReading = HETERONYMS.get(word);
    if (!hasSecondReading) return NOISES.find((noise) => noise[0].test(word))?.[1];

    const before = clause.slice(Math.max(0, position - NEAR_WORDS), position).join(' ');
    const after = clause.slice(position + 1, position + 1 + NEAR_WORDS).join(' ');
    const both = sounds.get(word) ?? sounds.get(word.slice(0, -1))?.map(withEndingS);
    return both?.[hasSecondReading({ before, after, sentence }) ? 1 : 0];
  };
}
