import { toCardinal, toOrdinal } from 'n2words/de-DE';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDigits } from '../amounts';
import type { Language, Rule } from '../language';
import { isDate } from '../rules/datesAndTimes';
import { QUEENS } from '../rules/rulers';
import { dropDot, hasDot, matches, type Token } from '../token';

const MONTHS = [
  ...wordSet('Januar Februar März April Mai Juni Juli August September Oktober November Dezember'),
];
const FEMININE_NOUN = /(?:e|ung|heit|keit|ion|Mark|Nacht|Frau|Person)$/;
const NEUTER_NOUN = /^(?:Kapitel|Buch|Jahr|Jahrhundert|Mal|Kind|Bild)$/;
const TAKES_EN = /^(?:[ai]m|vom|zu[mr]|beim|de[mns]|(?:[dkms]?ein|ihr|unser|jed|dies)e[mnrs])$/;
const TAKES_E = /^(?:der|die|das|ins|ans|jede[rs]?|(?:[dkms]?ein|ihr|unser|dies)e)$/;
const PREPOSITION = /^(?:in|an|auf|aus|bei|mit|nach|seit|von|vor|zu|während|ab)$/i;

function year(value: number): string {
  if (value < 1100 || value >= 2000) return toCardinal(value);
  const rest = value % 100;
  return `${toCardinal(Math.floor(value / 100))}hundert${rest ? toCardinal(rest) : ''}`;
}

/** An ordinal takes its ending from the article before it, or with no article from its noun. */
function ending({ previous, next }: Token): string {
  const isSecondOfPair =
    matches(/^(?:und|bis|oder)$/, previous) && matches(/^\d/, previous?.previous);
  const article = isSecondOfPair ? previous?.previous?.previous : previous;
  if (article?.key === 'der' && matches(PREPOSITION, article.previous)) return 'n';
  if (TAKES_E.test(article?.key ?? '')) return '';
  if (TAKES_EN.test(article?.key ?? '') || matches(PREPOSITION, article)) return 'n';
  if (matches(NEUTER_NOUN, next)) return 's';
  return matches(FEMININE_NOUN, next) ? '' : 'r';
}

/** `am 3. Mai` and `am 3.5.1990`. Inside a sentence, a dot after a number makes it an ordinal. */
const sayOrdinal: Rule = (token) => {
  const [, day, month, fullYear] = /^(\d\d?)\.(\d\d?)(?:\.(\d{4}))?$/.exec(token.core) ?? [];
  if (isDate(Number(day), Number(month)) && (fullYear || (hasDot(token) && token.previous))) {
    if (!fullYear) dropDot(token);
    const date = `${toOrdinal(Number(day))}${ending(token)} ${MONTHS[Number(month) - 1]}`;
    return fullYear ? `${date} ${year(Number(fullYear))}` : date;
  }
  if (!/^[1-9]\d{0,2}$/.test(token.core) || token.trail !== '.' || !token.next) return undefined;

  const isNamed =
    MONTHS.includes(token.next.core) ||
    matches(/^(?:Kapitel|Buch|Teil|Akt|Szene|Auflage)$/, token.next);
  if (!token.previous && !isNamed) return `${toOrdinal(token.core)}ns`;
  dropDot(token);
  return toOrdinal(token.core) + ending(token);
};

/** `die 1980er`, `in den 20ern` and `3mal`. */
const sayWithEnding: Rule = ({ core }) => {
  const [, digits, suffix] = /^([1-9]\d{0,3})-?(ern?|mal|fach)$/.exec(core) ?? [];
  return suffix && year(Number(digits)).replace(/eins$/, 'ein') + suffix;
};

function agree(number: string, noun: string): string {
  if (!/^[A-ZÄÖÜ]/.test(noun) || number.includes('Komma')) return number;
  return number.replace(/eins$/, FEMININE_NOUN.test(noun) ? 'eine' : 'ein');
}

export const german: Language = {
  numberRules: [sayOrdinal, sayWithEnding],
  decimalMark: ',',
  cardinal: toCardinal,
  decimal: (whole, digits) => `${toCardinal(whole)} Komma ${sayDigits(digits, toCardinal)}`,
  time: (hours, minutes) =>
    `${agree(toCardinal(hours), 'Uhr')} Uhr ${minutes ? toCardinal(minutes) : ''}`.trim(),
  date: (day, month, value) => `${toOrdinal(day)}r ${MONTHS[month - 1]} ${year(value)}`,
  year,
  fraction: (_, denominator, whole) =>
    whole && denominator === 2 ? `${toCardinal(whole).replace(/eins$/, 'ein')}einhalb` : undefined,
  regnal: (value, name) => `${QUEENS.has(name) ? 'die' : 'der'} ${toOrdinal(value)}`,
  agree,
  signs: wordTable(`
    &=und, +=plus, −=minus, –=bis, ==gleich, ×=mal, ÷=geteilt durch, @=at, .=Punkt,
    /=Schrägstrich, §=Paragraf, #=Nummer, 1/2=ein halb, 1/3=ein Drittel, 2/3=zwei Drittel,
    1/4=ein Viertel, 3/4=drei Viertel`),
  units: wordTable(`
    €=Euro, EUR=Euro, $=Dollar, £=Pfund, CHF=Franken, DM=Mark, %=Prozent, ‰=Promille, °=Grad,
    °C=Grad Celsius, km=Kilometer, m=Meter, cm=Zentimeter, mm=Millimeter, kg=Kilogramm, g=Gramm,
    l=Liter, ml=Milliliter, km/h=Kilometer pro Stunde, m²=Quadratmeter, qm=Quadratmeter,
    km²=Quadratkilometer, Std=Stunde|Stunden, Min=Minute|Minuten, min=Minute|Minuten,
    Mio=Million|Millionen, Mrd=Milliarde|Milliarden`),
  coins: wordTable('€=Cent, $=Cent'),
  abbreviations: wordTable(`
    z.b.=zum Beispiel, d.h.=das heißt, u.a.=unter anderem, z.t.=zum Teil, u.u.=unter Umständen,
    v.a.=vor allem, o.ä.=oder ähnliches, s.o.=siehe oben, s.u.=siehe unten, v.chr.=vor Christus,
    n.chr.=nach Christus, usw=und so weiter, etc=et cetera, bzw=beziehungsweise, ca.=circa,
    vgl.=vergleiche, ggf.=gegebenenfalls, evtl.=eventuell, inkl.=inklusive, bspw.=beispielsweise,
    bzgl.=bezüglich, sog.=sogenannte, geb.=geboren, dr=Doktor, prof.=Professor, hr.=Herr,
    hrn.=Herrn, frl.=Fräulein, nr=Nummer, str.=Straße, jh.=Jahrhundert, abb.=Abbildung,
    gmbh=G M B H`),
  beforeNames: wordTable('st.=Sankt, fr.=Frau'),
  beforeNumbers: wordTable('S.=Seite, bd.=Band, kap.=Kapitel, abs.=Absatz, art.=Artikel'),
  numberedThings: wordSet('kapitel kap teil buch band bd akt aufzug szene abschnitt seite version'),
};
