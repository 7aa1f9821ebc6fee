// Only these are mapped: a blanket NFKC would also turn 10² into 102.
const LIGATURES: Record<string, string> = {
  ﬀ: 'ff',
  ﬁ: 'fi',
  ﬂ: 'fl',
  ﬃ: 'ffi',
  ﬄ: 'ffl',
  ﬅ: 'st',
  ﬆ: 'st',
  Ĳ: 'IJ',
  ĳ: 'ij',
};

// Ligatures, then control codes, soft hyphens, and marks of width and direction. The joiners
// U+200C and U+200D stay, because Persian and the Indic scripts spell with them.
const LIGATURE_OR_INVISIBLE =
  /[\uFB00-\uFB06Ĳĳ\0-\x08\x0E-\x1F\x7F-\x9F\xAD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Turns ligatures into plain letters and drops what cannot be seen. White space is left alone. */
function cleanCharacters(text: string): string {
  return text.replace(LIGATURE_OR_INVISIBLE, (character) => LIGATURES[character] ?? '');
}

/** Printed text as it is stored: clean characters, single spaces and no space at either end. */
export function cleanText(text: string): string {
  return cleanCharacters(text)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
}
