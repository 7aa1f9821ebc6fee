import type { Rule } from '../../language';
import { spell } from '../../rules/capitals';
import { dropDot, isCapitalised, matches, wordAfter, wordBefore } from '../../token';
import { cardinal, lastTwoDigits } from './numberWords';

const MERIDIEM = /^[ap]\.?m$/i;
const TWELVE_HOUR = /^(0?[1-9]|1[0-2])(?:[:.]([0-5]\d))?$/;
const CLOCK = /^([01]?\d|2[0-4]):([0-5]\d)$/;

export function time(hours: number, minutes: number): string {
  if (minutes > 0) return `${cardinal(hours)} ${lastTwoDigits(minutes)}`;
  if (hours === 0) return 'midnight';
  return `${cardinal(hours)} ${hours <= 12 ? "o'clock" : 'hundred'}`;
}

/** `9:40 p.m.`, `7.30am`, `9–11 AM`, `6:00 o'clock` and `0600 hours`. */
export const sayTimeOfDay: Rule = (token) => {
  const after = wordAfter(token);
  if (after?.key === 'hours' && /^0\d[0-5]\d$/.test(token.core)) {
    const minutes = Number(token.core.slice(2));
    return `${lastTwoDigits(Number(token.core[1]))} ${minutes ? lastTwoDigits(minutes) : 'hundred'}`;
  }
  if (!after || !(matches(MERIDIEM, after) || after.key === "o'clock")) return undefined;
  const ends = token.core.split(/[-–]/).map((end) => TWELVE_HOUR.exec(end));
  if (!ends.every((end) => end !== null)) return undefined;

  if (matches(MERIDIEM, after)) {
    after.said = spell(after.core);
    dropDot(after);
  }
  return ends
    .map(([, hours, minutes]) => (Number(minutes) ? time(+hours, +minutes) : cardinal(+hours)))
    .join(' to ');
};

/** Numbers around a colon that are not one time of day: spans, stopwatch times, verses, ratios. */
export const sayColonNumbers: Rule = (token) => {
  const { core } = token;
  if (!/^\d{1,4}(?::\d{1,6})+(?:[-–]\d{1,3}(?::\d\d)?)?$/.test(core) || CLOCK.test(core))
    return undefined;

  const book = wordBefore(token);
  const isVerse = isCapitalised(book) && !matches(/^(?:A|An|The)$/, book);
  return core
    .split(/[-–]/)
    .map((end) => {
      const [first, ...rest] = end.split(':').map(Number);
      if (CLOCK.test(end)) return time(first, rest[0]);
      if (/^\d+:\d\d:\d\d$/.test(end))
        return [cardinal(first), ...rest.map(lastTwoDigits)].join(' ');
      return [first, ...rest].map(cardinal).join(isVerse ? ' ' : ' to ');
    })
    .join(' to ');
};
