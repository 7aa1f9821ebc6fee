import { toCardinal, toOrdinal } from 'n2words/pt-PT';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDecimalsAsNumber } from '../amounts';
import type { Language } from '../language';
import { markedOrdinalRule, ordinalFor } from './ordinalMarks';

const MONTHS = [
  ...wordSet(
    'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
  ),
];
const FEMININE_NOUN =
  /^(?!dias?$|mapas?$|\S+[eoa]mas?$|para$)\S+(?:as?|ção|ções|dades?)$|^(?:mulher|noite|vez)/;

const BRAZILIAN_SCALES = [
  { size: 1e12, one: 'trilhão', many: 'trilhões' },
  { size: 1e9, one: 'bilhão', many: 'bilhões' },
];

/** The voices are Brazilian, and the library has only Portugal's teens and its "mil milhões". */
function cardinal(value: number): string {
  const scale = BRAZILIAN_SCALES.find(({ size }) => value >= size);
  if (!scale) return toCardinal(value).replace(/deza(?=ss|n)/g, 'deze');

  const count = Math.floor(value / scale.size);
  const rest = value % scale.size;
  const head = `${cardinal(count)} ${count === 1 ? scale.one : scale.many}`;
  return rest === 0 ? head : `${head} e ${cardinal(rest)}`;
}

function agree(number: string, noun: string): string {
  if (!FEMININE_NOUN.test(noun)) return number;
  return number
    .replace(/um$/, 'uma')
    .replace(/dois$/, 'duas')
    .replace(/entos(?!.*ilh)/g, 'entas');
}

function time(hours: number, minutes: number): string {
  const hour = agree(cardinal(hours), 'horas');
  return minutes ? `${hour} e ${cardinal(minutes)}` : `${hour} ${hours === 1 ? 'hora' : 'horas'}`;
}

export const portuguese: Language = {
  numberRules: [markedOrdinalRule(toOrdinal)],
  decimalMark: ',',
  cardinal,
  decimal: (whole, digits) => `${cardinal(whole)} vírgula ${sayDecimalsAsNumber(digits, cardinal)}`,
  time,
  date: (day, month, year) =>
    `${day === 1 ? 'primeiro' : cardinal(day)} de ${MONTHS[month - 1]} de ${cardinal(year)}`,
  regnal: (value, name) => (value <= 10 ? ordinalFor(name, toOrdinal(value)) : cardinal(value)),
  agree,
  signs: wordTable(`
    &=e, +=mais, −=menos, –=a, ==igual a, ×=vezes, ÷=dividido por, @=arroba, .=ponto, /=barra,
    §=parágrafo, #=número, 1/2=meio, 1/3=um terço, 2/3=dois terços, 1/4=um quarto,
    3/4=três quartos`),
  units: wordTable(`
    R$=real|reais, €=euro|euros, $=dólar|dólares, US$=dólar|dólares, £=libra|libras, %=por cento,
    °=grau|graus, °C=grau Celsius|graus Celsius, km=quilômetro|quilômetros, m=metro|metros,
    cm=centímetro|centímetros, mm=milímetro|milímetros, kg=quilo|quilos, g=grama|gramas,
    l=litro|litros, ml=mililitro|mililitros, km/h=quilômetro por hora|quilômetros por hora,
    m²=metro quadrado|metros quadrados, h=hora|horas, min=minuto|minutos`),
  coins: wordTable('R$=centavo|centavos, $=centavo|centavos, €=cêntimo|cêntimos'),
  abbreviations: wordTable(`
    sr=senhor, sra=senhora, srta=senhorita, dr=doutor, dra=doutora, prof.=professor,
    profa.=professora, etc=et cetera, p.ex.=por exemplo, a.c.=antes de Cristo,
    d.c.=depois de Cristo, pág.=página, págs.=páginas, séc.=século, ltda=limitada`),
  beforeNames: wordTable('D.=dom, av.=avenida, sto.=santo, sta.=santa, eng.=engenheiro'),
  beforeNumbers: wordTable(
    'nº=número, n.º=número, p.=página, cap.=capítulo, vol.=volume, art.=artigo',
  ),
  numberedThings: wordSet(
    'capítulo cap parte livro tomo volume vol ato cena canto século séc página',
  ),
  shortWords: wordSet('a à e é o ó'),
};
