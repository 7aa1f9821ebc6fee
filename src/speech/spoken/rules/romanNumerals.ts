import type { Reading, Rule } from '../language';
import { dropDot, hasDot, isCapitalised, isOneOf, wordBefore, type Token } from '../token';
import { KINGS_AND_POPES, QUEENS } from './rulers';

const NUMERAL = /^(?=.)M{0,3}(?:C[MD]|D?C{0,3})(?:X[CL]|L?X{0,3})(?:I[XV]|V?I{0,3})$/;
const VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100, D: 500, M: 1000 };
/** Numerals that are neither a word nor a common acronym, and so need no other sign. */
const UNMISTAKABLE = /^(?!IV$|XXX?$)(?:[IVX]{2,}|L?X[IVXL]{2,}|[IVXLCDM]{4,})$/;

export function romanValue(numeral: string): number | undefined {
  if (!NUMERAL.test(numeral)) return undefined;
  const values = Array.from(numeral, (letter) => VALUES[letter]);
  return values.reduce(
    (sum, value, index) => sum + (value < values[index + 1] ? -value : value),
    0,
  );
}

export function isRuler(name?: Token): boolean {
  return isCapitalised(name) && (isOneOf(KINGS_AND_POPES, name) || isOneOf(QUEENS, name));
}

export const sayRomanNumeral: Rule = (token, reading) => {
  if (!/^[ivxlcdm–-]+$/.test(token.key)) return undefined;
  const { cardinal, regnal, signs, year = cardinal } = reading.language;
  const values = token.core.split(/[-–]/).map((part) => romanValue(part.toUpperCase()) ?? 0);
  if (values.includes(0)) return undefined;

  const name = wordBefore(token);
  if (name && values.length === 1 && isRegnal(token, name)) {
    dropDot(token);
    return regnal?.(values[0], name.key) ?? cardinal(values[0]);
  }
  const isNumeral =
    followsLabel(token, reading) || opensItem(token, reading) || UNMISTAKABLE.test(token.core);
  return isNumeral ? values.map((value) => year(value)).join(` ${signs.get('–')} `) : undefined;
};

function isRegnal(token: Token, name: Token): boolean {
  const isInitial = token.core.length === 1 && hasDot(token) && isCapitalised(token.next);
  return /^[IVX]+$/.test(token.core) && isRuler(name) && !isInitial;
}

/** "Chapter IV", "scene ii", and the second numeral of "Books IV and V". */
function followsLabel(token: Token, { language, kind }: Reading): boolean {
  const label = wordBefore(token);
  if (!isOneOf(language.numberedThings, label)) {
    const first = label?.key === language.signs.get('&') ? label?.previous : undefined;
    const isPair = first && romanValue(first.core) && /^(?:IV|V|X+)$/.test(token.core);
    return Boolean(isPair);
  }
  // "Appendix C" and "Part D" are lettered, but a book may well reach chapter L or C.
  if (/^[LCDM]$/.test(token.core)) {
    return /[LC]/.test(token.core) && /^(?:ch?ap|kap|canto|sonnet|psalm)/.test(label?.key ?? '');
  }
  const isWord = /^(?:i|vi|x)$/.test(token.core) && token.trail === '' && kind === 'body';
  return /^(?:[IVXLC–-]+|[ivx–-]+)$/.test(token.core) && !isWord;
}

/** The numeral that a heading or an item of a list starts with: `XII`, `IV. The Storm`, `(iii)`. */
function opensItem(token: Token, { kind }: Reading): boolean {
  const { core, lead, trail, previous, next } = token;
  if (/^[ivx]+$/.test(core)) return trail.startsWith(')') && (lead === '(' || !previous);
  if (previous || !/^[IVXLC]+$/.test(core)) return false;
  if (core.length > 1)
    return !next ? kind === 'heading' || /^[IVXL]+$/.test(core) : /^[.:)—]/.test(trail);

  const isInitial = next && (/[LC]/.test(core) || (next.core.length === 1 && hasDot(next)));
  return kind === 'heading' && !isInitial && (!next || /^[.:)—]/.test(trail));
}
