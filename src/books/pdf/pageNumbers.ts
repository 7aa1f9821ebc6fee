const ROMAN = /^(?=.)c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})$/;
const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
const SEPARATORS = /[\s|·•.,()[\]–—-]+/;
const LABELLED_NUMBER =
  /^(?:(?:page|p|seite|página|pagina|strona|sida|стр|第) ?)?\d{1,4}(?: ?(?:of|von|de|sur|di|van|из|\/) ?\d{1,4})?(?: ?[页頁])?$/;
// The end of "3/17", as browsers number pages.
const PAGE_COUNT = /( \d{1,4})\/\d{1,4}$/;
// Arabic, Persian and full-width digits. Each zero's code is a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** "12", "– xii –" or "Page 12 of 90". */
export function isPageNumber(text: string): boolean {
  const bare = wordsOf(text).join(' ');
  return LABELLED_NUMBER.test(bare) || ROMAN.test(bare);
}

/** The numbers that a line starts or ends with, where a header would have the page's. */
export function numbersAtEnds(text: string): number[] {
  const words = wordsOf(text.replace(PAGE_COUNT, '$1'));
  const ends = words.filter((_, index) => index === 0 || index === words.length - 1);
  return ends.flatMap((word) => {
    if (/^\d{1,6}$/.test(word)) return [Number(word)];
    return ROMAN.test(word) ? [romanValue(word)] : [];
  });
}

function wordsOf(text: string): string[] {
  return text
    .toLowerCase()
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

function romanValue(numeral: string): number {
  const values = [...numeral].map((letter) => ROMAN_VALUES[letter]);
  return values.reduce(
    (sum, value, index) => sum + (value < values[index + 1] ? -value : value),
    0,
  );
}
