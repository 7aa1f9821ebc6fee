import type { Language } from '../../language';
import { sayAmbiguousAbbreviation } from './ambiguousAbbreviations';
import { ABBREVIATIONS, BEFORE_NAMES, BEFORE_NUMBERS } from './abbreviations';
import { sayLetterA, sayShortCapitals } from './capitals';
import { sayAmericanDate, sayCalendarName, sayDayOfMonth, sayDecade, date } from './dates';
import {
  sayFeetAndInches,
  sayMixedFraction,
  sayOldMoney,
  sayPartOfUnit,
  sayPosition,
  sayRate,
  unitForm,
} from './measures';
import {
  sayCount,
  sayDimensions,
  sayIdiom,
  sayOrdinal,
  sayPairedNumber,
  sayPower,
  sayShorthand,
} from './numbers';
import { cardinal, decimal, fraction, ordinal, year } from './numberWords';
import { sayNumeralAfterName, sayPronounOrNumeral } from './romanNumerals';
import { sayColonNumbers, sayTimeOfDay, time } from './times';
import { COINS, SIGNS, UNITS } from './units';
import { NUMBERED_THINGS, SHORT_WORDS } from './words';

export const english: Language = {
  wordRules: [
    sayCalendarName,
    sayAmbiguousAbbreviation,
    sayPronounOrNumeral,
    sayNumeralAfterName,
    sayLetterA,
    sayShortCapitals,
  ],
  numberRules: [
    sayIdiom,
    sayRate,
    sayTimeOfDay,
    sayColonNumbers,
    sayAmericanDate,
    sayDayOfMonth,
    sayOldMoney,
    sayDecade,
    sayOrdinal,
    sayFeetAndInches,
    sayPosition,
    sayMixedFraction,
    sayPartOfUnit,
    sayDimensions,
    sayShorthand,
    sayPower,
    sayPairedNumber,
    sayCount,
  ],
  decimalMark: '.',
  pointWord: 'point',
  cardinal,
  decimal,
  time,
  date,
  year,
  fraction,
  regnal: (value) => `the ${ordinal(value)}`,
  unitForm,
  signs: SIGNS,
  units: UNITS,
  coins: COINS,
  abbreviations: ABBREVIATIONS,
  beforeNames: BEFORE_NAMES,
  beforeNumbers: BEFORE_NUMBERS,
  numberedThings: NUMBERED_THINGS,
  shortWords: SHORT_WORDS,
};
