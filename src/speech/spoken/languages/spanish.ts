import { toCardinal, toOrdinal } from 'n2words/es-ES';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDecimalsAsNumber } from '../amounts';
import type { Language } from '../language';
import { markedOrdinalRule, ordinalFor } from './ordinalMarks';

const MONTHS = [
  ...wordSet(
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  ),
];
const FEMININE_NOUN =
  /^(?!días?$|mapas?$|\S+[eo]mas?$|para$|hasta$)\S+(?:as?|ión|iones|dad|dades)$|^(?:mujer|noche|ve[zc])/;

/** The library leaves "uno" whole before "mil", and the accent off "dieciséis". */
function cardinal(value: number): string {
  return toCardinal(value)
    .replace(/dieciseis/g, 'dieciséis')
    .replace(/veintiuno(?= mil)/g, 'veintiún')
    .replace(/uno(?= mil)/g, 'un');
}

function agree(number: string, noun: string): string {
  if (noun.startsWith('por ')) return number;
  if (FEMININE_NOUN.test(noun))
    return number.replace(/uno$/, 'una').replace(/ientos(?!.*mill)/g, 'ientas');
  return number.replace(/veintiuno$/, 'veintiún').replace(/uno$/, 'un');
}

export const spanish: Language = {
  numberRules: [markedOrdinalRule(toOrdinal)],
  decimalMark: ',',
  cardinal,
  decimal: (whole, digits) => `${cardinal(whole)} coma ${sayDecimalsAsNumber(digits, cardinal)}`,
  time: (hours, minutes) =>
    agree(cardinal(hours), 'horas') + (minutes ? ` y ${cardinal(minutes)}` : ''),
  date: (day, month, year) => `${cardinal(day)} de ${MONTHS[month - 1]} de ${cardinal(year)}`,
  regnal: (value, name) => (value <= 10 ? ordinalFor(name, toOrdinal(value)) : cardinal(value)),
  agree,
  signs: wordTable(`
    &=y, +=más, −=menos, –=a, ==igual a, ×=por, ÷=entre, @=arroba, .=punto, /=barra, §=sección,
    #=número, 1/2=medio, 1/3=un tercio, 2/3=dos tercios, 1/4=un cuarto, 3/4=tres cuartos`),
  units: wordTable(`
    €=euro|euros, $=dólar|dólares, £=libra|libras, %=por ciento, °=grado|grados,
    °C=grado Celsius|grados Celsius, km=kilómetro|kilómetros, m=metro|metros,
    cm=centímetro|centímetros, mm=milímetro|milímetros, kg=kilogramo|kilogramos, g=gramo|gramos,
    l=litro|litros, ml=mililitro|mililitros, km/h=kilómetro por hora|kilómetros por hora,
    m²=metro cuadrado|metros cuadrados, km²=kilómetro cuadrado|kilómetros cuadrados, h=hora|horas,
    min=minuto|minutos`),
  coins: wordTable('€=céntimo|céntimos, $=centavo|centavos'),
  abbreviations: wordTable(`
    sr=señor, sra=señora, srta=señorita, sres=señores, dr=doctor, dra=doctora, dña=doña, ud=usted,
    uds=ustedes, vd=usted, vds=ustedes, prof.=profesor, etc=etcétera, p.ej.=por ejemplo,
    ee.uu.=Estados Unidos, a.c.=antes de Cristo, d.c.=después de Cristo, avda=avenida,
    aprox.=aproximadamente, cía.=compañía, pág.=página, págs.=páginas, núm.=número`),
  beforeNames: wordTable(
    'D.=don, sto.=santo, sta.=santa, av.=avenida, gral.=general, lic.=licenciado, ing.=ingeniero',
  ),
  beforeNumbers: wordTable(
    'nº=número, n.º=número, n°=número, p.=página, cap.=capítulo, vol.=volumen, art.=artículo',
  ),
  numberedThings: wordSet(
    'capítulo cap parte libro tomo volumen vol acto escena canto siglo siglos página',
  ),
  shortWords: wordSet('a e o u y'),
};
