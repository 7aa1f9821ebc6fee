import { wordSet } from '../../../../utils/wordLists';
import type { Rule } from '../../language';
import { isRuler, romanValue, sayRomanNumeral } from '../../rules/romanNumerals';
import {
  dropDot,
  hasDot,
  isCapitalised,
  isOneOf,
  matches,
  wordAfter,
  wordBefore,
  type Token,
} from '../../token';
import { cardinal, ordinal } from './numberWords';
import { NUMBERED_THINGS } from './words';

const TITLES = wordSet(`
  king queen pope emperor empress tsar czar kaiser sultan pharaoh prince duke count shah`);
const DETERMINERS = wordSet(`
  the a an this that every each any which what one my his her our your their first last only best`);
/** Verbs that take a person and then a clause: "I told Charles I would". */
const TELLING = wordSet(`
  tell tells told telling promise promised assure assured warn warned remind reminded show showed
  convince convinced inform informed ask asked`);
const ONLY_AFTER_PRONOUN = wordSet(`
  am have do don't think know want hope love like mean suppose believe feel see need say shall`);
const NEVER_AFTER_PRONOUN = wordSet(
  'of and or in is has to on at by for with from the we he she it',
);
const BEFORE_RULERS = wordSet('under of by when while that after before until because');

/** "I" is the pronoun unless its neighbours make it a numeral or an initial. */
export const sayPronounOrNumeral: Rule = (token, reading) => {
  if (token.core !== 'I') return undefined;
  const before = wordBefore(token);
  if (isWorldWar(before)) return 'one';

  const isNumeral = before ? followsLabel(token, before) || followsRuler(token, before) : true;
  const numeral = isNumeral ? sayRomanNumeral(token, reading) : undefined;
  if (numeral) return numeral;
  if (hasDot(token) && isCapitalised(token.next)) dropDot(token);
  return 'I';
};

/** Numerals after names that are not in the list of rulers: a titled one, an heir, a sequel. */
export const sayNumeralAfterName: Rule = (token) => {
  const value = /^[IVX]{2,}$|^V$/.test(token.core) && romanValue(token.core);
  const name = wordBefore(token);
  if (!value || !isCapitalised(name) || isRuler(name) || isOneOf(NUMBERED_THINGS, name))
    return undefined;

  const firstName = wordBefore(name);
  if (isOneOf(TITLES, firstName)) return `the ${ordinal(value)}`;
  if (token.core === 'V' || isOneOf(DETERMINERS, name)) return undefined;
  const isFullName = isCapitalised(firstName) && !isOneOf(DETERMINERS, firstName);
  return isFullName && value <= 4 && !isWorldWar(name) ? `the ${ordinal(value)}` : cardinal(value);
};

function isWorldWar(word?: Token): boolean {
  return (
    word?.key === 'war' &&
    word.previous?.key === 'world' &&
    !matches(/^(?:first|second|a)$/i, word.previous.previous)
  );
}

function cannotBePronoun(token: Token): boolean {
  return !wordAfter(token) || isOneOf(NEVER_AFTER_PRONOUN, token.next);
}

function followsLabel(token: Token, label: Token): boolean {
  if (!isOneOf(NUMBERED_THINGS, label)) return false;
  if (cannotBePronoun(token)) return true;
  // In "The Book I Wrote" every word has a capital, so the label's own capital tells nothing.
  const isTitleCase = isOneOf(DETERMINERS, label.previous) && isCapitalised(token.next);
  return isCapitalised(label) && !isTitleCase && !isOneOf(ONLY_AFTER_PRONOUN, token.next);
}

function followsRuler(token: Token, name: Token): boolean {
  if (!isRuler(name)) return false;
  if (cannotBePronoun(token)) return true;
  const title = isOneOf(TITLES, name.previous) ? name.previous : undefined;
  const opener = wordBefore(title ?? name);
  if (isOneOf(TELLING, opener) || isOneOf(ONLY_AFTER_PRONOUN, token.next)) return false;
  if (opener?.key === 'and' && matches(/^[IVX]{2,}$/, opener.previous)) return true;
  return title !== undefined || !opener || isOneOf(BEFORE_RULERS, opener) || matches(/^\d/, opener);
}
