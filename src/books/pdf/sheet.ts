import type { PdfPage, TextRun } from '../../types/pdf';
import { cleanText } from '../cleanText';
import { markStackedAsVertical, withoutRuby } from './eastAsian';
import { cutAtGutters } from './gutters';
import { spanOf, type Line } from './line';
import { withoutLineNumbers } from './lineNumbers';
import { spellLine } from './lineText';
import { groupNeighbours, medianSize, prevailing } from './lists';
import { setUpright, type UprightPage } from './upright';

export const DROP_CAP_SIZE_RATIO = 1.9;
const CELL_GAP_EMS = 2;
const FAR_BACK_EMS = 6;

/** A page as lines. */
export interface Sheet extends Omit<UprightPage, 'runs'> {
  lines: Line[];
  isDamaged?: boolean;
}

interface Fragment extends Pick<Line, 'left' | 'right' | 'baseline' | 'size'> {
  runs: TextRun[];
}

/** Gathers a page's runs into lines, which keep the order that the file draws them in. */
export function toSheet(page: PdfPage, pageIndex: number): Sheet {
  const { runs, ...upright } = setUpright({ ...page, runs: markStackedAsVertical(page.runs) });
  const rows = groupNeighbours(withoutLineNumbers(withoutRuby(runs)), shareRow).map(leftToRight);
  const lines = joinTouching(cutAtGutters(rows).map(toFragment)).map(
    ({ runs: lineRuns, ...place }) => ({
      ...place,
      pageIndex,
      font: prevailing(lineRuns, (run) => run.font),
      hasCells: groupNeighbours(lineRuns, shareCell).length > 1,
      text: spellLine(lineRuns, place, upright.mirrored),
    }),
  );
  return {
    ...upright,
    crosswiseText: cleanText(upright.crosswiseText),
    lines: lines.filter((line) => line.text !== ''),
  };
}

/** Stands in for a page that pdf.js could not parse. */
export function damagedSheet(pageIndex: number): Sheet {
  return { ...toSheet({ width: 0, height: 0, runs: [] }, pageIndex), isDamaged: true };
}

function shareRow(before: TextRun, run: TextRun): boolean {
  const [smaller, larger] = before.size < run.size ? [before, run] : [run, before];
  const isDropCap =
    larger.size > DROP_CAP_SIZE_RATIO * smaller.size && larger.y - smaller.y > smaller.size;
  // Columns need not be level, so what lies far back, other than a note mark, may be another line.
  const stepsBack = before.x - run.x > FAR_BACK_EMS * larger.size && !/^\d+ ?$/.test(run.text);
  const reach = stepsBack ? 0.2 * smaller.size : Math.min(0.65 * larger.size, 1.1 * smaller.size);
  return Math.abs(run.y - before.y) <= reach && !isDropCap;
}

function shareCell(before: TextRun, run: TextRun): boolean {
  return run.x - before.x - before.width < CELL_GAP_EMS * Math.max(before.size, run.size);
}

/** Also drops the second printing with which some files fake bold type or a shadow. */
function leftToRight(runs: TextRun[]): TextRun[] {
  const isOverprint = (under: TextRun, run: TextRun): boolean =>
    run.x - under.x < Math.min(0.2 * run.size, run.width / 2) &&
    run.text.trim() === under.text.trim();
  const sorted = [...runs].sort((one, other) => one.x - other.x);
  return groupNeighbours(sorted, isOverprint).map((printings) => printings[0]);
}

function toFragment(runs: TextRun[]): Fragment {
  const size = medianSize(runs);
  const { left, right } = spanOf(runs.map((run) => ({ left: run.x, right: run.x + run.width })));
  const { y: baseline } = runs.find((run) => run.size === size) ?? runs[0];
  return { runs, left, right, baseline, size };
}

/** A file may draw part of a line, such as its links or italics, long after the rest. */
function joinTouching(fragments: Fragment[]): Fragment[] {
  const numbered = fragments.map((fragment, order) => ({ ...fragment, order }));
  const levels = groupNeighbours(
    numbered.sort((one, other) => one.baseline - other.baseline),
    (_, fragment, [first]) => fragment.baseline - first.baseline < 0.2 * first.size,
  );
  const joined: (Fragment | null)[] = fragments.map(() => null);
  for (const level of levels) {
    for (const parts of groupTouching(level)) {
      const order = parts.reduce((least, part) => Math.min(least, part.order), Infinity);
      joined[order] =
        parts.length === 1
          ? fragments[order]
          : toFragment(leftToRight(parts.flatMap((part) => part.runs)));
    }
  }
  return joined.filter((fragment) => fragment !== null);
}

function groupTouching<Part extends Fragment>(level: Part[]): Part[][] {
  let right = -Infinity;
  return groupNeighbours(
    level.sort((one, other) => one.left - other.left),
    (before, part) => {
      right = Math.max(right, before.right);
      return part.left - right < 0.5 * part.size && before.size < DROP_CAP_SIZE_RATIO * part.size;
    },
  );
}
