import { isLarge, matchInSize, type BodyType } from './bodyType';
import { widthOf } from './line';
import { lastOf } from './lists';
import { BULLET, isCaption, isFull, isIndented, type SetLine } from './paragraphs';
import { brokenWord } from './vocabulary';
import { endsSentence, startsInLowerCase } from './wording';

// Each label of a figure and each row of a table is a paragraph.
const MOST_INTERRUPTING_PARAGRAPHS = 80;
const MOST_PAGES_APART = 2;

/**
 * A figure, a table or a box may be set in the middle of a sentence. Finds the earlier paragraph,
 * if any, that was cut short by one and that `rest` completes.
 */
export function findInterrupted(
  earlier: SetLine[][],
  rest: SetLine[],
  body: BodyType,
): SetLine[] | null {
  const [resuming] = rest;
  if (isIndented(resuming) || isLarge(resuming, body)) return null;
  if (isCaption(resuming) || BULLET.test(resuming.text)) return null;
  if (rest.length === 1 && !endsSentence(resuming.text)) return null;

  const earliest = Math.max(0, earlier.length - MOST_INTERRUPTING_PARAGRAPHS);
  for (let index = earlier.length - 1; index >= earliest; index -= 1) {
    const paragraph = earlier[index];
    const cut = lastOf(paragraph);
    if (resuming.pageIndex - cut.pageIndex > MOST_PAGES_APART) return null;
    if (isSetLike(paragraph, resuming, body)) {
      return resumes(cut, earlier.slice(index + 1), resuming, body) ? paragraph : null;
    }
  }
  return null;
}

function isSetLike(paragraph: SetLine[], line: SetLine, body: BodyType): boolean {
  const ending = paragraph.slice(-2);
  return (
    !isCaption(paragraph[0]) &&
    matchInSize(ending[0], line, body) &&
    ending.some(({ font }) => font === line.font) &&
    ending.some((own) => widthOf(own) > 0.7 * body.lineWidth && !own.hasCells)
  );
}

function resumes(cut: SetLine, between: SetLine[][], line: SetLine, body: BodyType): boolean {
  if (between.length === 0 || endsSentence(cut.text) || !isFull(cut, line, body)) return false;

  const hasCaption = between.some(([first]) => isCaption(first));
  if (!startsInLowerCase(line.text)) return hasCaption && isCaption(lastOf(between)[0]);
  // A formula, a quotation or a line of code set right under the words is part of their sentence.
  const [[next]] = between;
  const drop = next.baseline - cut.baseline;
  const isDisplayed = next.pageIndex === cut.pageIndex && drop > 0 && drop < 3.5 * cut.size;
  return hasCaption || !isDisplayed || brokenWord(cut.text) !== '';
}
