import { toCardinal, toOrdinal } from 'n2words/fr-FR';
import { wordSet, wordTable } from '../../../utils/wordLists';
import { sayDecimalsAsNumber } from '../amounts';
import type { Language, Rule } from '../language';
import { romanValue } from '../rules/romanNumerals';
import { QUEENS } from '../rules/rulers';

const MONTHS = [
  ...wordSet(
    'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  ),
];
const FEMININE_NOUN =
  /^(?:heure|minute|seconde|semaine|année|nuit|foi|livre|page|personne|femme|fille|lieue)s?$/;
// Le, Ce, De and Me are words, so only I, V and X make a Roman ordinal.
const ORDINAL = /^([1-9]\d{0,3}|[IVX]+)(er|re|ère|e|è?me|ième|ᵉʳ?|nde?)s?$/;

function cardinal(value: number): string {
  return toCardinal(value);
}

/** `1er`, `2e` and `XIXe`. */
const sayOrdinal: Rule = ({ core }) => {
  const [, numeral, ending] = ORDINAL.exec(core) ?? [];
  const value = numeral && (romanValue(numeral) ?? Number(numeral));
  if (!value) return undefined;
  if (ending.startsWith('nd')) return value === 2 ? `seco${ending}` : undefined;
  if (/[rʳ]/.test(ending) !== (value === 1)) return undefined;
  return ending.endsWith('re') ? 'première' : toOrdinal(value);
};

function agree(number: string, noun: string): string {
  return FEMININE_NOUN.test(noun) ? number.replace(/un$/, 'une') : number;
}

function time(hours: number, minutes: number): string {
  const hour = `${agree(cardinal(hours), 'heure')} ${hours < 2 ? 'heure' : 'heures'}`;
  return minutes ? `${hour} ${cardinal(minutes)}` : hour;
}

export const french: Language = {
  numberRules: [sayOrdinal],
  wordRules: [sayOrdinal],
  decimalMark: ',',
  cardinal,
  decimal: (whole, digits) => `${cardinal(whole)} virgule ${sayDecimalsAsNumber(digits, cardinal)}`,
  time,
  date: (day, month, year) =>
    `${day === 1 ? 'premier' : cardinal(day)} ${MONTHS[month - 1]} ${cardinal(year)}`,
  regnal(value, name) {
    if (value > 1) return cardinal(value);
    return QUEENS.has(name) ? 'première' : 'premier';
  },
  fraction: (_, denominator, whole) =>
    whole && denominator === 2 ? `${cardinal(whole)} et demi` : undefined,
  agree,
  unitForm: (value) => (value < 2 ? 0 : 1),
  signs: wordTable(`
    &=et, +=plus, −=moins, –=à, ==égale, ×=fois, ÷=divisé par, @=arobase, .=point, /=slash,
    §=paragraphe, #=numéro, 1/2=un demi, 1/3=un tiers, 2/3=deux tiers, 1/4=un quart,
    3/4=trois quarts`),
  units: wordTable(`
    €=euro|euros, $=dollar|dollars, £=livre|livres, fr=franc|francs, CHF=franc suisse|francs suisses,
    %=pour cent, °=degré|degrés, °C=degré Celsius|degrés Celsius, km=kilomètre|kilomètres,
    m=mètre|mètres, cm=centimètre|centimètres, mm=millimètre|millimètres, kg=kilogramme|kilogrammes,
    g=gramme|grammes, l=litre|litres, ml=millilitre|millilitres, m²=mètre carré|mètres carrés,
    km/h=kilomètre par heure|kilomètres par heure, km²=kilomètre carré|kilomètres carrés,
    h=heure|heures, min=minute|minutes`),
  coins: wordTable('€=centime|centimes'),
  abbreviations: wordTable(`
    mme=madame, mmes=mesdames, mlle=mademoiselle, mlles=mesdemoiselles, mgr=monseigneur, dr=docteur,
    etc=et cetera, p.ex.=par exemple, c.-à-d=c'est-à-dire, cf.=confer, av.j.-c.=avant Jésus-Christ,
    apr.j.-c.=après Jésus-Christ, cie=compagnie, bd=boulevard, env.=environ`),
  beforeNames: wordTable(
    'M.=monsieur, mm.=messieurs, mr=monsieur, pr=professeur, st=saint, ste=sainte, av.=avenue',
  ),
  beforeNumbers: wordTable(`
    n°=numéro, nº=numéro, N°=numéro, no=numéro, p.=page, pp.=pages, chap.=chapitre, vol.=volume,
    t.=tome, art.=article, fig.=figure`),
  numberedThings: wordSet('chapitre chap partie livre tome t volume vol acte scène chant page an'),
  shortWords: wordSet('a à y ô'),
};
