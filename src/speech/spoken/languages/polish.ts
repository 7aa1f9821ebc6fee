import { toCardinal, toOrdinal } from 'n2words/pl-PL';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDecimalsAsNumber } from '../amounts';
import type { Language, Rule } from '../language';
import { romanValue } from '../rules/romanNumerals';
import { QUEENS } from '../rules/rulers';
import { dropDot, matches, wordAfter, wordBefore } from '../token';
import { slavicPlural } from './slavicPlural';

const MONTHS = [
  ...wordSet(`
    stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada
    grudnia`),
];
const PERIODS = wordTable('r=roku, roku=roku, w=wieku, wieku=wieku, rok=rok, wiek=wiek');
const LABEL_ENDINGS = wordTable('rozdział=y, tom=y, akt=y, część=a, księga=a, scena=a');

/** `ending` is that of a hard stem: y, a, ego, ym or ej. */
function ordinal(value: number, ending: string): string {
  const soft = ending.replace(/^y/, '');
  return toOrdinal(value)
    .replace('dwa tysięczny', 'dwutysięczny')
    .replace(/y(?= |$)/g, ending)
    .replace(/drugi$/, ending === 'a' ? 'druga' : `drugi${soft}`)
    .replace(/trzeci$/, `trzeci${soft}`);
}

/** Days, years, centuries and chapters are ordinals, in the case that their neighbours ask for. */
const sayOrdinal: Rule = (token) => {
  const value = /^\d{1,4}$/.test(token.core) ? Number(token.core) : romanValue(token.core);
  if (!value) return undefined;
  const [before, after] = [wordBefore(token), wordAfter(token)];
  const period = after && (after.key !== 'w' || after.trail) ? PERIODS.get(after.key) : undefined;
  if (after && period) {
    after.said = period;
    dropDot(after);
    if (!period.endsWith('u')) return ordinal(value, 'y');
    return ordinal(value, matches(/^(?:w|po|o)$/i, before) ? 'ym' : 'ego');
  }
  if (before?.key === 'roku' && value > 999)
    return ordinal(value, matches(/^w$/i, before.previous) ? 'ym' : 'ego');
  if (MONTHS.includes(value > 31 ? (before?.key ?? '') : (after?.key ?? '')))
    return ordinal(value, 'ego');
  const ending = LABEL_ENDINGS.get(before?.key ?? '');
  return ending && ordinal(value, ending);
};

function time(hours: number, minutes: number, ending = 'a'): string {
  return `${hours ? ordinal(hours, ending) : 'zero'} ${minutes ? toCardinal(minutes) : ''}`.trim();
}

const sayTimeAfterPreposition: Rule = ({ core, previous }) => {
  const [, hours, minutes] = /^([012]?\d):([0-5]\d)$/.exec(core) ?? [];
  const isDeclined = hours && matches(/^(?:o|od|do|po|około|godzinie)$/i, previous);
  return isDeclined ? time(Number(hours), Number(minutes), 'ej') : undefined;
};

export const polish: Language = {
  numberRules: [sayOrdinal, sayTimeAfterPreposition],
  wordRules: [sayOrdinal],
  decimalMark: ',',
  cardinal: toCardinal,
  decimal: (whole, digits) =>
    `${toCardinal(whole)} przecinek ${sayDecimalsAsNumber(digits, toCardinal)}`,
  time,
  date: (day, month, year) => `${ordinal(day, 'ego')} ${MONTHS[month - 1]} ${ordinal(year, 'ego')}`,
  regnal: (value, name) => ordinal(value, QUEENS.has(name) ? 'a' : 'y'),
  unitForm: (value) => (value === 1 ? 0 : slavicPlural(value) || 2),
  signs: wordTable(`
    &=i, +=plus, −=minus, –=do, ==równa się, ×=razy, ÷=przez, @=małpa, .=kropka, /=ukośnik,
    §=paragraf, #=numer, 1/2=pół, 1/3=jedna trzecia, 2/3=dwie trzecie, 1/4=jedna czwarta,
    3/4=trzy czwarte`),
  units: wordTable(`
    zł=złoty|złote|złotych, gr=grosz|grosze|groszy, €=euro, $=dolar|dolary|dolarów, %=procent,
    £=funt|funty|funtów, °=stopień|stopnie|stopni, km=kilometr|kilometry|kilometrów,
    °C=stopień Celsjusza|stopnie Celsjusza|stopni Celsjusza, m=metr|metry|metrów,
    cm=centymetr|centymetry|centymetrów, mm=milimetr|milimetry|milimetrów, g=gram|gramy|gramów,
    kg=kilogram|kilogramy|kilogramów, l=litr|litry|litrów, tys=tysiąc|tysiące|tysięcy,
    km/h=kilometr na godzinę|kilometry na godzinę|kilometrów na godzinę,
    mln=milion|miliony|milionów, mld=miliard|miliardy|miliardów`),
  abbreviations: wordTable(`
    np.=na przykład, itd=i tak dalej, itp=i tym podobne, tzn.=to znaczy, tj.=to jest, tzw.=tak zwany,
    m.in.=między innymi, p.n.e.=przed naszą erą, n.e.=naszej ery, dr=doktor, prof.=profesor,
    mgr=magister, inż.=inżynier, nr=numer, wg=według`),
  beforeNames: wordTable('ul.=ulica, al.=aleja, pl.=plac, św.=święty, ks.=ksiądz, gen.=generał'),
  beforeNumbers: wordTable('ok.=około, s.=strona, str.=strona, godz.=godzina'),
  shortWords: wordSet('a i o u w z'),
};
