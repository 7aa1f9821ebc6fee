import type { BodyType } from './bodyType';
import { lastOf } from './lists';
import { BULLET, followsGap, LIST_NUMBER } from './paragraphs';
import type { Line } from './line';
import { brokenWord } from './vocabulary';
import { endsSentence } from './wording';

// A long line of verse reaches the margin, so it has been joined to the next as prose would be.
const MOST_JOINED_LINES = 3;
const LEAST_LINE_BREAKS = 2;
const PAUSE_AT_END = /[,;][’”'"]?$/;

/** Whether two paragraphs are set as the lines of one stanza are: short, alike and close. */
export function mayShareStanza(above: Line[], below: Line[], body: BodyType): boolean {
  const [last, first] = [lastOf(above), below[0]];
  return (
    mayBeVerse(above) &&
    mayBeVerse(below) &&
    last.font === first.font &&
    !followsGap(last, first, body)
  );
}

function mayBeVerse(lines: Line[]): boolean {
  return (
    lines.length <= MOST_JOINED_LINES &&
    !BULLET.test(lines[0].text) &&
    !LIST_NUMBER.test(lines[0].text) &&
    lines.every((line) => !line.hasCells && brokenWord(line.text) === '')
  );
}

/** Short lines of dialogue end their sentences, and those of a list or a title have no commas. */
export function isStanza(paragraphs: Line[][]): boolean {
  const endings = paragraphs.slice(0, -1).map((lines) => lastOf(lines).text);
  const unfinished = endings.filter((text) => !endsSentence(text));
  return (
    unfinished.length >= Math.max(LEAST_LINE_BREAKS, endings.length / 2) &&
    unfinished.some((text) => PAUSE_AT_END.test(text))
  );
}
