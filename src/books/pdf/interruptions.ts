import { isLarge, isSmall, matchInSize, type BodyType } from './bodyType';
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
  const isProse = rest.length > 1 ? isFull(resuming, rest[1], body) : endsSentence(resuming.text);
  if (!isProse) return null;

  const earliest = Math.max(0, earlier.length - MOST_INTERRUPTING_PARAGRAPHS);
  for (let index = earlier.length - 1; index >= earliest; index -= 1) {
    const paragraph = earlier[index];
    const cut = lastOf(paragraph);
    if (resuming.pageIndex - cut.pageIndex > MOST_PAGES_APART) return null;
    if (isSetLike(paragraph, resuming, body) && !isWiderBox(paragraph, rest)) {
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

/** A box in the type of the text gives itself away by running across the text's columns. */
function isWiderBox(paragraph: SetLine[], rest: SetLine[]): boolean {
  const isWider = rest.length > 1 && widthOf(paragraph[0]) > 1.5 * widthOf(rest[0]);
  return isWider && endsSentence(lastOf(paragraph).text);
}

function resumes(cut: SetLine, between: SetLine[][], line: SetLine, body: BodyType): boolean {
  if (between.length === 0 || endsSentence(cut.text) || !isFull(cut, line, body)) return false;

  const hasCaption = between.some(([first]) => isCaption(first));
  if (!startsInLowerCase(line.text)) {
    const [last] = lastOf(between);
    return hasCaption && (isCaption(last) || isSmall(last, body));
  }
  // A formula, a quotation or a line of code set right under the words is part of their sentence.
  const [[next]] = between;
  const drop = next.baseline - cut.baseline;
  const isDisplayed = next.pageIndex === cut.pageIndex && drop > 0 && drop < 3.5 * cut.size;
  const endsColumn = line.pageIndex > cut.pageIndex || line.baseline < cut.baseline;
  const isFinePrint = endsColumn && between.every(([first]) => isSmall(first, body));
  return hasCaption || !isDisplayed || isFinePrint || brokenWord(cut.text) !== '';
}
