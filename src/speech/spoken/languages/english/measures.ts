import { wordSet, wordTable } from '../../../../utils/wordLists';
import { sayAmount } from '../../amounts';
import type { Rule } from '../../language';
import { sayMoney } from '../../rules/money';
import { dropDot, isOneOf, matches, wordAfter, wordBefore, type Token } from '../../token';
import { createToken } from '../../tokenize';
import { COMPASS } from './abbreviations';
import { cardinal, withArticle } from './numberWords';
import { UNITS } from './units';

const MEASURED_THINGS = wordSet(`
  bill bills note notes coin coins fine fee ticket tickets check cheque loan grant prize reward
  budget deal contract deposit bet tip voucher question race run walk bag sack bottle tank limit`);
const NO_NOUNS = wordSet(`
  and but for from per each away back long wide tall high with into between that which she they you
  the his her was were are had has will would could came went left spent paid lost`);
const DETERMINERS = wordSet('a an the this my your his her its our their every');
const MEASURES = wordSet(`
  cup teaspoon tablespoon pint quart gallon liter litre pound ounce inch foot yard mile acre hour`);
const ANGLE_UNITS = wordTable(`°=degree, ′=minute, '=minute, ″=second, "=second`);
const FRACTION = /^(?:[¼-¾⅐-⅞]|\d\d?\/\d\d?)$/;

/** A measure that describes a noun is singular: "a twenty dollar bill", "a five mile walk". */
export function unitForm(value: number, token: Token, following?: Token): number {
  const followsDeterminer = isOneOf(DETERMINERS, wordBefore(token));
  const isBeforeNoun =
    matches(/^[a-z-]{3,}(?<!ed|ly)$/, following) && !isOneOf(NO_NOUNS, following);
  const describes = isOneOf(MEASURED_THINGS, following) || (followsDeterminer && isBeforeNoun);
  return value === 1 || describes ? 0 : 1;
}

function counted(digits: string, singular: string, plural = `${singular}s`): string {
  return `${cardinal(Number(digits))} ${Number(digits) === 1 ? singular : plural}`;
}

/** `2 1/2`, which is printed as two words. */
export const sayMixedFraction: Rule = (token, { language }) => {
  const part = wordAfter(token);
  if (!part || !/^[1-9]\d{0,2}$/.test(token.core) || !FRACTION.test(part.core)) return undefined;
  const said = sayAmount(`${token.core} ${part.core}`.replace(/ (?=\D)/, ''), language);
  if (!said) return undefined;

  const whole = cardinal(Number(token.core));
  part.said = said.slice(whole.length + 1);
  const unit = wordAfter(part);
  if (unit && UNITS.has(unit.core)) {
    unit.said = UNITS.get(unit.core)?.split('|').pop();
    dropDot(unit);
  }
  return whole;
};

/** "Half a cup", "three quarters of an inch". */
export const sayPartOfUnit: Rule = (token, { language }) => {
  const unit = wordAfter(token);
  const part = FRACTION.test(token.core) && sayAmount(token.core, language);
  if (!unit || !part) return undefined;
  const name = isOneOf(MEASURES, unit) ? unit.key : UNITS.get(unit.core)?.split('|')[0];
  if (!name) return undefined;

  dropDot(unit);
  const followsArticle = matches(/^(?:an?|the)$/i, wordBefore(token));
  unit.said = followsArticle ? name : withArticle(name);
  if (followsArticle) return part.replace(/^one |s$/g, '');
  return part === 'one half'
    ? 'half'
    : `${part.replace(/^one (.+)/, (_, noun) => withArticle(noun))} of`;
};

/** `$15/hour` and `£2/kg`. */
export const sayRate: Rule = (token, reading) => {
  const [, price, unit] = /^([^/]+)\/([a-z]+)$/.exec(token.core) ?? [];
  const said = price && sayMoney(createToken(price), reading);
  return said && `${said} per ${UNITS.get(unit)?.split('|')[0] ?? unit}`;
};

/** `5'10"`. */
export const sayFeetAndInches: Rule = (token) => {
  const [, feet, inches] = /^(\d)['′](\d\d?)″?$/.exec(token.core) ?? [];
  if (!feet) return undefined;
  token.trail = token.trail.replace(/^(?:["”]|'')/, '');
  return `${cardinal(Number(feet))} foot ${cardinal(Number(inches))}`;
};

/** `51°30′N`. */
export const sayPosition: Rule = ({ core }) => {
  const [, angle, side] = /^((?:\d{1,3}[°′'″"])+)([NSEW]?)$/.exec(core) ?? [];
  if (!angle) return undefined;
  const parts = Array.from(angle.matchAll(/(\d+)(\D)/g), ([, digits, sign]) =>
    counted(digits, ANGLE_UNITS.get(sign) ?? ''),
  );
  return [...parts, COMPASS.get(side) ?? ''].join(' ').trim();
};

/** The shillings and pence of `£2 10s. 6d.` */
export const sayOldMoney: Rule = (token) => {
  const [, digits, coin] = /^(1?\d)([sd])$/.exec(token.core) ?? [];
  const isInSum = matches(/^(?:£\d+|1?\ds)$/, token.previous) || matches(/^1?\dd$/, token.next);
  if (!digits || !isInSum) return undefined;
  dropDot(token);
  return coin === 's' ? counted(digits, 'shilling') : counted(digits, 'penny', 'pence');
};
