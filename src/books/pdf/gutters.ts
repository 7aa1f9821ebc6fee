import type { TextRun } from '../../types/pdf';
import { groupNeighbours, lastOf, Tally } from './lists';

const LEAST_GUTTER_EMS = 0.9;
// Anything narrower is a table's column, and a table is read across.
const LEAST_COLUMN_EMS = 8;
const LEAST_ROWS = 2;

/** Some files draw their columns a row at a time. This cuts such rows, and sorts them by column. */
export function cutAtGutters(rows: TextRun[][]): TextRun[][] {
  const starts = new Tally<number>();
  for (const row of rows) {
    for (const x of columnStartsIn(row)) {
      for (const nearby of [x - 1, x, x + 1]) starts.add(nearby);
    }
  }
  const leastRows = Math.max(LEAST_ROWS, rows.length / 3);
  const isGutter = (before: TextRun, run: TextRun): boolean =>
    isWideGap(before, run) && starts.count(Math.round(run.x)) >= leastRows;

  const cutRows = rows.map((row) => groupNeighbours(row, (before, run) => !isGutter(before, run)));
  return groupNeighbours(cutRows, (above, row) => above.length === row.length).flatMap((band) =>
    band[0].flatMap((_, column) => band.map((row) => row[column])),
  );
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
