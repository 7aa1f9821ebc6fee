import { wordSet, wordTable } from '../../../../utils/wordLists';
import type { Rule } from '../../language';
import { isDate } from '../../rules/datesAndTimes';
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
import { inPairs, lastTwoDigits, ordinal, year } from './numberWords';
import { UNITS } from './units';
import { NUMBERED_THINGS } from './words';

const MONTHS = [
  ...wordSet(
    'january february march april may june july august september october november december',
  ),
];
const SHORT_MONTHS = wordTable(`
  jan=January, feb=February, mar=March, apr=April, jun=June, jul=July, aug=August, sep=September,
  sept=September, oct=October, nov=November, dec=December`);
const SHORT_DAYS = wordTable(`
  mon=Monday, tue=Tuesday, tues=Tuesday, wed=Wednesday, thu=Thursday, thur=Thursday,
  thurs=Thursday, fri=Friday, sat=Saturday, sun=Sunday`);
const ALSO_WORDS = wordSet('jan mar jun mon wed sat sun');
const DAYS = /^(\d\d?)(?:st|nd|rd|th|d)?(?:[-–](\d\d?)(?:st|nd|rd|th)?)?$/;

export function date(day: number, month: number, fullYear: number): string {
  const saidYear = fullYear < 100 ? lastTwoDigits(fullYear) : year(fullYear);
  return `${MONTHS[month - 1]} ${ordinal(day)}, ${saidYear}`;
}

function isMonth(token?: Token): boolean {
  return (
    !!token && isCapitalised(token) && (MONTHS.includes(token.key) || SHORT_MONTHS.has(token.key))
  );
}

/** `Sept.` and `Tues.`, and beside a date also those that are words or names, such as `Jan`. */
export const sayCalendarName: Rule = (token) => {
  const name = SHORT_MONTHS.get(token.key) ?? SHORT_DAYS.get(token.key);
  if (!name || !isCapitalised(token)) return undefined;

  const isBeforeNumber = /^\.?$/.test(token.trail) && matches(/^\d/, token.next);
  const isInDate = SHORT_MONTHS.has(token.key)
    ? isBeforeNumber || matches(DAYS, wordBefore(token))
    : isMonth(token.next) || (isBeforeNumber && (hasDot(token) || isMonth(token.next?.next)));
  const isAbbreviated = hasDot(token) && (token.next !== undefined || !isOneOf(ALSO_WORDS, token));
  if (!isInDate && !isAbbreviated) return undefined;
  dropDot(token);
  return name;
};

/** "March third" and "the third of March". */
export const sayDayOfMonth: Rule = (token) => {
  const days = DAYS.exec(token.key)?.slice(1).filter(Boolean).map(Number);
  if (!days?.every((day) => isDate(day, 1))) return undefined;

  const [before, after] = [wordBefore(token), wordAfter(token)];
  if (isMonth(after) && !isOneOf(NUMBERED_THINGS, before)) {
    return `${before?.key === 'the' ? '' : 'the '}${days.map(ordinal).join(' to the ')} of`;
  }
  const isCount = UNITS.has(after?.core ?? '') || matches(/^(?:people|men|years|days)$/, after);
  const isSecondDay = matches(/^(?:and|or|to|through)$/, before) && matches(DAYS, before?.previous);
  const month = isSecondDay ? wordBefore(before?.previous) : before;
  return isMonth(month) && !isCount ? days.map(ordinal).join(' to ') : undefined;
};

/** `3/25/2021`. Where the first number can be no month, the day comes first. */
export const sayAmericanDate: Rule = ({ core }) => {
  const fields = /^(\d\d?)\/(\d\d?)\/(\d\d|\d{4})$/.exec(core)?.slice(1) ?? [];
  const [first, second, fullYear] = fields.map(Number);
  if (isDate(second, first)) return date(second, first, fullYear);
  return isDate(first, second) ? date(first, second, fullYear) : undefined;
};

/** `1960s`, `'60s` and `1960's`, and other plurals of numbers. */
export const sayDecade: Rule = (token) => {
  const hasApostrophe = /^\d{1,3}0$/.test(token.core) && token.trail.startsWith("'s");
  if (!hasApostrophe && !/^\d{1,4}s(?:[-–]\d{1,4}s)?$/.test(token.core)) return undefined;

  if (hasApostrophe) token.trail = token.trail.slice(2);
  token.lead = token.lead.replace(/['‘]$/, '');
  return token.core
    .split(/[-–]/)
    .map((decade) => `${inPairs(parseInt(decade, 10)).replace(/y$/, 'ie').replace(/x$/, 'xe')}s`)
    .join(' to ');
};
