import { toCardinal, toOrdinal } from 'n2words/ru-RU';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDigits } from '../amounts';
import type { Language, Rule } from '../language';
import { romanValue } from '../rules/romanNumerals';
import { QUEENS } from '../rules/rulers';
import { dropDot, hasDot, wordAfter, wordBefore, type Token } from '../token';
import { slavicPlural } from './slavicPlural';

const MONTHS = [
  ...wordSet('января февраля марта апреля мая июня июля августа сентября октября ноября декабря'),
];
const PERIOD_ENDINGS = wordTable(`
  год=ый, года=ого, году=ом, годом=ым, век=ый, века=ого, веке=ом, веку=ому, веком=ым`);
const LABEL_ENDINGS = wordTable('глава=ая, часть=ая, книга=ая, том=ый, действие=ое, явление=ое');
const PRINTED_ENDINGS = wordTable(`
  й=ый, ый=ый, ий=ый, ой=ой, я=ая, ая=ая, е=ое, ое=ое, ые=ые, го=ого, ого=ого, му=ому, м=ом, ом=ом, ю=ую,
  х=ых, ых=ых`);
const FEMININE_NOUN = /^(?:тысяч|копе|минут|секунд|недел|книг|страниц|тонн|верст|женщин|ноч|цел)/;

/** A leading "одна" is left off a thousand in speech. */
function cardinal(value: number): string {
  return toCardinal(value).replace(/^одна (?=тысяча)/, '');
}

/** `ending` is that of a hard stem, such as ый, ая or ого. */
function ordinal(value: number, ending: string): string {
  const masculine = toOrdinal(value).replace(/^одна /, '');
  if (ending === 'ый') return masculine;
  const soft =
    { а: 'я', о: 'е', у: 'ю', ы: 'и' }[ending[0]] + ending.slice(1).replace(/^[яею]$/, '');
  return masculine.replace(/ий$/, `ь${soft}`).replace(/[ыо]й$/, ending);
}

function agree(number: string, noun: string): string {
  return FEMININE_NOUN.test(noun) ? number.replace(/один$/, 'одна').replace(/два$/, 'две') : number;
}

function decimal(whole: number, digits: string): string {
  const place = ['десят', 'сот', 'тысячн'][digits.length - 1];
  if (!place) return `${cardinal(whole)} запятая ${sayDigits(digits, cardinal)}`;
  const count = (value: number, stem: string): string =>
    `${agree(cardinal(value), 'целая')} ${stem}${slavicPlural(value) === 0 ? 'ая' : 'ых'}`;
  return `${count(whole, 'цел')} ${count(Number(digits), place)}`;
}

/** `5-й`, `1-го` and `1990-е`. */
const sayOrdinalWithEnding: Rule = ({ core, next }) => {
  const [, digits, printed] = /^([1-9]\d{0,3})-(\D+)$/.exec(core) ?? [];
  const isDecade = printed === 'е' && digits.endsWith('0') && !MONTHS.includes(next?.key ?? '');
  const ending = isDecade ? 'ые' : PRINTED_ENDINGS.get(printed);
  return ending && ordinal(Number(digits), ending);
};

/** The word for a year or a century after a numeral, with `г.` and `в.` written out. */
function periodAfter(numeral: Token, period: Token): string | undefined {
  const stem = /^\d/.test(numeral.core) ? 'год' : 'век';
  // "22 года" is an age, and "300 г" a weight.
  if (/^\d{1,2}$/.test(numeral.core)) return undefined;
  if (period.key.startsWith(stem)) return period.key;
  if (period.key !== stem[0] || !hasDot(period)) return undefined;
  const preposition = numeral.previous?.key;
  if (preposition === 'в') return stem === 'год' ? 'году' : 'веке';
  return stem + (preposition === 'к' ? 'у' : 'а');
}

/** Days, years, centuries and chapters are ordinals, in the case that their neighbours ask for. */
const sayOrdinal: Rule = (token) => {
  const value = /^\d{1,4}$/.test(token.core) ? Number(token.core) : romanValue(token.core);
  if (!value) return undefined;
  const [before, after] = [wordBefore(token), wordAfter(token)];
  const period = after && periodAfter(token, after);
  const periodEnding = PERIOD_ENDINGS.get(period ?? '');
  if (after && periodEnding) {
    after.said = period;
    dropDot(after);
  }
  const dateEnding = periodEnding ?? (MONTHS.includes(after?.key ?? '') ? 'ого' : undefined);
  if (dateEnding) return ordinal(value, before?.key === 'к' ? 'ому' : dateEnding);
  const ending = LABEL_ENDINGS.get(before?.key ?? '');
  return ending && ordinal(value, ending);
};

export const russian: Language = {
  numberRules: [sayOrdinalWithEnding, sayOrdinal],
  wordRules: [sayOrdinal],
  decimalMark: ',',
  cardinal,
  decimal,
  time: (hours, minutes) => `${cardinal(hours)} ${minutes < 10 ? 'ноль ' : ''}${cardinal(minutes)}`,
  date: (day, month, year) => `${ordinal(day, 'ого')} ${MONTHS[month - 1]} ${ordinal(year, 'ого')}`,
  fraction: (_, denominator, whole) =>
    whole && denominator === 2 ? `${cardinal(whole)} с половиной` : undefined,
  regnal: (value, name) => ordinal(value, QUEENS.has(name) ? 'ая' : 'ый'),
  agree,
  unitForm: slavicPlural,
  signs: wordTable(`
    &=и, +=плюс, −=минус, –=—, ==равно, ×=на, ÷=разделить на, @=собака, .=точка, /=слэш,
    §=параграф, №=номер, 1/2=одна вторая, 1/3=одна треть, 2/3=две трети, 1/4=одна четверть,
    3/4=три четверти`),
  units: wordTable(`
    ₽=рубль|рубля|рублей, руб=рубль|рубля|рублей, р=рубль|рубля|рублей, коп=копейка|копейки|копеек,
    $=доллар|доллара|долларов, €=евро, £=фунт|фунта|фунтов, %=процент|процента|процентов,
    °=градус|градуса|градусов, °C=градус Цельсия|градуса Цельсия|градусов Цельсия,
    км=километр|километра|километров, м=метр|метра|метров, см=сантиметр|сантиметра|сантиметров,
    мм=миллиметр|миллиметра|миллиметров, кг=килограмм|килограмма|килограммов, л=литр|литра|литров,
    г=грамм|грамма|граммов, км/ч=километр в час|километра в час|километров в час, ч=час|часа|часов,
    мин=минута|минуты|минут, тыс=тысяча|тысячи|тысяч, млн=миллион|миллиона|миллионов,
    млрд=миллиард|миллиарда|миллиардов`),
  abbreviations: wordTable(`
    т.е.=то есть, т.д.=так далее, т.п.=тому подобное, т.к.=так как, т.н.=так называемый, др.=другие,
    н.э.=нашей эры, напр.=например, см.=смотри, г-н=господин, г-жа=госпожа, руб.=рублей`),
  beforeNames: wordTable('ул.=улица, проф.=профессор, акад.=академик, тов.=товарищ, св.=святой'),
  beforeNumbers: wordTable(
    'стр.=страница, с.=страница, рис.=рисунок, гл.=глава, д.=дом, кв.=квартира',
  ),
  shortWords: wordSet('а в и к о с у я'),
};
