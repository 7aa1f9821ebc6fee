// TeX's bitmap fonts do not name their characters, so these arrive as their places in the font.
const TEX_CHARACTERS: Record<string, string> = {
  '\x10': '“',
  '\x11': '”',
  '\x12': '„',
  '\x15': '–',
  '\x16': '—',
  '\x1b': 'ff',
  '\x1c': 'fi',
  '\x1d': 'fl',
  '\x1e': 'ffi',
  '\x1f': 'ffl',
};
const TEX_CODE = /[\x10-\x12\x15\x16\x1b-\x1f]/g;
// Its fonts for formulas keep other signs in the same places, and spell no words.
const WORD_OR_NUMBER = /[a-z]{2}|\d/i;
// Word 2007 gives its apostrophe the code of a rare quotation mark.
const MISCODED_APOSTROPHE = /‟(?<=[A-Za-z]‟)/g;
const LETTER_SPACED_WORD = /^(?:[a-zà-ž] ){2,}[a-zà-ž](?: ?[.,:;])? ?$/i;

/** Puts right what looks well on the page, but comes out of the file as other characters. */
export function withoutMisprints(runText: string): string {
  if (LETTER_SPACED_WORD.test(runText) && /[aeiou]/i.test(runText)) {
    return runText.replace(/ (?!$)/g, '');
  }
  const isText = WORD_OR_NUMBER.test(runText);
  return runText
    .replace(TEX_CODE, (code) => (isText ? TEX_CHARACTERS[code] : ''))
    .replace(MISCODED_APOSTROPHE, '’');
}
