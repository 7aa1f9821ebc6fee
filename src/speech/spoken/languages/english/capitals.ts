import { wordSet } from '../../../../utils/wordLists';
import type { Rule } from '../../language';
import { sayAbbreviation } from '../../rules/abbreviations';
import { WORDS_IN_DISGUISE } from '../../rules/acronyms';
import { spell } from '../../rules/capitals';
import { sayCurrencyBeforeAmount } from '../../rules/money';
import { sayRomanNumeral } from '../../rules/romanNumerals';
import {
  isAllCapitals,
  isCapitalised,
  isOneOf,
  matches,
  wordAfter,
  wordBefore,
  type Token,
} from '../../token';
import { SHORT_WORDS } from './words';

const LETTERED_THINGS = wordSet('plan vitamin exhibit grade group option block row point team an');
const NEVER_AFTER_ARTICLE = wordSet('and or is was to of in has the');
/** Words that are more often acronyms when they alone are in capitals. */
const ALSO_ACRONYMS = wordSet('us id la ad ma pa er ha um');
/** Words that are acronyms only where a noun can stand. */
const SOMETIMES_ACRONYMS = wordSet('it who sat act or am led');
const BEFORE_NOUNS = wordSet('the an in of our his her their its your my from');

/** The letter of "vitamin A" and "from A to B", as against the article. */
export const sayLetterA: Rule = (token) => {
  if (token.core !== 'A' || token.trail.startsWith('.')) return undefined;
  const before = wordBefore(token);
  const isLabel =
    isOneOf(LETTERED_THINGS, before) || isOneOf(NEVER_AFTER_ARTICLE, wordAfter(token));
  const isMidSentence =
    !token.startsLine &&
    before?.trail === '' &&
    matches(/^[a-z]/i, before) &&
    !isCapitalised(token.next);
  return isLabel || /^[,:;)']/.test(token.trail) || (isMidSentence && !token.isShouted)
    ? 'A'
    : undefined;
};

/** Two or three capitals are spelled, unless they are a known word or stand among shouted words. */
export const sayShortCapitals: Rule = (token, reading) => {
  const [, capitals, plural] = /^([A-Z]{2,3})(s?)$/.exec(token.core) ?? [];
  if (!capitals || isAmongShoutedWords(token) || (!plural && isWord(token))) return undefined;
  return (
    sayCurrencyBeforeAmount(token, reading) ??
    sayAbbreviation(token, reading) ??
    sayRomanNumeral(token, reading) ??
    spell(capitals) + (plural && "'s")
  );
};

function isWord(token: Token): boolean {
  if (isOneOf(ALSO_ACRONYMS, token)) return token.trail.startsWith('!') && !token.previous;
  if (isOneOf(SOMETIMES_ACRONYMS, token)) return !isOneOf(BEFORE_NOUNS, wordBefore(token));
  return isOneOf(SHORT_WORDS, token) || isOneOf(WORDS_IN_DISGUISE, token);
}

/** "LET US GO" is shouted, while "the US GDP" is two acronyms. */
function isAmongShoutedWords({ isShouted, previous, next }: Token): boolean {
  if (!isShouted || matches(/^(?:the|The|an?)$/, previous)) return false;
  const neighbours = [previous, next].filter((neighbour) => isAllCapitals(neighbour));
  return (
    neighbours.length === 0 ||
    neighbours.some((word) => matches(/.{4}|'/, word) || isOneOf(SHORT_WORDS, word))
  );
}
