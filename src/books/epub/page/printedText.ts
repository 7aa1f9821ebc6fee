import { cleanText } from '../../cleanText';

/** Stands for a line break that is meant, among the newlines that only wrap the markup. */
export const LINE_BREAK = '\u2028';

/** A line this long that stops in mid-sentence was ended by the margin, not by the poet. */
const SHORTEST_WRAPPED_LINE_CHARS = 55;

function isUnspacedScript(code: number): boolean {
  return (
    (code >= 0x3000 && code <= 0x9fff) ||
    (code >= 0xfe30 && code <= 0xfe6f) ||
    (code >= 0xff00 && code <= 0xff9f)
  );
}

/** Newlines in markup are spaces, except inside Chinese and Japanese, which have none. */
function unwrap(markupText: string): string {
  const rows = markupText.split('\n');
  let text = rows[0].trim();
  for (let index = 1; index < rows.length; index++) {
    const row = rows[index].trim();
    if (row === '') continue;
    const isUnspaced =
      isUnspacedScript(row.charCodeAt(0)) || isUnspacedScript(text.charCodeAt(text.length - 1));
    text += isUnspaced ? row : ` ${row}`;
  }
  return cleanText(text);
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
