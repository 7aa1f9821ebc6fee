import { toCardinal, toOrdinal } from 'n2words/en-US';
import { sayDigits } from '../../amounts';

export function cardinal(value: number): string {
  return toCardinal(value, { and: true });
}

export function ordinal(value: number): string {
  return value === 0 ? 'zeroth' : toOrdinal(value);
}

export function decimal(whole: number, digits: string): string {
  return `${cardinal(whole)} point ${sayDigits(digits, cardinal)}`;
}

/** The second half of a year or a time: "oh five", "forty". */
export function lastTwoDigits(value: number): string {
  return value < 10 ? `oh ${cardinal(value)}` : cardinal(value);
}

/** Three or four digits said in two halves: "nineteen oh five", "two twenty-one". */
export function inPairs(value: number): string {
  if (value < 100 || value % 1000 < 10) return cardinal(value);
  const rest = value % 100;
  return `${cardinal(Math.floor(value / 100))} ${rest === 0 ? 'hundred' : lastTwoDigits(rest)}`;
}

export function year(value: number): string {
  return value < 1000 ? cardinal(value) : inPairs(value);
}

export function fraction(numerator: number, denominator: number, whole?: number): string {
  const name = { 2: 'half', 4: 'quarter', 100: 'hundredth' }[denominator] ?? ordinal(denominator);
  if (whole === undefined) return `${cardinal(numerator)} ${name}${numerator === 1 ? '' : 's'}`;
  const part = numerator === 1 ? withArticle(name) : fraction(numerator, denominator);
  return `${cardinal(whole)} and ${part}`;
}

export function withArticle(noun: string): string {
  return `${/^(?:[aeio]|hour)/.test(noun) ? 'an' : 'a'} ${noun}`;
}
