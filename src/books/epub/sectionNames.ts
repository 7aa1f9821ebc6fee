const LONGEST_TITLE_CHARS = 100;
const LONGEST_NAME_CHARS = 45;

/** Tells whether a text is one of the names and no more: The Copyright Thief is a story. */
function oneOf(...names: string[]): (text: string) => boolean {
  const pattern = new RegExp(`^[[(]?(?:${names.join('|')})[\\s.:\\])]*$`);
  return (text) => text.length <= LONGEST_NAME_CHARS && pattern.test(text.toLowerCase());
}

export const isContentsName = oneOf(
  '(?:(?:the |brief |detailed )?(?:table of )?contents)(?: of (?:the \\S+ )?vol\\S*(?: \\S+)?)?|toc|(?:general )?index',
  '(?:list of (?:the )?)?(?:illustrations|plates)|list of (?:figures|tables|maps)',
  'table(?: des (?:matières|chapitres|illustrations))|sommaire|inhalts?(?:verzeichnis|übersicht)?',
  '[íi]ndice(?: general)?|(?:tabla de )?contenidos?|sum[aá]rio|sommario|inhoud(?:sopgave)?',
  'innehåll|inn?d?hold|sisällys|sisältö|spis treści|obsah|tartalom|cuprins|περιεχόμενα',
  'содержание|оглавление|зміст|目\\s?[次录錄]|목차|차례|(?:ال)?(?:فهرس|محتويات)',
);

export const isNotesName = oneOf(
  '(?:foot|end)?-?notes?|notes de bas de page|anmerkungen|fu(?:ß|ss)noten|notas?|(?:voet)?noten',
  'noter|przypisy|poznámky|jegyzetek|viitteet|viiteselitykset|примечания|сноски|примітки|[脚腳]?[注註][释釋]?',
);

export const isBoilerplateName = oneOf(
  '(?:un)?copyright(?: page| notice| information)?|colophon|imprint|impressum|colofon|奥付',
  'mentions légales|(?:página de )?créditos|版[权權](?:信息|页|頁)',
);

export const isTranscriberName = oneOf(
  "transcriber['’]?s?['’]? notes?|notes? (?:sur la transcription|de transcription|du transcripteur)",
  'anmerkungen zur transkription|nota del tra[ns]+cri[pt]tore?',
);

export const isCoverName = oneOf(
  '(?:front )?cover(?: page| image)?|couverture|cubierta|copertina|umschlag|capa|обложка|表紙|封面|start',
);

const PART = 'book|part|volume|act|livre|partie|acte|buch|teil|libro|livro|parte|deel|часть|книга';
const CHAPTER =
  'chapter|chap\\.|canto|stave|letter|chapitre|chant|kapitel|cap[ií]tulo|capitolo|hoofdstuk|' +
  'luku|rozdział|kapitola|fejezet|глава|розділ|الفصل';
const DIVISION = `(?:${PART}|${CHAPTER})`;
const NUMERAL = '(?:\\d{1,3}|(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3}))';
const NUMBER_WORD =
  '(?:the )?(?:one|two|three|four|five|six|seven|eigh|nin|ten|eleven|twel|twent|thir|fort|fif|first|second|last|premi|prim|\\S+ième)\\S*';
const ORDINAL_FIRST = '\\S+(?:ière|ième|tes|ter|ste|de|nen|mäs|as|äs|es)';
const NUMBERED_DIVISION =
  `(?:${DIVISION} (?:${NUMERAL}|${NUMBER_WORD})|(?:${NUMERAL}\\.?|${ORDINAL_FIRST}) ${DIVISION}|` +
  '第[\\d０-９一二三四五六七八九十百千零〇○]+[章回卷巻部篇話话幕]|제 ?\\d+ ?장)';

const CHAPTER_NUMBER = new RegExp(`^(?:${NUMBERED_DIVISION}|${NUMERAL})[.:]?$`);
const PART_WORD = new RegExp(`${PART}|[卷巻部篇幕]`, 'i');
const CHAPTER_OPENING = new RegExp(`^${NUMBERED_DIVISION}(?:$|[\\s.:：—–-])`);

/** `Chapter 4`, `Zweites Kapitel` or `IV.`, and nothing else. */
export function isChapterNumber(text: string): boolean {
  return text.length <= LONGEST_NAME_CHARS && CHAPTER_NUMBER.test(text.toLowerCase());
}

/** Of a chapter number: whether it counts something larger, as `Book II` does. */
export function isPartNumber(text: string): boolean {
  return PART_WORD.test(text);
}

/** `Chapter 4`, with or without its name after it. */
export function isChapterLine(text: string): boolean {
  if (text.length > LONGEST_TITLE_CHARS || !CHAPTER_OPENING.test(text.toLowerCase())) return false;
  return isChapterNumber(text) || looksLikeHeading(text.split('\n').join(' '));
}

/** One short line that does not end as a sentence does, unless it is all in capitals. */
export function looksLikeHeading(text: string): boolean {
  if (text.length > LONGEST_TITLE_CHARS || text.includes('\n')) return false;
  if (/^[“"«—–-]|[,;:，；：。！？」]$/.test(text)) return false;
  const isInCapitals = text === text.toUpperCase() && text !== text.toLowerCase();
  return isInCapitals || !/[.!…][”’"'»)]?$/.test(text);
}
