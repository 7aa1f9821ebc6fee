import type { Line } from './line';
import { groupNeighbours, lastOf } from './lists';
import { lettersOf } from './wording';

const LEADER_TO_NUMBER = /(?:[.·․_] ?){4}\s*(?:\d{1,4}|[ivxlc]{1,7})$|…{2} ?\d{1,4}$/i;
const CLOSING_NUMBER = /(?:^|[\s.])(?:\d{1,4}|[ivx]{1,6})$/;
const CONTENTS_TITLE =
  /^(?:(?:tableof|brief)?contents?|listof(?:figures|tables|illustrations)|inhalt(?:sverzeichnis)?|tabledesmatières|sommaire|[ií]ndice|contenidos?|sumário|sommario|inhoud(?:sopgave)?|innehåll|spistreści|obsah|содержание|оглавление|目录|目錄|目次)$/;
const LEAST_ENTRIES = 3;
// A part's title or a long entry may stand between two lines that end in a page number.
const MOST_LINES_BETWEEN_ENTRIES = 3;

/**
 * The lines of a page that list chapters with their page numbers. Without dotted leaders such a
 * list looks like any table, so it then needs its title, or to carry on from the page before.
 */
export function findPrintedContents(lines: Line[], carriesOn: boolean): Line[] {
  const indexesOf = (ending: RegExp): number[] =>
    lines.flatMap((line, index) => (ending.test(line.text.slice(-20)) ? [index] : []));
  const numbered = indexesOf(CLOSING_NUMBER);
  const dotted = indexesOf(LEADER_TO_NUMBER);
  if (Math.max(numbered.length, dotted.length) < (carriesOn ? 1 : LEAST_ENTRIES)) return [];

  const title = lines.findIndex(
    ({ text }) => text.length < 40 && CONTENTS_TITLE.test(lettersOf(text)),
  );
  const runsOn = carriesOn && numbered.length >= lines.length / 2;
  const members = [...new Set([title, ...numbered, ...dotted])]
    .filter((index) => index >= 0)
    .sort((one, other) => one - other);
  const anchors = new Set([title, ...dotted]);

  return groupNeighbours(members, (one, next) => next - one <= MOST_LINES_BETWEEN_ENTRIES + 1)
    .filter((list) => carriesOn || list.length >= LEAST_ENTRIES)
    .filter((list) => runsOn || list.some((index) => anchors.has(index)))
    .flatMap((list) => lines.slice(list[0], lastOf(list) + 1));
}
