import { isLarge, type BodyType } from './bodyType';
import type { Line } from './line';
import { groupNeighbours } from './lists';
import type { Sheet } from './sheet';

const ROWS_AT_AN_EDGE = 4;
const APART_LEADINGS = 1.35;
const FINE_PRINT_RATIO = 0.6;
const SMALL_NUMBER_RATIO = 0.8;
const NARROWEST_MARGIN_POINTS = 20;

export type Edge = 'top' | 'bottom';

/** Everything at one height near the top or bottom of a page: perhaps a header or a footer. */
export interface EdgeRow {
  lines: Line[];
  text: string;
  pageIndex: number;
  edge: Edge;
  fromEdge: number;
  /** It is fine print, or a gap divides it (alone or with the next row) from the page's middle. */
  apart: boolean;
  /** It is set like a title. Browsers print large headers too, but at the paper's very edge. */
  large: boolean;
  /** The text of the next row towards the middle. */
  inwardText: string;
}

/** The outermost rows of a page, from the edge inwards. */
export function rowsAtEdge(sheet: Sheet, edge: Edge, body: BodyType): EdgeRow[] {
  const distance = (line: Line): number =>
    edge === 'top' ? line.baseline : sheet.height - line.baseline;
  const rows = groupNeighbours(
    [...sheet.lines].sort((one, other) => distance(one) - distance(other)),
    (_, line, [first]) => distance(line) - distance(first) < body.size / 2,
  );
  const hasGapAfter = (index: number): boolean =>
    index + 1 < rows.length &&
    distance(rows[index + 1][0]) - distance(rows[index][0]) >
      APART_LEADINGS * body.leading * body.size;

  return rows
    .slice(0, ROWS_AT_AN_EDGE)
    .map((lines, index) => ({
      lines,
      text: textOf(lines),
      pageIndex: lines[0].pageIndex,
      edge,
      fromEdge: distance(lines[0]),
      apart:
        hasGapAfter(index) ||
        hasGapAfter(index + 1) ||
        rows.length === 1 ||
        isSmallNumber(lines, rows[index + 1] ?? []) ||
        lines.every((line) => line.size < FINE_PRINT_RATIO * body.size),
      large:
        distance(lines[0]) > NARROWEST_MARGIN_POINTS && lines.every((line) => isLarge(line, body)),
      inwardText: textOf(rows[index + 1] ?? []),
    }))
    .filter((row) => row.fromEdge < sheet.height / 3);
}

/** Printers marked each gathering of leaves with a small number, close under the text. */
function isSmallNumber([line]: Line[], [inward]: Line[]): boolean {
  return (
    inward !== undefined && line.size < SMALL_NUMBER_RATIO * inward.size && /^\d+$/.test(line.text)
  );
}

function textOf(row: Line[]): string {
  return [...row]
    .sort((one, other) => one.left - other.left)
    .map((line) => line.text)
    .join(' ');
}
