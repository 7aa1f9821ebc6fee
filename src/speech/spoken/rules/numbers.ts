import { agreeing, parseNumber, sayAmount, sayDigits } from '../amounts';
import type { Rule } from '../language';
import { isOneOf, wordAfter, wordBefore } from '../token';

const SHORTEST_NOUN_LETTERS = 4;

const YEARS = /^(1\d{3}|20\d\d)(?:[-–/](1\d{3}|20\d\d|\d\d?))?$/;
const DOTTED = /^\d{1,6}(?:\.\d{1,6})+$/;

/** `1887`, `1845–1852` and `1914–18`. */
export const sayYears: Rule = ({ core }, { language }) => {
  const [, first, last] = YEARS.exec(core) ?? [];
  if (!first) return undefined;
  const year = language.year ?? language.cardinal;
  if (!last) return year(Number(first));

  const fullLast = last.startsWith('0') ? first.slice(0, -last.length) + last : last;
  return `${year(Number(first))} ${language.signs.get('–')} ${year(Number(fullLast))}`;
};

/** A version or a section, such as `2.4.1`. */
export const sayDottedNumber: Rule = (token, { language }) => {
  if (!DOTTED.test(token.core)) return undefined;
  const isLabel = isOneOf(language.numberedThings, wordBefore(token));
  if (parseNumber(token.core, language) && !isLabel) return undefined;

  const { cardinal, signs } = language;
  return token.core
    .split('.')
    .map((part) => (part.startsWith('0') ? sayDigits(part, cardinal) : cardinal(Number(part))))
    .join(` ${language.pointWord ?? signs.get('.')} `);
};

export const sayPlainNumber: Rule = (token, { language }) => {
  const said = sayAmount(token.core, language);
  const noun = wordAfter(token)?.core ?? '';
  const isLabel = isOneOf(language.numberedThings, wordBefore(token));
  const isCount = noun.length >= SHORTEST_NOUN_LETTERS && !isLabel;
  return said && isCount ? agreeing(said, noun, language) : said;
};
