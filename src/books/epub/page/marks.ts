const LONGEST_MARK_CHARS = 24;

const NUMBER_OR_SIGN =
  /^[[({|]?\s*(?:(?:\S{1,8}[.:]?\s)?\S{0,6}\d\S{0,8}|(?:(?:p|pg|page)\.?\s)?[ivxlc]+\.?|[a-z]|back|[*†‡§¶↩↑^|\uFE0E\uFE0F⁰¹²³⁴-⁹]+)\s*[\])}|]?$/i;
const UNMISTAKABLE_NOTE_MARK =
  /^(?:\[\s*(?:(?:\S{1,5} )?\d{1,4}|[a-z]{1,2}|[ivxlc]+|\*+)\s*\]|\{\d{1,4}\}|[*†‡⁰¹²³⁴-⁹①-⑳↩↑\uFE0E]+\)?|\*\d{1,3}|[（(〔]?[注註※]\d{0,3}[）)〕]?)$/i;
const BARE_NOTE_MARK = /^\(?(?:\d{1,4}(?:\s?[,–-]\s?\d{1,4})*|[a-z]|[ivx]+)\)?$/;
const NOTE_NUMBERS = /^\(?\d{1,3}(?:\s?[,–-]\s?\d{1,3})*\)?$/;
// An exponent follows a digit, a bracket, a variable or a unit: 10², (a+b)², x², km².
const TAKES_EXPONENT = /(?:\d|[\d+−-]\s?\w?\)|(?:^|[^\p{L}])(?:\p{L}|[kcdm]m|ft|mi|mc))$/u;
const YEAR_AT_END = /\b[12]\d{3}\)?$/;
const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** What is known of an inline element, besides its text. */
interface MarkClues {
  /** Its markup calls it a page number or a note mark. */
  isNamedMark: boolean;
  /** It is, holds or sits in a link to a place in the book. */
  isLinked: boolean;
  isRaised: boolean;
  /** The last few characters before it. */
  before: string;
}

/** Whether it is a page number or a note mark. Loose markup can wrap prose, so the text must agree. */
export function isMark(
  text: string,
  { isNamedMark, isLinked, isRaised, before }: MarkClues,
): boolean {
  if (text.length > LONGEST_MARK_CHARS) return false;
  if (UNMISTAKABLE_NOTE_MARK.test(text)) return true;
  if (isNamedMark) return NUMBER_OR_SIGN.test(text);
  if (isLinked) {
    // In "see chapter 3" the number is a word; a note mark clings to the word before it.
    const clings = /[^\s([§–-]$/.test(before);
    return (isRaised || clings) && BARE_NOTE_MARK.test(text);
  }
  const base = before.trimEnd();
  return NOTE_NUMBERS.test(text) && (YEAR_AT_END.test(base) || !TAKES_EXPONENT.test(base));
}

/** Keeps an exponent apart from its base, which would otherwise make 102 of 10². */
export function raiseDigits(text: string): string {
  if (!/^[-−]?\d+$/.test(text)) return text;
  return text.replace(/./g, (character) => RAISED_DIGITS[Number(character)] ?? '⁻');
}

/** The letter that a picture stands for, from an `alt` such as `W`, `“W` or `Drop cap W`. */
export function letterOfPicture(alt: string): string {
  return (
    /^(?:(?:[Dd]rop ?[Cc]ap|[Ii]nitial|[Ii]lluminated|[Dd]ecorative|[Cc]apital|[Ll]etter):? )*(["“‘'«„]?\p{Lu})$/u.exec(
      alt.trim(),
    )?.[1] ?? ''
  );
}
