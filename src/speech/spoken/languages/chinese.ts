import { toCardinal } from 'n2words/zh-Hans-CN';
import { wordTable } from '../../../utils/wordLists';
import { sayAmount, sayDigits } from '../amounts';
import type { Language, Rule } from '../language';
import { matches, wordAfter } from '../token';

const MEASURE_WORD =
  /^(?:[个個位只隻本条條张張次天种種件名人岁歲点點周倍辆家块米万千亿]|年(?!级)|小时|分钟|公[里斤])/;

/** Speech drops the 一 of a leading ten, and counts thousands with 两. */
function cardinal(value: number): string {
  return toCardinal(value, { formal: false })
    .replace(/^一十/, '十')
    .replace(/^二(?=[千万亿])/, '两');
}

const sayYear: Rule = (token) => {
  if (!/^[12]\d{3}(?:[-–~][12]\d{3})?$/.test(token.core) || !matches(/^年/, token.next))
    return undefined;
  return token.core
    .split(/\D/)
    .map((year) => sayDigits(year, cardinal))
    .join('到');
};

const sayPercentage: Rule = (token, { language }) => {
  const sign = wordAfter(token);
  const amount = sign?.core === '%' && sayAmount(token.core, language);
  if (!sign || !amount) return undefined;
  sign.said = '';
  return `百分之${amount}`;
};

const sayTwoThings: Rule = (token) => {
  const isCount = matches(MEASURE_WORD, wordAfter(token)) && !matches(/第$/, token.previous);
  return token.core === '2' && isCount ? '两' : undefined;
};

function time(hours: number, minutes: number): string {
  const hour = `${hours === 2 ? '两' : cardinal(hours)}点`;
  return minutes ? `${hour}${minutes < 10 ? '零' : ''}${cardinal(minutes)}分` : hour;
}

export const chinese: Language = {
  numberRules: [sayYear, sayPercentage, sayTwoThings],
  decimalMark: '.',
  cardinal,
  decimal: (whole, digits) => `${cardinal(whole)}点${sayDigits(digits, cardinal)}`,
  time,
  date: (day, month, year) =>
    `${sayDigits(String(year), cardinal)}年${cardinal(month)}月${cardinal(day)}日`,
  fraction: (numerator, denominator, whole) =>
    `${whole ? `${cardinal(whole)}又` : ''}${cardinal(denominator)}分之${cardinal(numerator)}`,
  signs: wordTable('&=和, +=加, −=负, –=到, ==等于, ×=乘, ÷=除以, @=艾特, .=点, /=斜杠'),
  units: wordTable(`
    ¥=元, $=美元, €=欧元, £=英镑, %=百分号, °=度, °C=摄氏度, km=公里, m=米, cm=厘米, mm=毫米, kg=公斤,
    g=克, ml=毫升, km/h=公里每小时, m²=平方米`),
};
