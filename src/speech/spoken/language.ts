import type { SegmentKind } from '../../types/book';
import type { Token } from './token';

type Table = ReadonlyMap<string, string>;
type Words = ReadonlySet<string>;

export interface Reading {
  language: Language;
  kind: SegmentKind;
}

/** Gives the words for a token, or nothing if the token is not of its kind. */
export type Rule = (token: Token, reading: Reading) => string | undefined;

/** What the shared rules need to know of a language. */
export interface Language {
  /** Its own rules for tokens with and without a number. They are tried before the shared ones. */
  numberRules: Rule[];
  wordRules?: Rule[];

  decimalMark: '.' | ',';
  /** The dot of `2.4.1`, where it is not called what the dot of an address is. */
  pointWord?: string;
  cardinal(value: number): string;
  decimal(whole: number, digits: string): string;
  time(hours: number, minutes: number): string;
  /** `month` counts from 1. */
  date(day: number, month: number, year: number): string;
  /** Where years are not said as plain numbers. */
  year?(value: number): string;
  /** Where more can be said than the few fractions in `signs`. */
  fraction?(numerator: number, denominator: number, whole?: number): string | undefined;
  /** The numeral after a monarch's name, where it is not a plain number. */
  regnal?(value: number, name: string): string;
  /** Makes number words agree with the noun that they count. */
  agree?(number: string, noun: string): string;
  /** Which form of a unit follows `value`, where there is more to it than one and many. */
  unitForm?(value: number, token: Token, following?: Token): number;

  /** Symbols and common fractions. `–` is the word inside a range, and `$m` the m of `$5m`. */
  signs: Table;
  /** Units and currencies, each with its forms: `singular|plural`. */
  units: Table;
  /** The hundredth part of each currency. */
  coins?: Table;
  /** In these three tables a key with a dot needs the dot in print, and one without may have it. */
  abbreviations?: Table;
  beforeNames?: Table;
  beforeNumbers?: Table;
  /** Words such as "chapter", after which letters are a Roman numeral. */
  numberedThings?: Words;
  /** Words that stay words in capitals, though short enough to be taken for initials. */
  shortWords?: Words;
}
