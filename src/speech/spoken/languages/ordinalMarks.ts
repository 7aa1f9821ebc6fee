import type { Rule } from '../language';
import { QUEENS } from '../rules/rulers';

// Spanish, Italian and Portuguese mark ordinals and their gender in the same way.

type Ordinal = (value: number) => string;

function feminine(ordinal: string): string {
  return ordinal.replace(/o(?= |$)/g, 'a');
}

/** `1º`, `2.ª` and `3er`. */
export function markedOrdinalRule(ordinal: Ordinal): Rule {
  return ({ core }) => {
    const [, digits, mark] = /^([1-9]\d{0,2})\.?(º|ª|er)$/.exec(core) ?? [];
    if (!digits) return undefined;
    const said = ordinal(Number(digits));
    if (mark === 'er') return said.replace(/o$/, '');
    return mark === 'ª' ? feminine(said) : said;
  };
}

export function ordinalFor(name: string, ordinal: string): string {
  return QUEENS.has(name) ? feminine(ordinal) : ordinal;
}
