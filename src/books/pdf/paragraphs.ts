import { hasWords } from '../../utils/words';
import { isLarge, matchInSize, type BodyType } from './bodyType';
import { dropBetween, spanOf, widthOf, type Line } from './line';
import { groupNeighbours } from './lists';
import { isStackedUnder } from './readingOrder';
import { brokenWord } from './vocabulary';
import { endsSentence, isUnspaced, startsInLowerCase } from './wording';

export const BULLET = /^[•●○◦▪■□‣⁃►▶➢✓❖·]\s*/;
export const LIST_NUMBER = /^(?:\(?(?:\d{1,3}|[a-z])[.)]|\[\d{1,3}\]|[-–—*]) /;
const CAPTION_LABEL =
  /^(?:fig(?:ure|ura|\.)|tab(?:le|elle|la|leau)|abb(?:ildung|\.)|listing|algorithm|chart|[图表図]) ?\d+(?:[.-]\d+)*/i;
// "Figure 2 shows" opens a sentence of the text.
const AFTER_CAPTION_LABEL = /^(?:[:.] | [A-Z|–—]|:?$)/;
// A question or a cry may be followed by who said it.
const FIRM_STOP = /[.:]/;
const NEIGHBOURING_LINES = 3;
const PARAGRAPH_GAP_LEADINGS = 1.25;

/** A line, with how it sits between the margins that the lines around it show. */
export interface SetLine extends Line {
  indent: number;
  roomLeft: number;
}

export function measureMargins(lines: Line[]): SetLine[] {
  return groupNeighbours(lines, isStackedUnder).flatMap((stack) =>
    stack.map((line, index) => {
      const from = Math.max(0, index - NEIGHBOURING_LINES);
      const { left, right } = spanOf(stack.slice(from, index + NEIGHBOURING_LINES + 1));
      return { ...line, indent: line.left - left, roomLeft: right - line.right };
    }),
  );
}

export function startsParagraph(above: SetLine, line: SetLine, body: BodyType): boolean {
  if (BULLET.test(line.text) || isOrnament(above) || isOrnament(line)) return true;

  const isStacked = isStackedUnder(above, line);
  if (isCaption(line) && followsGap(above, line, body)) return true;
  const runsOn = !FIRM_STOP.test(above.text.slice(-1)) && startsInLowerCase(line.text);
  if (!matchInSize(above, line, body)) return !(runsOn && isStacked && isFull(above, line, body));
  if (runsOn && (isStacked || brokenWord(above.text) !== '')) {
    return followsGap(above, line, body) && endsEarly(above, line);
  }
  if (isLarge(line, body) && !endsSentence(above.text)) {
    return !isStacked || followsGap(above, line, body);
  }
  if (!isStacked) return !carriesOver(above, line, body);
  if (endsEarly(above, line) || (above.hasCells && line.hasCells)) return true;
  if (endsSentence(above.text)) return followsGap(above, line, body) || looksNew(above, line, body);
  return followsGap(above, line, body) && !(isFull(above, line, body) && above.font === line.font);
}

/** Whether a paragraph goes on at `line`, after a jump to another column or page. */
function carriesOver(above: SetLine, line: SetLine, body: BodyType): boolean {
  if (!startsInLowerCase(line.text) && !isRunningText(line, body)) return false;
  const isFurtherDown = above.pageIndex === line.pageIndex && line.baseline >= above.baseline;
  if (endsSentence(above.text)) {
    return !isFurtherDown && isFull(above, line, body) && !looksNew(above, line, body);
  }
  if (startsInLowerCase(line.text)) return !isFurtherDown || isFull(above, line, body);
  return isFull(above, line, body) && !(isFurtherDown && followsGap(above, line, body));
}

export function isCaption(line: Line): boolean {
  const label = CAPTION_LABEL.exec(line.text)?.[0];
  return label !== undefined && AFTER_CAPTION_LABEL.test(line.text.slice(label.length));
}

export function isIndented(line: SetLine): boolean {
  return line.indent > 0.6 * line.size;
}

/** Whether the line ended only because it reached the margin of a column of running text. */
export function isFull(line: SetLine, next: Line, body: BodyType): boolean {
  return !endsEarly(line, next) && isWide(line, body);
}

function isWide(line: Line, body: BodyType): boolean {
  return widthOf(line) > Math.min(0.7 * body.lineWidth, 25 * line.size);
}

function isRunningText(line: Line, body: BodyType): boolean {
  return endsSentence(line.text) || (isWide(line, body) && !line.hasCells);
}

function isOrnament({ text }: Line): boolean {
  return text.length < 40 && /^[*∗⁂❦§~#]/.test(text) && !hasWords(text);
}

/** Whether the next line's first word would have fitted on this one, with room to spare. */
function endsEarly(line: SetLine, next: Line): boolean {
  const space = next.text.indexOf(' ');
  const wordLength = isUnspaced(next.text.charAt(0)) ? 1 : space < 0 ? next.text.length : space;
  const wordWidth = (widthOf(next) * wordLength) / next.text.length;
  return line.roomLeft > 1.25 * wordWidth + 1.5 * line.size;
}

export function followsGap(above: Line, line: Line, body: BodyType): boolean {
  const size = matchInSize(line, body, body) ? body.size : line.size;
  return (dropBetween(above, line) ?? Infinity) > PARAGRAPH_GAP_LEADINGS * body.leading * size;
}

function looksNew(above: SetLine, line: SetLine, body: BodyType): boolean {
  const hangsLikeAbove = Math.abs(line.left - above.left) < 1 && above.roomLeft < line.size;
  return (
    (isIndented(line) && !hangsLikeAbove && !startsInLowerCase(line.text)) ||
    LIST_NUMBER.test(line.text) ||
    !isFull(above, line, body) ||
    (line.font !== above.font && !isStackedUnder(above, line))
  );
}
