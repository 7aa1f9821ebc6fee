import type { Line } from './line';
import { DROP_CAP_SIZE_RATIO } from './sheet';
import { firstWord, type Vocabulary } from './vocabulary';

const INITIAL = /^["'“‘«„]?\p{Lu}$/u;
const WORD_OF_ONE_LETTER = /[AIOÀEYВИКОСУЯ]$/;
const MOST_DROP_CAPS = 12;

/** Puts each large initial back on its word, and the lines beside it back at the margin. */
export function attachDropCaps(lines: Line[], vocabulary: Vocabulary): Line[] {
  const initials = lines.filter(({ text }) => text.length <= 2 && INITIAL.test(text));
  if (initials.length > MOST_DROP_CAPS) return lines;
  return initials.reduce((result, initial) => attach(initial, result, vocabulary), lines);
}

function attach(initial: Line, lines: Line[], vocabulary: Vocabulary): Line[] {
  const beside = lines.filter((line) => isBeside(initial, line));
  const [first] = beside.sort((one, other) => one.baseline - other.baseline);
  if (!first || firstWord(first.text) === '') return lines;

  const rest = firstWord(first.text);
  // The vocabulary has already counted `rest` once, in this very line.
  const standsAlone =
    WORD_OF_ONE_LETTER.test(initial.text) &&
    vocabulary.count(rest) - 1 > vocabulary.count(initial.text.slice(-1) + rest);
  const text = initial.text + (standsAlone ? ' ' : '') + first.text;

  return lines
    .filter((line) => line !== initial)
    .map((line) => {
      if (!isBeside(initial, line)) return line;
      return { ...line, left: initial.left, text: line === first ? text : line.text };
    });
}

function isBeside(initial: Line, line: Line): boolean {
  return (
    initial.size > DROP_CAP_SIZE_RATIO * line.size &&
    Math.abs(line.left - initial.right) < 1.5 * line.size &&
    line.baseline > initial.baseline - 0.8 * initial.size &&
    line.baseline < initial.baseline + line.size / 2
  );
}
