import type { TextRun } from '../../types/pdf';
import { groupNeighbours, lastOf, Tally } from './lists';

const LEAST_GUTTER_EMS = 0.9;
// Anything narrower is a table's column, and a table is read across.
const LEAST_COLUMN_EMS = 8;
const LEAST_ROWS = 2;
const LEAST_SHARE_OF_ROWS = 0.2;

/** Some files draw their columns a row at a time. This cuts such rows, and sorts them by column. */
export function cutAtGutters(rows: TextRun[][]): TextRun[][] {
  const gutters = findGutters(rows);
  const isCut = (before: TextRun, run: TextRun): boolean =>
    isWideGap(before, run) && gutters.some((x) => before.x + before.width < x && x <= run.x + 1);

  const cutRows = rows.map((row) => groupNeighbours(row, (before, run) => !isCut(before, run)));
  return groupNeighbours(cutRows, (above, row) => above.length === row.length).flatMap((band) =>
    band[0].flatMap((_, column) => band.map((row) => row[column])),
  );
}

/** The left edges of the columns that rows run into, and that many of the page's lines start at. */
function findGutters(rows: TextRun[][]): number[] {
  const crossings = rows.flatMap(columnStartsIn);
  const crossed = tallyNear(crossings);
  const started = tallyNear(rows.map((row) => Math.round(row[0].x)));
  return [...new Set(crossings)].filter(
    (x) =>
      crossed.count(x) >= LEAST_ROWS &&
      crossed.count(x) + started.count(x) >= LEAST_SHARE_OF_ROWS * rows.length,
  );
}

function tallyNear(positions: number[]): Tally<number> {
  const tally = new Tally<number>();
  for (const x of positions) [x - 1, x, x + 1].forEach((nearby) => tally.add(nearby));
  return tally;
}

function isWideGap(before: TextRun, run: TextRun): boolean {
  return run.x - before.x - before.width >= LEAST_GUTTER_EMS * run.size;
}

function columnStartsIn(row: TextRun[]): number[] {
  const pieces = groupNeighbours(row, (before, run) => !isWideGap(before, run));
  return pieces
    .filter((piece, index) => index > 0 && isColumnWide(pieces[index - 1]) && isColumnWide(piece))
    .map((piece) => Math.round(piece[0].x));
}

function isColumnWide(piece: TextRun[]): boolean {
  const last = lastOf(piece);
  return last.x + last.width - piece[0].x >= LEAST_COLUMN_EMS * last.size;
}
