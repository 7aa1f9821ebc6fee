import { wordSet, wordTable } from '../../../../utils/wordLists';
import { sayAmount, sayDigits } from '../../amounts';
import type { Rule } from '../../language';
import { isCapitalised, isOneOf, matches, wordAfter, wordBefore, type Token } from '../../token';
import { cardinal, inPairs, ordinal } from './numberWords';
import { SIGNS, UNITS } from './units';

const IDIOMS = wordTable(`
  24/7=twenty-four seven, 9/11=nine eleven, 20/20=twenty twenty, 50/50=fifty-fifty,
  50-50=fifty-fifty, 50–50=fifty-fifty, 007=double oh seven, 401k=four oh one K`);
const SAID_IN_PAIRS = wordSet('room rm flight route highway suite apartment apt flat boeing');
const ERA = /^(?:A\.?D|B\.?C|B\.?C\.?E|C\.?E)$/;
const STREET =
  /^(?:St|Street|Ave|Avenue|Rd|Road|Dr|Drive|Ln|Lane|Blvd|Boulevard|Place|Way|Terrace)$/;
const BEFORE_YEARS = wordSet(`
  in since by until till from before after during circa year the a an his her its their early late`);
const BEFORE_COUNTS = wordSet(
  'page p pp number no nearly almost exactly only all some were equals',
);
const PLURAL_NOUN = /^(?:[a-z]{2,}[^aisu']s|men|women|people|children|feet|sheep|cattle)$/;
const NOT_NOUNS = wordSet('does marks remains seems stands onwards towards always perhaps');

export const sayIdiom: Rule = ({ core }) => IDIOMS.get(core.replace('(', ''));

export const sayOrdinal: Rule = ({ key }) => {
  const ends = key.split(/[-–]/).map((end) => /^(\d[\d,]{0,12})(?:st|nd|rd|th)$/.exec(end)?.[1]);
  if (!ends.every((end) => end !== undefined)) return undefined;
  return ends.map((end) => ordinal(Number(end.replace(/,/g, '')))).join(' to ');
};

/** Rooms, flights, houses and early years: "room two oh four", "four seventy-six A D". */
export const sayPairedNumber: Rule = (token) => {
  const [, digits, letter] = /^([1-9]\d{2,3})([A-Fa-f]?)$/.exec(token.core) ?? [];
  if (!digits) return undefined;
  const [before, after] = [wordBefore(token), wordAfter(token)];
  const isYear = matches(ERA, before) || matches(ERA, after);
  const isPaired = isYear || isOneOf(SAID_IN_PAIRS, before) || isHouseNumber(token);
  return isPaired ? `${inPairs(Number(digits))} ${letter.toUpperCase()}`.trim() : undefined;
};

function isHouseNumber(token: Token): boolean {
  const name = wordAfter(token);
  return isCapitalised(name) && (matches(STREET, name?.next) || matches(STREET, name?.next?.next));
}

/** Four digits that count something are no year: "1250 soldiers". */
export const sayCount: Rule = (token) => {
  const [before, after] = [wordBefore(token), wordAfter(token)];
  if (!/^[12]\d{3}$/.test(token.core) || UNITS.has(after?.core ?? '')) return undefined;

  const isBeforePlural = matches(PLURAL_NOUN, after) && !isOneOf(NOT_NOUNS, after);
  const isDated = isOneOf(BEFORE_YEARS, before) || (isCapitalised(before) && before?.previous);
  const isCount =
    isOneOf(BEFORE_COUNTS, before) ||
    (isBeforePlural && !isDated && !matches(/^\d/, token.previous));
  return isCount ? cardinal(Number(token.core)) : undefined;
};

/** `4x4`, `8 x 10` and `3x`. */
export const sayDimensions: Rule = (token, { language }) => {
  const sign = wordAfter(token);
  if (sign?.core === 'x' && matches(/^\d/, sign.next)) {
    sign.said = sign.next?.next?.core === '=' ? 'times' : 'by';
  }
  if (!/^\d[\d.]*(?:[x×]\d[\d.]*)*[x×]?$/.test(token.core) || !/[x×]/.test(token.core))
    return undefined;

  const sides = token.core.match(/[\d.]+/g)?.map((side) => sayAmount(side, language)) ?? [];
  if (!sides.every(Boolean)) return undefined;
  return sides.length === 1 ? `${sides[0]} times` : sides.join(' by ');
};

/** `10k`, `2.5bn`, `v2.1` and `.45`. */
export const sayShorthand: Rule = ({ core, next }, { language }) => {
  const isBareDecimal = /^\.\d+$/.test(core) && !UNITS.has(next?.core ?? '');
  if (isBareDecimal) return `point ${sayDigits(core.slice(1), cardinal)}`;
  if (/^v\d{1,4}(?:\.\d{1,4})+$/.test(core)) {
    return `version ${core.slice(1).split('.').map(Number).map(cardinal).join(' point ')}`;
  }
  const [, amount, scale] = /^(\d+(?:\.\d+)?)(k|M|bn)$/.exec(core) ?? [];
  return scale && `${sayAmount(amount, language)} ${SIGNS.get(`$${scale.toLowerCase()}`)}`;
};

/** `10²` and `10⁻⁸`. Past a cube, a raised number after anything but 2 or 10 is a note mark. */
export const sayPower: Rule = ({ core }) => {
  const [, base, minus, raised] = /^(\d\d?)(⁻?)([¹²³⁰⁴-⁹]{1,3})$/.exec(core) ?? [];
  if (!base) return undefined;
  const exponent = Number(raised.normalize('NFKC'));
  const shortName = minus ? undefined : SIGNS.get(raised);
  if (!shortName && base !== '2' && base !== '10') return undefined;
  const power = shortName ?? `to the ${minus && 'minus '}${ordinal(exponent)}`;
  return `${cardinal(Number(base))} ${power}`;
};
