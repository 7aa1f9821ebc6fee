// A lexicon is sorted lines of "key<tab>value<newline>". Each character is stored as its place
// in the sorted alphabet, which starts with the tab and the newline.
const TAB = 0;
const NEWLINE = 1;

export const MOST_ONE_BYTE_SYMBOLS = 256;

interface Lexicon {
  find(key: string): string | undefined;
  /** Every entry whose key stands in `text` at `start`, shortest first. */
  findAt(text: string, start: number): { key: string; value: string }[];
}

/** Searches the bytes where they lie, so opening costs nothing however many words there are. */
export function openLexicon(alphabet: string, bytes: Uint8Array): Lexicon {
  const symbols =
    alphabet.length > MOST_ONE_BYTE_SYMBOLS
      ? new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2)
      : bytes;

  // Chinese has thousands of characters, too many to search more than once each.
  const places = new Map<string, number>();

  function placeOf(character: string): number {
    const place = places.get(character) ?? alphabet.indexOf(character, NEWLINE + 1);
    places.set(character, place);
    return place;
  }

  /** Zero when the line starts with the key; otherwise negative when the line sorts first. */
  function compare(line: number, key: number[]): number {
    for (let index = 0; index < key.length; index++) {
      const difference = symbols[line + index] - key[index];
      if (difference !== 0) return difference;
    }
    return 0;
  }

  function firstLineStartingWith(key: number[]): number | undefined {
    let low = 0;
    let high = symbols.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      let line = middle;
      while (line > low && symbols[line - 1] !== NEWLINE) line--;
      if (compare(line, key) < 0) low = symbols.indexOf(NEWLINE, middle) + 1;
      else high = line;
    }
    return low < symbols.length && compare(low, key) === 0 ? low : undefined;
  }

  function valueAfter(keyEnd: number): string | undefined {
    if (symbols[keyEnd] !== TAB) return undefined;
    let value = '';
    for (let index = keyEnd + 1; symbols[index] !== NEWLINE; index++) {
      value += alphabet[symbols[index]];
    }
    return value;
  }

  return {
    find(text) {
      const key = text.split('').map(placeOf);
      const line = firstLineStartingWith(key);
      return line === undefined ? undefined : valueAfter(line + key.length);
    },

    findAt(text, start) {
      const entries = [];
      const key: number[] = [];
      for (let index = start; index < text.length; index++) {
        key.push(placeOf(text[index]));
        const line = firstLineStartingWith(key);
        if (line === undefined) break;
        const value = valueAfter(line + key.length);
        if (value !== undefined) entries.push({ key: text.slice(start, index + 1), value });
      }
      return entries;
    },
  };
}
