import { cleanText } from '../../cleanText';

/** Stands for a line break that is meant, among the newlines that only wrap the markup. */
export const LINE_BREAK = '\u2028';

/** Stands where the margin of a fixed page ended a line, perhaps inside a word. */
export const LINE_WRAP = '\u2029';
const HYPHEN_AT_WRAP = /(\S)-\s*\u2029\s*(\S?)/g;

/** A line this long that stops in mid-sentence was ended by the margin, not by the poet. */
const SHORTEST_WRAPPED_LINE_CHARS = 55;

function isUnspacedScript(code: number): boolean {
  return (
    (code >= 0x3000 && code <= 0x9fff) ||
    (code >= 0xfe30 && code <= 0xfe6f) ||
    (code >= 0xff00 && code <= 0xff9f)
  );
}

function withoutWraps(markupText: string): string {
  if (!markupText.includes(LINE_WRAP)) return markupText;
  return markupText
    .replace(HYPHEN_AT_WRAP, (_, last, next) =>
      startsInLowerCase(next) ? last + next : `${last}-${next}`,
    )
    .split(LINE_WRAP)
    .join('\n');
}

/** Newlines in markup are spaces, except inside Chinese and Japanese, which have none. */
function unwrap(markupText: string): string {
  const rows = withoutWraps(markupText)
    .split('\n')
    .map((row) => row.trim())
    .filter((row) => row !== '');
  const spaced = rows.map((row, index) =>
    areUnspaced(row, rows[index + 1] ?? '') ? row : `${row} `,
  );
  return cleanText(spaced.join(''));
}

function areUnspaced(row: string, next: string): boolean {
  return isUnspacedScript(row.charCodeAt(row.length - 1)) || isUnspacedScript(next.charCodeAt(0));
}

export function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text.charAt(0));
}

/** The stanzas of an element's text, each as its lines. Prose is one stanza of one line. */
export function stanzasOf(markupText: string): string[][] {
  const stanzas: string[][] = [];
  let lines: string[] = [];
  for (const part of markupText.split(LINE_BREAK)) {
    const line = unwrap(part);
    if (line === '') {
      lines = [];
    } else if (lines.length > 0 && isWrapped(lines[lines.length - 1], line)) {
      lines[lines.length - 1] += ` ${line}`;
    } else {
      if (lines.length === 0) stanzas.push(lines);
      lines.push(line);
    }
  }
  return stanzas;
}

function isWrapped(line: string, nextLine: string): boolean {
  return line.length >= SHORTEST_WRAPPED_LINE_CHARS && startsInLowerCase(nextLine);
}
