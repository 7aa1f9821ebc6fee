import type { Language } from './language';
import type { Token } from './token';

/** Past trillions, number words help nobody, and doubles lose digits. */
const MOST_DIGITS = 15;

const NUMBER = {
  '.': /^(\d{1,3}(?:,\d{2,3})*,\d{3}|\d+|(?=\.))(?:\.(\d+))?$/,
  ',': /^(\d{1,3}(?:[.']\d{3})+|\d+)(?:,(\d+))?$/,
};
const FRACTION = /^(?:(\d{1,6})[- ])?(\d{1,2})\/([1-9]\d{0,2})$/;
const SIGNED = /^([-−–+±~≈<>≤≥])(.+)$/;
const RANGE = /^([^-–~]+)[-–~]([^-–~]+)$/;

interface PrintedNumber {
  whole: string;
  decimals: string;
}

export function parseNumber(text: string, language: Language): PrintedNumber | undefined {
  const match = NUMBER[language.decimalMark].exec(text);
  return match ? { whole: match[1].replace(/\D/g, ''), decimals: match[2] ?? '' } : undefined;
}

export function sayDigits(digits: string, cardinal: Language['cardinal']): string {
  return Array.from(digits, (digit) => cardinal(Number(digit))).join(' ');
}

/** For languages that say the decimals of 3,14 as "fourteen". */
export function sayDecimalsAsNumber(digits: string, cardinal: Language['cardinal']): string {
  return /^[1-9]\d?$/.test(digits) ? cardinal(Number(digits)) : sayDigits(digits, cardinal);
}

/** Says anything that can stand before a unit: `1,200`, `−0.5`, `2½`, `10–12`. */
export function sayAmount(text: string, language: Language): string | undefined {
  const [, sign, unsigned = text] = SIGNED.exec(text) ?? [];
  const said = sayNumber(unsigned, language) ?? sayRange(unsigned, language);
  if (!said || !sign) return said;
  return `${language.signs.get(sign.replace(/[-–]/, '−')) ?? ''} ${said}`;
}

/** The form of a unit, out of `singular|plural`, that goes with the amount printed in `token`. */
export function unitFor(
  amount: string,
  forms: string,
  language: Language,
  place: { token: Token; following?: Token },
): string {
  const number = parseNumber(amount.replace(/^.*[-−–+~]/, ''), language);
  const value = number ? Number(`${number.whole}.${number.decimals}`) : NaN;
  const form = language.unitForm?.(value, place.token, place.following) ?? (value === 1 ? 0 : 1);
  const choices = forms.split('|');
  return choices[Math.min(form, choices.length - 1)];
}

export function agreeing(number: string, noun: string, language: Language): string {
  return language.agree?.(number, noun) ?? number;
}

function sayNumber(text: string, language: Language): string | undefined {
  const number = parseNumber(text, language);
  if (!number) return sayFraction(text, language);
  const { whole, decimals } = number;
  if (whole.length > MOST_DIGITS) return sayDigits(whole + decimals, language.cardinal);
  return decimals ? language.decimal(Number(whole), decimals) : language.cardinal(Number(whole));
}

function sayFraction(text: string, language: Language): string | undefined {
  const typed = text.replace(/[¼-¾⅐-⅞]/, (sign) => ` ${sign.normalize('NFKC').replace('⁄', '/')}`);
  const [, whole, numerator, denominator] = FRACTION.exec(typed.trim()) ?? [];
  if (!numerator || Number(numerator) >= Number(denominator)) return undefined;

  const { cardinal, fraction, signs } = language;
  const ownWords = fraction?.(Number(numerator), Number(denominator), Number(whole) || undefined);
  if (ownWords) return ownWords;
  const part = signs.get(`${numerator}/${denominator}`);
  return part && whole ? `${cardinal(Number(whole))} ${signs.get('&')} ${part}` : part;
}

function sayRange(text: string, language: Language): string | undefined {
  const ends = RANGE.exec(text)
    ?.slice(1)
    .map((end) => sayNumber(end, language));
  return ends?.every(Boolean) ? ends.join(` ${language.signs.get('–')} `) : undefined;
}
