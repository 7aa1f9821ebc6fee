import { hasWords } from '../../utils/words';
import type { Reading, Rule } from './language';
import { sayAbbreviation } from './rules/abbreviations';
import { addressParts } from './rules/addresses';
import { sayCapitals, sayInitials } from './rules/capitals';
import { sayNumericDate, sayTime } from './rules/datesAndTimes';
import { sayDigitString } from './rules/digitStrings';
import { sayMeasure } from './rules/measures';
import { sayCurrencyBeforeAmount, sayMoney } from './rules/money';
import { sayDottedNumber, sayPlainNumber, sayYears } from './rules/numbers';
import { sayRomanNumeral } from './rules/romanNumerals';
import type { Token } from './token';
import { createToken } from './tokenize';

/** The first rule with an answer wins, so the narrow ones come first. */
const WORD_RULES: Rule[] = [
  sayCurrencyBeforeAmount,
  sayAbbreviation,
  sayRomanNumeral,
  sayInitials,
  sayCapitals,
];
const NUMBER_RULES: Rule[] = [
  sayNumericDate,
  sayTime,
  sayMoney,
  sayMeasure,
  sayDigitString,
  sayYears,
  sayDottedNumber,
  sayPlainNumber,
];

const HAS_NUMBER = /[\d¼-¾⅐-⅞]/;
const PLAIN_WORD = /^\p{L}[\p{Ll}\p{Lo}\p{Lm}\p{M}']*$|^(?:Ma?c|[OD]'|De|Di|La|Le)\p{Lu}\p{Ll}+$/u;
const RUNS = /\d+(?:[.,]\d+)*|\p{Lu}+(?!\p{Ll})|\p{L}[\p{Ll}\p{Lo}\p{Lm}\p{M}']*|([^])\1*/gu;
const DIGITS_AND_MARKS = /^\d+(?:[.,]\d+)+$/;
const SILENT_INSIDE_WORD = /^[.()[\]<>"“”]+$/;
const HASHTAG = /^#\D/;
const NOTE_MARK = /(?<=\S{3}|[.,;:!?”"])[¹²³⁰⁴-⁹]+$/;

export function sayToken(token: Token, reading: Reading): string {
  if (!token.core) return '';
  const { numberRules, wordRules = [], signs, units } = reading.language;
  const rules = HAS_NUMBER.test(token.core)
    ? numberRules.concat(NUMBER_RULES)
    : wordRules.concat(WORD_RULES);
  for (const rule of rules) {
    const said = rule(token, reading);
    if (said !== undefined) return said;
  }
  if (PLAIN_WORD.test(token.core)) return token.core;

  const loneSymbol = token.core.length === 1 ? units.get(token.core)?.split('|').pop() : undefined;
  return signs.get(token.core) ?? loneSymbol ?? sayInParts(token, reading);
}

/** Takes apart what no rule knows as a whole: an address, `mid-1990s`, `MP3`, `R&D`. */
function sayInParts({ core, isShouted }: Token, reading: Reading): string {
  const sayPart = (part: string): string =>
    sayToken({ ...createToken(part), isShouted }, { ...reading, kind: 'body' });

  if (HASHTAG.test(core) && hasWords(core)) return `hashtag ${sayPart(core.replace(/^#+/, ''))}`;
  const address = addressParts(core);
  if (address) return address.map(sayPart).join(' ');
  if (core.includes('-')) return joinCompound(core.split('-').map(sayPart));
  if (/[/–]/.test(core)) return core.split(/[/–]/).map(sayPart).join(' ');
  if (DIGITS_AND_MARKS.test(core)) return core.split(/[.,]/).map(sayPart).join(', ');

  const runs = core.replace(NOTE_MARK, '').match(RUNS) ?? [];
  if (runs[0] === core) return core.toLowerCase();
  return runs.map((run) => (SILENT_INSIDE_WORD.test(run) ? '' : sayPart(run))).join(' ');
}

/** A letter to be spelled must stand between spaces. */
function joinCompound(parts: string[]): string {
  const hasLetters = parts.some((part) => part.includes(' ') || part === part.toUpperCase());
  return parts.join(hasLetters ? ' ' : '-');
}
