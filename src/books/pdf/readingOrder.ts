import { dropBetween, shareColumn, spanOf, type Line, type Span } from './line';
import { groupNeighbours, lastOf } from './lists';
import { endsSentence, startsInLowerCase } from './wording';

const STACK_GAP_EMS = 2.6;
// Stacks are compared in pairs. A page with more than this is a table, a map or a chart.
const MOST_STACKS = 200;
const LEAST_HOPS = 3;
const LEAST_PROSE_CHARACTERS = 20;

/** Lines drawn one under another. */
interface Stack extends Span {
  lines: Line[];
  top: number;
  bottom: number;
}

/**
 * Most files draw their text in the order it is read, which no geometry could better for tables
 * and boxes. So that order stands, but for text drawn after what it is plainly above or left of.
 */
export function inReadingOrder(lines: Line[]): Line[] {
  const stacks = (interleavedColumns(lines) ?? groupNeighbours(lines, isStackedUnder)).map(toStack);
  if (stacks.length > MOST_STACKS) return lines;

  const seen = new Set<Stack>();
  const ordered: Stack[] = [];
  function place(stack: Stack): void {
    if (seen.has(stack)) return;
    seen.add(stack);
    stacks.filter((other) => comesBefore(other, stack)).forEach(place);
    ordered.push(stack);
  }
  stacks.forEach(place);
  return ordered.flatMap((stack) => stack.lines);
}

/**
 * Some files hop from column to column as they go down the page. Null unless sentences show it, by
 * carrying on right under a line that was drawn earlier.
 */
function interleavedColumns(lines: Line[]): Line[][] | null {
  const columns: Line[][] = [];
  let hops = 0;
  for (const [index, line] of lines.entries()) {
    if (columns.length > MOST_STACKS) return null;
    const column = columns.findLast((earlier) => isStackedUnder(lastOf(earlier), line));
    if (!column) {
      columns.push([line]);
      continue;
    }
    if (lastOf(column) !== lines[index - 1] && carriesOn(lastOf(column), line)) hops += 1;
    column.push(line);
  }
  return hops >= LEAST_HOPS ? columns : null;
}

function carriesOn(above: Line, line: Line): boolean {
  const isProse = Math.min(above.text.length, line.text.length) >= LEAST_PROSE_CHARACTERS;
  const isFlush = Math.abs(above.left - line.left) < 1;
  return isProse && isFlush && startsInLowerCase(line.text) && !endsSentence(above.text);
}

export function isStackedUnder(above: Line, line: Line): boolean {
  const drop = dropBetween(above, line);
  return drop !== null && drop < STACK_GAP_EMS * Math.min(above.size, line.size);
}

function toStack(lines: Line[]): Stack {
  const top = lines[0].baseline - lines[0].size / 2;
  return { ...spanOf(lines), lines, top, bottom: lastOf(lines).baseline };
}

function comesBefore(one: Stack, other: Stack): boolean {
  if (shareColumn(one, other)) return one.bottom < other.top;
  const sideBySide = one.top < other.bottom && other.top < one.bottom;
  return sideBySide && one.left < other.left;
}
