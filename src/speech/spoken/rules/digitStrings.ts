import { wordSet } from '../../../utils/wordLists';
import { sayDigits } from '../amounts';
import type { Rule } from '../language';
import { isOneOf, matches, wordAfter, type Token } from '../token';

const MOST_GROUPS = 6;

const DIGIT_GROUPS = /^\+?\d+(?:[-–]\d+)*$|^\d{3}\.\d{3}\.\d{4}$/;
/** A leading zero, three groups, a local phone number, or a long number that is not round. */
const NO_QUANTITY =
  /^0\d|^\+\d{7}|^(?=.*\d{3})\+?\d+(?:[-–.]\d+){2,}$|^(?!\d\d0-\d+0$)\d{3}-\d{4}$|^\d{8,}(?<!000)$/;
const CUES = wordSet(`
  call called dial dialed dialled phone phoned telephone tel fax ext extension zip code pin isbn`);

/** Phone numbers, codes and serial numbers are said digit by digit. */
export const sayDigitString: Rule = (token, { language }) => {
  if (!DIGIT_GROUPS.test(token.core) || !isPartOfDigitString(token)) return undefined;
  const groups = token.core.match(/\d+/g) ?? [];
  const said = groups.map((group) => sayDigits(group, language.cardinal)).join(', ');
  return token.core.startsWith('+') ? `${language.signs.get('+')} ${said}` : said;
};

/** One telling group makes a digit string of the few groups on either side: `(020) 7946 1234`. */
function isPartOfDigitString(token: Token): boolean {
  const groups = [token];
  while (groups.length < MOST_GROUPS && runsOn(groups[0].previous)) {
    groups.unshift(groups[0].previous);
  }
  let last = token;
  while (groups.length < MOST_GROUPS && last.next && runsOn(last)) {
    last = last.next;
    groups.push(last);
  }
  const hasCountryCode = groups.length > 2 && groups[0].core.startsWith('+');
  return hasCountryCode || groups.some((group) => NO_QUANTITY.test(group.core) || isCued(group));
}

function runsOn(token?: Token): token is Token {
  const isOpen = token?.trail === '' || (token?.lead === '(' && token.trail === ')');
  return isOpen && matches(DIGIT_GROUPS, token) && matches(DIGIT_GROUPS, token?.next);
}

/** "Call 911", but not "called 300 people". */
function isCued(token: Token): boolean {
  const countsSomething = matches(/[^aiu]s$|^(?:people|men|women)$/, wordAfter(token));
  return token.core.length > 2 && isOneOf(CUES, token.previous) && !countsSomething;
}
