import type { Line } from './line';
import type { ChapterStart } from './outline';
import type { Sheet } from './sheet';
import { lettersOf } from './wording';

// As long as "Chapter the Twenty-Seventh", which may stand above the title that a bookmark names.
const MOST_LABEL_CHARACTERS = 28;

/**
 * The index of the line that opens a chapter, among its page's lines in reading order. It is their
 * count when the bookmark points below them all, as one does whose heading moved to the next page.
 */
export function findOpeningLine(start: ChapterStart, lines: Line[], sheet: Sheet): number {
  const top = sheet.turned ? null : start.y;
  const left = sheet.turned || sheet.mirrored ? null : start.x;
  const title = lettersOf(start.title);

  const isPast = (line: Line, slack: number): boolean =>
    line.baseline + slack >= (top ?? -Infinity) && line.right > (left ?? -Infinity);
  const pointedAt = lines.findIndex((line) => isPast(line, 1));
  const named = lines.findIndex(
    (line) => title !== '' && isPast(line, 3 * line.size) && lettersOf(line.text) === title,
  );

  const index = named >= 0 ? named : pointedAt;
  if (index < 0) return lines.length;
  const followsOnlyLabels = index <= 2 && lines.slice(0, index).every(isLabel);
  return followsOnlyLabels ? 0 : index;
}

function isLabel(line: Line): boolean {
  const endsProse = /[a-z][.!?]["'’”]?$/.test(line.text);
  return line.text.length <= MOST_LABEL_CHARACTERS && !endsProse;
}
