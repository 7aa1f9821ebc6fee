import type { Rule } from '../language';
import { dropDot, hasDot, isAllCapitals, isCapitalised, matches, type Token } from '../token';

const NUMBER = /^(?:[$£€]?\d|(?:[IVXL]{2,}|[VX]|[ivx]+)$)/;
const NAME_PARTICLE = /^(?:de|du|le|la|les|van|von|and|et)$/;

export const sayAbbreviation: Rule = (token, { language }) => {
  const { next, trail } = token;
  const leadsOn = trail === '' || trail === '.';
  const isBeforeName =
    leadsOn && (isCapitalised(next) || matches(NAME_PARTICLE, next) || !!next?.lead.endsWith("'"));
  const said =
    saySpacedPair(token, language.abbreviations) ??
    (isBeforeName && !isInitial(token) ? lookUp(token, language.beforeNames) : undefined) ??
    (leadsOn && matches(NUMBER, next) ? lookUp(token, language.beforeNumbers) : undefined) ??
    lookUp(token, language.abbreviations);
  if (said) dropDot(token);
  return said;
};

function lookUp(token: Token, table?: ReadonlyMap<string, string>): string | undefined {
  const { core, key } = token;
  if (!table) return undefined;
  // One capital may be an initial, and several with no dot an acronym: these must match exactly.
  const isExact = core.length === 1 || (isAllCapitals(token) && !hasDot(token) && !token.isShouted);
  const spelling = isExact ? core : key;
  return (hasDot(token) ? table.get(`${spelling}.`) : undefined) ?? table.get(spelling);
}

/** `z. B.` is the same as `z.B.` */
function saySpacedPair(token: Token, table?: ReadonlyMap<string, string>): string | undefined {
  const { next } = token;
  const said = next && token.trail === '.' ? table?.get(`${token.key}.${next.key}.`) : undefined;
  const areInitials = token.core.length === 1 && isCapitalised(token) && isCapitalised(next);
  if (!next || !said || areInitials) return undefined;

  const [first, ...rest] = said.split(' ');
  next.said = rest.join(' ');
  dropDot(next);
  return first;
}

/** The M of "Jean M. Roche" or "J. M. Roche" is no "monsieur". */
function isInitial({ core, previous }: Token): boolean {
  if (core.length > 1 || !previous || !isCapitalised(previous)) return false;
  return previous.trail === '' ? previous.previous?.trail === '' : previous.trail === '.';
}
