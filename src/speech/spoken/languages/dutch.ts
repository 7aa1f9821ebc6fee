import { toCardinal, toOrdinal } from 'n2words/nl-NL';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDecimalsAsNumber } from '../amounts';
import type { Language, Rule } from '../language';

const MONTHS = [
  ...wordSet(
    'januari februari maart april mei juni juli augustus september oktober november december',
  ),
];

const sayOrdinal: Rule = ({ core }) => {
  const digits = /^([1-9]\d{0,3})(?:e|de|ste)$/.exec(core)?.[1];
  return digits && toOrdinal(digits);
};

export const dutch: Language = {
  numberRules: [sayOrdinal],
  decimalMark: ',',
  cardinal: toCardinal,
  decimal: (whole, digits) =>
    `${toCardinal(whole)} komma ${sayDecimalsAsNumber(digits, toCardinal)}`,
  time: (hours, minutes) => `${toCardinal(hours)} uur ${minutes ? toCardinal(minutes) : ''}`.trim(),
  date: (day, month, year) => `${toCardinal(day)} ${MONTHS[month - 1]} ${toCardinal(year)}`,
  regnal: (value) => `de ${toOrdinal(value)}`,
  signs: wordTable(`
    &=en, +=plus, −=min, –=tot, ==is, ×=keer, ÷=gedeeld door, @=apenstaartje, .=punt, /=slash,
    §=paragraaf, #=nummer, 1/2=een half, 1/3=een derde, 2/3=twee derde, 1/4=een kwart,
    3/4=driekwart`),
  units: wordTable(`
    €=euro, $=dollar, £=pond, %=procent, °=graad|graden, °C=graad Celsius|graden Celsius,
    km=kilometer, m=meter, cm=centimeter, mm=millimeter, kg=kilogram, g=gram, l=liter,
    ml=milliliter, km/u=kilometer per uur, km/h=kilometer per uur, m²=vierkante meter`),
  coins: wordTable('€=cent, $=cent'),
  abbreviations: wordTable(`
    dhr=de heer, mevr=mevrouw, mw.=mevrouw, dr.=dokter, prof.=professor, bijv=bijvoorbeeld,
    bv.=bijvoorbeeld, o.a.=onder andere, d.w.z.=dat wil zeggen, m.a.w.=met andere woorden,
    i.p.v.=in plaats van, t.o.v.=ten opzichte van, e.d.=en dergelijke, enz=enzovoort, etc=et cetera,
    ca.=circa, blz=bladzijde, nr=nummer, zgn.=zogenaamde, v.chr.=voor Christus, n.chr.=na Christus`),
  beforeNames: wordTable('st.=sint, mr.=meester, ir.=ingenieur, drs.=doctorandus, ds.=dominee'),
  numberedThings: wordSet('hoofdstuk deel boek bedrijf wereldoorlog'),
  shortWords: wordSet('u ij zijn mijn'),
};
