import type { TextRun } from '../../types/pdf';
import { spanOf } from './line';

const LEAST_NUMBERED_LINES = 15;
const BARE_NUMBER = /^\d{1,4} ?$/;

/** Court papers, bills and drafts count their lines down the margin. */
export function withoutLineNumbers(runs: TextRun[]): TextRun[] {
  const numbers = runs.filter((run) => BARE_NUMBER.test(run.text));
  if (numbers.length < LEAST_NUMBERED_LINES) return runs;

  const words = runs.filter((run) => !BARE_NUMBER.test(run.text));
  const { left } = spanOf(words.map((run) => ({ left: run.x, right: run.x + run.width })));
  const inMargin = numbers
    .filter((run) => run.x + run.width < left)
    .sort((one, other) => one.y - other.y);
  const countsUp = inMargin.every((run, index) => +run.text === +inMargin[0].text + index);
  if (inMargin.length < LEAST_NUMBERED_LINES || !countsUp) return runs;

  const dropped = new Set(inMargin);
  return runs.filter((run) => !dropped.has(run));
}
