import type { PdfPage, TextRun } from '../../types/pdf';
import { prevailing } from './lists';
import { isRightToLeft } from './wording';

// The lines of a scan are seldom quite level.
const SKEW_LIMIT_DEGREES = 8;

export interface UprightPage extends PdfPage {
  turned: boolean;
  mirrored: boolean;
  /** Text that runs across the rest: watermarks, stamps in the margin, the labels of an axis. */
  crosswiseText: string;
}

/**
 * Turns and mirrors a page so that its text runs left to right and top down. Later steps then need
 * no cases for sideways pages, vertical writing or right-to-left scripts.
 */
export function setUpright(page: PdfPage): UprightPage {
  const square = page.runs.filter((run) => quarterTurnsOf(run) !== null);
  const turns = square.length > 0 ? (prevailing(square, quarterTurnsOf) ?? 0) : 0;

  let upright = { ...page, runs: square.filter((run) => quarterTurnsOf(run) === turns) };
  for (let turn = 0; turn < turns; turn += 1) upright = turnAnticlockwise(upright);
  const mirrored = square.length > 0 && prevailing(upright.runs, (run) => isRightToLeft(run.text));

  const crosswise = page.runs.filter((run) => quarterTurnsOf(run) !== turns);
  return {
    ...(mirrored ? mirror(upright) : upright),
    turned: turns > 0,
    mirrored,
    crosswiseText: crosswise.map((run) => run.text).join(' '),
  };
}

function quarterTurnsOf({ angle }: TextRun): number | null {
  const turns = Math.round(angle / 90);
  return Math.abs(angle - turns * 90) <= SKEW_LIMIT_DEGREES ? turns % 4 : null;
}

function turnAnticlockwise({ width, height, runs }: PdfPage): PdfPage {
  return {
    width: height,
    height: width,
    runs: runs.map((run) => ({ ...run, x: run.y, y: width - run.x })),
  };
}

// A space drawn after a run may lie on either side of it here, so only the gaps are trusted.
function mirror(page: PdfPage): PdfPage {
  const runs = page.runs.map((run) => ({
    ...run,
    text: run.text.trim(),
    x: page.width - run.x - run.width,
  }));
  return { ...page, runs };
}
