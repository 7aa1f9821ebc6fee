import { wordSet } from '../../utils/wordLists';

/** All in lower case and without their last dot. */
export interface Abbreviations {
  /** Something always follows these, so they never end a sentence. */
  leading: ReadonlySet<string>;
  /** The sentence goes on after these if a number follows. */
  numbering: ReadonlySet<string>;
  /** These stand inside a sentence or at its end, and the next word decides. */
  trailing: ReadonlySet<string>;
}

function withCommonOnes(leading: string, numbering: string, trailing: string): Abbreviations {
  return {
    leading: wordSet(`mr mrs prof mme mlle e.g i.e cf vs viz p.s n.b ${leading}`),
    numbering: wordSet(`no nr p pp fig vol art cap op ca tel tab ${numbering}`),
    trailing: wordSet(`dr st al ${trailing}`),
  };
}

/** These come last in a name, a date or a time, so a capital after them starts a new sentence. */
export const CLOSING_ABBREVIATIONS = wordSet(`
  jr sr esq ph.d m.d co inc ltd corp bros d.c u.s.a u.s.s.r a.m p.m a.d b.c b.c.e c.e j.-c chr`);

export const COMMON_ABBREVIATIONS = withCommonOnes('', '', '');

export const ABBREVIATIONS: Partial<Record<string, Abbreviations>> = {
  en: withCommonOnes(
    'mx messrs mmes capt cpt sgt lt lieut cmdr cdr cpl pvt adm supt insp msgr revd rt mons',
    `nos figs vols ch chap chaps sec sect secs para par eq eqs pt bk ed ver rev ref ex ext apt ste
     rm est approx pg pl ll fl lb lbs rs jan feb mar apr jun jul aug sep sept oct nov dec mon tue
     tues wed thu thur thurs fri sat sun matt ps cor rom isa deut exod stat app reg supp cl ft hr hrs`,
    `ms dept univ assn govt mt ft fr gen col maj brig gov sen rep pres hon rev det
     atty asst assoc wm geo chas thos jas eds trans approx esp incl cir ct fed misc natl intl
     tsp tbsp`,
  ),
  es: withCommonOnes(
    'sr sra srta sres sras dra dña lic ing arq profa gral sto sta avda av excmo ilmo ej',
    'pág págs núm aprox ed',
    'ud uds vd vds ee uu cía dpto',
  ),
  fr: withCommonOnes(
    'mmes mlles mgr pr ste ex av apr',
    'chap éd env janv févr avr juil sept oct nov déc',
    'mm cie bd boul c.-à-d',
  ),
  de: withCommonOnes(
    'hr hrn fr frl bzw vgl ggf evtl inkl exkl sog bspw zzgl geb gest hl dipl ing ca',
    'abb abs bd kap anm aufl jan feb aug sept okt nov dez',
    'usw str jh jhd mio mrd hrsg med std min tsd allg bzgl',
  ),
  it: withCommonOnes(
    'sig sigg dott avv ing arch geom rag on mons egr gent cfr es',
    'pag pagg sec',
    'spa',
  ),
  pt: withCommonOnes(
    'sr sra srta srs dra profa eng exmo exma sto sta av ex',
    'pág págs núm séc aprox',
    'ltda cia',
  ),
  nl: withCommonOnes(
    'dhr mevr mw mej drs ir ing ds bijv bv o.a d.w.z m.a.w t.o.v i.p.v zgn resp',
    'blz hfst ong',
    'jl incl excl',
  ),
  pl: withCommonOnes(
    'np tzw tzn tj m.in ul pl św ks inż mgr hab gen płk kpt por im',
    'ok godz str rozdz ur zm',
    'tys mln',
  ),
  ru: withCommonOnes(
    'ул им проф акад тов св напр т.е т.к т.н пер просп кн гр',
    'стр рис гл табл см ок кв',
    'гг вв тыс млн млрд см ср',
  ),
  hi: withCommonOnes('डॉ डा प्रो पं श्री स्व कु', 'रु पृ सं', 'ई पू ए बी सी डी एम एस आर के पी जे'),
  el: withCommonOnes('κ κα δρ π.χ δηλ βλ αγ', 'σελ αρ', ''),
  ar: withCommonOnes('د أ', 'ص', ''),
};
