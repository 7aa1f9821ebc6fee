import { wordTable } from '../../../../utils/wordLists';
import type { Rule } from '../../language';
import {
  dropDot,
  hasDot,
  isAllCapitals,
  isCapitalised,
  matches,
  wordBefore,
  type Token,
} from '../../token';
import { COMPASS } from './abbreviations';
import { UNITS } from './units';

const STREETS = wordTable('ave=avenue, rd=road, pl=place, ct=court');
const SCALES = wordTable('C=Celsius, F=Fahrenheit');
const NUMBER = /[\d¼-¾]$/;
const ORDINAL = /^\d+(?:st|nd|rd|th)$/;

/** Abbreviations whose neighbours decide what they stand for. */
export const sayAmbiguousAbbreviation: Rule = (token) => {
  const isAcronym =
    token.core.length > 1 && isAllCapitals(token) && !hasDot(token) && !token.isShouted;
  const said = isAcronym ? undefined : meaningOf(token, wordBefore(token));
  if (said) dropDot(token);
  return said;
};

function meaningOf(token: Token, before?: Token): string | undefined {
  if (before?.key === 'sq' || before?.key === 'cu' || before?.key === 'fl') {
    return UNITS.get(token.core)?.split('|').pop();
  }
  if (before?.core === '°') return SCALES.get(token.core) ?? COMPASS.get(token.core);

  switch (token.key) {
    case 'st':
      return endsStreetName(token) ? 'street' : isCapitalised(token) ? 'saint' : undefined;
    case 'dr':
      return endsStreetName(token) ? 'drive' : 'doctor';
    case 'ave':
    case 'rd':
    case 'pl':
    case 'ct':
      return endsStreetName(token) ? STREETS.get(token.key) : undefined;
    case 'in':
      if (!matches(NUMBER, before)) return undefined;
      if (!hasDot(token) && wordBefore(before)?.key !== 'ft') return undefined;
      return before?.core === '1' ? 'inch' : 'inches';
    case 'cu':
      return matches(NUMBER, before) ? 'cubic' : undefined;
    case 'fl':
      return matches(NUMBER, before) ? 'fluid' : undefined;
    case '©':
      return before?.key === 'copyright' || token.next?.key === 'copyright' ? '' : undefined;
    case 'ed':
      return matches(ORDINAL, before) ? 'edition' : undefined;
    default:
      return undefined;
  }
}

/** A name stands before it, and none follows: "Baker St. was", but not "Visit St. Ives". */
function endsStreetName(token: Token): boolean {
  const name = wordBefore(token) ?? (token.previous?.trail === "'s" ? token.previous : undefined);
  if (matches(ORDINAL, name)) return true;
  const isBeforeName =
    /^\.?$/.test(token.trail) &&
    isCapitalised(token.next) &&
    !matches(/^(?:I|[NS][EW]|Station)$/, token.next);
  return isCapitalised(name) && (!isBeforeName || matches(/^\d{1,3}$/, wordBefore(name)));
}
