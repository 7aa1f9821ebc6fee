import type { TextRun } from '../../types/pdf';
import { groupNeighbours, medianSize } from './lists';
import { isUnspaced } from './wording';

const KANA_ONLY = /^[\u3041-\u30FF\s]+$/;
const RUBY_SIZE_RATIO = 0.65;
const LEAST_STACKED_CHARACTERS = 3;
// Punctuation shaped for vertical writing, and radicals that fonts give out for the same character.
const PRESENTATION_FORMS = /[\u2F00-\u2FD5\uFE10-\uFE19\uFE30-\uFE48]/g;

export function withPlainForms(text: string): string {
  return text.replace(PRESENTATION_FORMS, (form) =>
    form.normalize('NFKC').replace(/[!(),:;?]/, toFullWidth),
  );
}

function toFullWidth(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) + 0xfee0);
}

/** Ruby is the reading of a word, printed beside it in small kana. It would say the word twice. */
export function withoutRuby(runs: TextRun[]): TextRun[] {
  const largestRuby = medianSize(runs) * RUBY_SIZE_RATIO;
  return runs.filter((run) => run.size > largestRuby || !KANA_ONLY.test(run.text));
}

/** Word processors write vertically by placing level characters one below another. */
export function markStackedAsVertical(runs: TextRun[]): TextRun[] {
  const stacked = groupNeighbours(runs, isStackedOn)
    .filter((stack) => stack.length >= LEAST_STACKED_CHARACTERS)
    .flat()
    .filter((run) => isUnspaced(run.text));
  const characters = runs.reduce((sum, run) => sum + run.text.trim().length, 0);
  if (stacked.length * 2 <= characters) return runs;

  return runs.map((run) =>
    isLevelCharacter(run) ? { ...run, y: run.y - run.size, width: run.size, angle: 90 } : run,
  );
}

function isLevelCharacter(run: TextRun): boolean {
  return run.angle === 0 && run.text.trim().length === 1;
}

function isStackedOn(above: TextRun, run: TextRun): boolean {
  const drop = run.y - above.y;
  const isJustBelow = Math.abs(run.x - above.x) < run.size / 2 && drop > 0 && drop < 1.4 * run.size;
  return isJustBelow && isLevelCharacter(above) && isLevelCharacter(run);
}
