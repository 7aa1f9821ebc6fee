import { agreeing, parseNumber, sayAmount, unitFor } from '../amounts';
import type { Language, Rule } from '../language';
import { dropDot, matches, wordAfter, type Token } from '../token';

const SIGN_FIRST =
  /^([-−–+~]?)([A-Z]{0,2}\p{Sc})([\d.,]*\d(?:[-–]\p{Sc}?[\d.,]*\d)?)-?([a-zA-Z]*)$/u;
const CURRENCY = /^(?:[A-Z]{0,2}\p{Sc}|USD|EUR|GBP|JPY|CHF|INR|Rs|रु)$/u;
const SCALE_WORD =
  /^(?:thousand|lakh|crore|mil|mille|mila|(?:m|b|tr)il[lhij]+(?:[oóõã]|ard)(?:n|ne|ni|nen|nes|en|es|o|i)?|लाख|करोड़|हज़ार|[万亿億])$/i;

interface Price {
  amount: string;
  currency: string;
  /** A scale printed as a suffix, as in `$5m` and `$5-million`. */
  scale?: string;
  /** The currency's token, where it stands after the amount. */
  sign?: Token;
}

/** Puts the currency after the amount and its scale, and says the decimals as coins. */
export const sayMoney: Rule = (token, { language }) => {
  const price = findPrice(token, language);
  const forms = price && language.units.get(price.currency);
  const amount = price && sayAmount(price.amount, language);
  if (!price || !forms || !amount) return undefined;

  const following = wordAfter(price.sign ?? token);
  if (following && !price.sign && matches(SCALE_WORD, following)) {
    const unit = unitFor('', forms, language, { token, following: wordAfter(following) });
    following.said = `${following.key} ${unit}`;
    return agreeing(amount, following.core, language);
  }
  if (price.scale) {
    return `${amount} ${price.scale} ${unitFor('', forms, language, { token, following })}`;
  }

  const count = (printed: string, unitForms: string): string => {
    const unit = unitFor(printed, unitForms, language, { token, following });
    return `${agreeing(sayAmount(printed, language) ?? '', unit, language)} ${unit}`;
  };
  const { whole = '', decimals = '' } = parseNumber(price.amount, language) ?? {};
  const coin = decimals.length === 2 ? language.coins?.get(price.currency) : undefined;
  if (!coin) return price.sign ? undefined : count(price.amount, forms);

  if (price.sign) price.sign.said = '';
  if (Number(decimals) === 0) return count(whole, forms);
  if (Number(whole) === 0) return count(decimals, coin);
  return `${count(whole, forms)} ${language.signs.get('&')} ${count(decimals, coin)}`;
};

function findPrice(token: Token, language: Language): Price | undefined {
  const [, sign, currency, amounts, suffix] = SIGN_FIRST.exec(token.core) ?? [];
  if (currency) {
    const scale = SCALE_WORD.test(suffix) ? suffix : language.signs.get(`$${suffix.toLowerCase()}`);
    const amount = sign + amounts.replace(currency.slice(-1), '');
    return suffix && !scale ? undefined : { amount, currency, scale };
  }

  const following = wordAfter(token);
  if (following && matches(CURRENCY, following)) {
    return { amount: token.core, currency: following.core, sign: following };
  }
  const { previous } = token;
  const isHandedOn = previous?.said === '' && isCurrencyBeforeAmount(previous, language);
  return isHandedOn ? { amount: token.core, currency: previous.core } : undefined;
}

/** Hands the currency of `€ 30` or `Rs. 500` on to its amount, to be said after it. */
export const sayCurrencyBeforeAmount: Rule = (token, { language }) => {
  if (!isCurrencyBeforeAmount(token, language)) return undefined;
  dropDot(token);
  return '';
};

function isCurrencyBeforeAmount(token: Token, language: Language): boolean {
  if (!language.units.has(token.core) || !CURRENCY.test(token.core)) return false;
  const amount = /^\.?$/.test(token.trail) ? token.next : undefined;
  return amount !== undefined && sayAmount(amount.core, language) !== undefined;
}
