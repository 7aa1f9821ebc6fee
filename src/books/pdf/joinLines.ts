import { lastOf } from './lists';
import { brokenWord, firstWord, type Vocabulary } from './vocabulary';
import { isInCapitals, isUnspaced, startsInLowerCase } from './wording';

// As in "mother-in-law" and "out-of-the-way".
const LINKING_WORD = /^(?:a|and|by|de|for|in|of|on|the|to)$/i;
const HYPHENATED_PREFIX =
  /^(?:self|well|half|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)$/i;
// As in "pre- and post-war".
const AFTER_HANGING_HYPHEN = /^(?:and|und|oder|bzw|sowie)$/;
// A dash or slash set close to its word, or a web address cut after a dot.
const RUNS_STRAIGHT_ON = /\S[-‐–—/]$|(?:\/\/|www)\.?$/;

/** Joins a paragraph's lines into its text, mending the words that the line ends broke. */
export function joinLines(lines: string[], vocabulary: Vocabulary): string {
  return lines
    .map((line, index) =>
      index + 1 < lines.length ? leadInto(line, lines[index + 1], vocabulary) : line,
    )
    .join('');
}

function leadInto(line: string, next: string, vocabulary: Vocabulary): string {
  const head = brokenWord(line);
  const tail = head === '' ? '' : firstWord(next);
  if (tail !== '') return line.slice(0, -1) + jointBetween(head, tail, vocabulary);
  if (vocabulary.breaksUnmarked(line, next)) return line;

  const isUnspacedText = isUnspaced(line.slice(-1)) && isUnspaced(next.charAt(0));
  return isUnspacedText || RUNS_STRAIGHT_ON.test(line.slice(-5)) ? line : `${line} `;
}

function jointBetween(head: string, tail: string, vocabulary: Vocabulary): '' | '-' | '- ' {
  const before = lastOf(head.split('-'));
  const [after] = tail.split('-');
  const asOneWord = vocabulary.count(before + after);
  if (vocabulary.count(`${before}-${after}`) > asOneWord) return '-';

  const isInChain =
    (before !== head && LINKING_WORD.test(before)) || (after !== tail && LINKING_WORD.test(after));
  if (asOneWord > 0) return '';
  if (AFTER_HANGING_HYPHEN.test(tail)) return '- ';
  if (isInChain || !vocabulary.breaksWords || HYPHENATED_PREFIX.test(before)) return '-';

  const changesCase = isInCapitals(before) ? !isInCapitals(after) : !startsInLowerCase(after);
  const isWord = (part: string): boolean => part.length > 3 && vocabulary.count(part) > 0;
  return changesCase || (isWord(before) && isWord(after)) ? '-' : '';
}
