import { toCardinal, toOrdinal } from 'n2words/it-IT';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDecimalsAsNumber } from '../amounts';
import type { Language, Rule } from '../language';
import { romanValue } from '../rules/romanNumerals';
import { matches, wordAfter, wordBefore } from '../token';
import { markedOrdinalRule, ordinalFor } from './ordinalMarks';

const MONTHS = [
  ...wordSet(
    'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  ),
];
const CENTURY = /^sec(?:olo)?$/i;

const sayCentury: Rule = (token) => {
  const value = romanValue(token.core);
  const isCentury =
    value && (matches(CENTURY, wordAfter(token)) || matches(CENTURY, wordBefore(token)));
  return isCentury ? toOrdinal(value) : undefined;
};

/** The first of a month, and ordinals typed with a degree sign: `il 3° piano`. */
const sayUnmarkedOrdinal: Rule = (token) => {
  const after = wordAfter(token);
  if (token.core === '1' && MONTHS.includes(after?.key ?? '')) return 'primo';
  const isBeforeNoun = after?.core === '°' && matches(/^\S{4}/, wordAfter(after));
  if (!isBeforeNoun || !/^[1-9]\d?$/.test(token.core)) return undefined;
  after.said = '';
  return toOrdinal(token.core);
};

export const italian: Language = {
  numberRules: [markedOrdinalRule(toOrdinal), sayUnmarkedOrdinal],
  wordRules: [sayCentury],
  decimalMark: ',',
  cardinal: toCardinal,
  decimal: (whole, digits) =>
    `${toCardinal(whole)} virgola ${sayDecimalsAsNumber(digits, toCardinal)}`,
  time: (hours, minutes) => toCardinal(hours) + (minutes ? ` e ${toCardinal(minutes)}` : ''),
  date: (day, month, year) =>
    `${day === 1 ? 'primo' : toCardinal(day)} ${MONTHS[month - 1]} ${toCardinal(year)}`,
  regnal: (value, name) => ordinalFor(name, toOrdinal(value)),
  agree(number, noun) {
    if (number !== 'uno' || noun.startsWith('per ')) return number;
    return noun.endsWith('a') ? 'una' : 'un';
  },
  signs: wordTable(`
    &=e, +=più, −=meno, –=a, ==uguale, ×=per, ÷=diviso, @=chiocciola, .=punto, /=barra,
    §=paragrafo, #=numero, 1/2=mezzo, 1/3=un terzo, 2/3=due terzi, 1/4=un quarto, 3/4=tre quarti`),
  units: wordTable(`
    €=euro, $=dollaro|dollari, £=sterlina|sterline, %=per cento, °=grado|gradi,
    °C=grado Celsius|gradi Celsius, km=chilometro|chilometri, m=metro|metri,
    cm=centimetro|centimetri, mm=millimetro|millimetri, kg=chilogrammo|chilogrammi, g=grammo|grammi,
    l=litro|litri, ml=millilitro|millilitri, km/h=chilometro orario|chilometri orari,
    m²=metro quadrato|metri quadrati, min=minuto|minuti`),
  coins: wordTable('€=centesimo|centesimi, $=centesimo|centesimi'),
  abbreviations: wordTable(`
    sig.=signor, sig.ra=signora, sig.na=signorina, dott.=dottor, dott.ssa=dottoressa, dr.=dottor,
    prof.=professor, prof.ssa=professoressa, avv.=avvocato, ing.=ingegner, ecc.=eccetera,
    etc=eccetera, es.=esempio, cfr.=confronta, a.c.=avanti Cristo, d.c.=dopo Cristo, pag.=pagina,
    pagg.=pagine, sec.=secolo`),
  beforeNames: wordTable('on.=onorevole, mons.=monsignor, S.=san'),
  beforeNumbers: wordTable(
    'n.=numero, n°=numero, p.=pagina, cap.=capitolo, vol.=volume, art.=articolo',
  ),
  numberedThings: wordSet('capitolo cap parte libro tomo volume vol atto scena canto pagina'),
  shortWords: wordSet('a e è i o'),
};
