// Letters that Unicode does not take apart, and marks that keyboards type another way.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '…': '...',
};

// Those, then accents, Hebrew points and Arabic vowel marks.
const FOLDED = /[ßæœøłđıς‘’“”…\u0300-\u036f\u0591-\u05bd\u05bf-\u05c2\u0640\u064b-\u065f\u0670]/g;

/** The text without case or accents, as search compares it. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED, (character) => PLAIN_FORMS[character] ?? '');
}

const foldedLengths = new Map<string, number>();

function foldedLength(character: string): number {
  const length = foldedLengths.get(character) ?? foldText(character).length;
  foldedLengths.set(character, length);
  return length;
}

/** Takes an offset in the folded text back to the printed one. Accents stay with their letter. */
export function unfoldOffset(printed: string, foldedOffset: number): number {
  let reached = 0;
  for (let offset = 0; offset < printed.length; offset++) {
    reached += foldedLength(printed[offset]);
    if (reached > foldedOffset) return offset;
  }
  return printed.length;
}
