import type { Rule } from '../language';
import { dropDot, hasDot, isAllCapitals, isOneOf, wordBefore, type Token } from '../token';
import { SPELLED_ACRONYMS, WORDS_IN_DISGUISE } from './acronyms';

const LONGEST_ACRONYM_LETTERS = 5;

const DOTTED_LETTERS = /^(?:\p{L}\.-?)+\p{L}$/u;
const CAPITALS = /^([\p{Lu}\p{M}ß']+)(s?)$/u;
const VOWEL = /[aeiouyà-æè-ïò-öø-ýąęœаеёиоуыэюяα-ω]/;
/** How a word can start and end in the languages that are written in plain Latin letters. */
const ONSET =
  /^(?:[^aeiouy]?|[bcfgkpsv]l|[bcdfgkptvw]r|[cgkprstwz]h|s[ckmnpqtwz]|[dtz]w|[gk]n|p[fs]|ll|[cdr]z|s[cpt]r|spl|sph|[cpst]hr|sch[lmnrw]?|mc.)[aeiouy]/;
const CODA =
  /[aeiouy](?:[hlmnrw]?[^aeiouy]?|(.)\1|[lnr]?(?:[cgpst]h|t?s?ch)t?|[cfdpsx]t|[hlnr]st|[cs]k|s[cmp]|[ct]z|mpt|rld|[dfpx]th|gn|bt)s?$/;

export function spell(letters: string): string {
  return [...letters.toUpperCase().replace(/[.-]/g, '')].join(' ');
}

/** `U.S.A.`, `J.-P.`, and a lone capital, which is a letter unless the language has such a word. */
export const sayInitials: Rule = (token, { language }) => {
  const isLoneCapital = token.core.length === 1 && isAllCapitals(token);
  if (!isLoneCapital && !DOTTED_LETTERS.test(token.core)) return undefined;

  const isLabel = isOneOf(language.numberedThings, wordBefore(token));
  const isWord = isOneOf(language.shortWords, token) && token.next && !hasDot(token) && !isLabel;
  if (isWord) return token.key;
  dropDot(token);
  return spell(token.core);
};

/** Tells `FBI`, which is spelled, from `NATO` and a shouted `STOP`, which are words. */
export const sayCapitals: Rule = (token, { language }) => {
  const [, capitals, plural] = CAPITALS.exec(token.core) ?? [];
  if (!capitals || capitals.length < 2) return undefined;

  const word = capitals.toLowerCase();
  const isWord = word.includes("'") || language.shortWords?.has(word) || looksLikeWord(word, token);
  return isWord ? token.key : spell(capitals) + (plural && "'s");
};

function looksLikeWord(word: string, { isShouted }: Token): boolean {
  if (WORDS_IN_DISGUISE.has(word)) return true;
  if (SPELLED_ACRONYMS.has(word) || !VOWEL.test(word)) return false;
  if (isShouted || word.length > LONGEST_ACRONYM_LETTERS || /[^a-z]/.test(word)) return true;
  return ONSET.test(word) && CODA.test(word);
}
