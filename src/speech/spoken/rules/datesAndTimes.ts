import type { Rule } from '../language';
import { matches, wordAfter } from '../token';

const YEAR_FIRST = /^([12]\d{3})[-/](\d\d?)[-/](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.]([12]\d{3})$/;
const TIME = /^([01]?\d|2[0-4])([:h.])([0-5]\d)$/;
const CLOCK_WORD = /^(?:Uhr|uur|h|hs|heures|horas)$/;

export function isDate(day: number, month: number): boolean {
  return day >= 1 && day <= 31 && month >= 1 && month <= 12;
}

/** `2021-03-25` and `25.03.2021`. */
export const sayNumericDate: Rule = ({ core }, { language }) => {
  const fields = YEAR_FIRST.exec(core)?.slice(1).reverse() ?? YEAR_LAST.exec(core)?.slice(1) ?? [];
  const [day, month, year] = fields.map(Number);
  return isDate(day, month) ? language.date(day, month, year) : undefined;
};

export const sayTime: Rule = (token, { language }) => {
  const [, hours, separator, minutes] = TIME.exec(token.core) ?? [];
  const following = wordAfter(token);
  const hasClockWord = matches(CLOCK_WORD, following);
  if (!hours || (separator === '.' && !hasClockWord)) return undefined;

  // The language says its word for the hour in its own place: "vierzehn Uhr dreißig".
  if (following && hasClockWord) following.said = '';
  return language.time(Number(hours), Number(minutes));
};
