import { agreeing, sayAmount, unitFor } from '../amounts';
import type { Rule } from '../language';
import { dropDot, hasDot, isCapitalised, wordAfter } from '../token';

/** An amount and the unit after it: `8 km`, `35%`, `−6°C`. */
export const sayMeasure: Rule = (token, { language }) => {
  const unit = wordAfter(token);
  const forms = unit && language.units.get(unit.core);
  const amount = forms && sayAmount(token.core, language);
  if (!unit || !forms || !amount) return undefined;
  const isInitial = /^[A-Z]$/.test(unit.core) && hasDot(unit) && isCapitalised(unit.next);
  if (isInitial) return undefined;

  dropDot(unit);
  unit.said = unitFor(token.core, forms, language, { token, following: wordAfter(unit) });
  return agreeing(amount, unit.said, language);
};
