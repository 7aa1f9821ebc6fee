import { hasWords } from '../../utils/words';
import { isSmall, matchInSize, type BodyType } from './bodyType';
import { shareColumn, type Line } from './line';
import { labelsCited, openingLabel, withoutNoteMarks } from './noteMarks';
import { endsSentence } from './wording';

const TYPED_RULE = /^[—–_─-]{4,}$/;
// Lines are compared in pairs. A page with more than this is a map or a chart.
const MOST_LINES = 600;

interface Page {
  /** From the top down. */
  lines: Line[];
  body: BodyType;
  /** The line that first points to each label. */
  citations: Map<string, Line>;
}

/**
 * Parts a page's footnotes from its text, and takes their marks out of the text. `lastNote` is the
 * last line of the notes on the page before, which may run on to this one.
 */
export function separateFootnotes(
  lines: Line[],
  body: BodyType,
  lastNote: Line | undefined,
): { text: Line[]; notes: Line[] } {
  const atFoot = lines.length > MOST_LINES ? new Set<Line>() : findNotes(lines, body, lastNote);
  const notes = lines.filter((line) => atFoot.has(line) && !TYPED_RULE.test(line.text));
  const labels = new Set(notes.flatMap((line) => openingLabel(line.text) ?? []));
  const text = lines
    .filter((line) => !atFoot.has(line))
    .map((line) => ({ ...line, text: withoutNoteMarks(line.text, labels) }))
    .filter((line) => line.text !== '');
  return { text, notes };
}

function findNotes(drawn: Line[], body: BodyType, lastNote: Line | undefined): Set<Line> {
  const lines = [...drawn].sort((one, other) => one.baseline - other.baseline);
  const page: Page = { lines, body, citations: new Map() };
  for (const line of [...lines].reverse()) {
    for (const label of labelsCited(line.text)) page.citations.set(label, line);
  }

  const notes = new Set<Line>();
  function takeFrom(opensNotes: (line: Line) => boolean): void {
    for (const line of lines) {
      if (notes.has(line) || !opensNotes(line)) continue;
      for (const note of footFrom(line, page)) notes.add(note);
    }
  }
  takeFrom((line) => isLabelled(line, page) || isRuleOverNotes(line, page));

  const unfinished = lastNote && !endsSentence(lastNote.text) ? lastNote : undefined;
  const model = [...notes].pop() ?? unfinished;
  if (model) takeFrom((line) => isCarriedOver(line, model, page));
  return notes;
}

/** The line and the rest of its column, unless larger text below shows that it is not the foot. */
function footFrom(first: Line, page: Page): Line[] {
  const below = linesBelow(first, page);
  const isFoot = below.every(
    (line) => isSmall(line, page.body) || matchInSize(line, first, page.body),
  );
  return isFoot ? [first, ...below] : [];
}

// A short line may lie wholly within the indent of its neighbour.
function isInColumnOf(line: Line, other: Line): boolean {
  const reach = 3 * line.size;
  const isShort = other.right - other.left < reach || line.right - line.left < reach;
  return shareColumn(line, other) || (isShort && Math.abs(line.left - other.left) < 2 * reach);
}

function linesBelow(line: Line, page: Page): Line[] {
  return page.lines.filter((other) => other.baseline > line.baseline && isInColumnOf(line, other));
}

function linesAbove(line: Line, page: Page): Line[] {
  return page.lines.filter((other) => other.baseline < line.baseline && isInColumnOf(line, other));
}

function followsGap(line: Line, page: Page): boolean {
  const above = linesAbove(line, page).pop();
  const leading = Math.min(page.body.leading, 1.5);
  return above !== undefined && line.baseline - above.baseline > 1.2 * leading * page.body.size;
}

function isLabelled(line: Line, page: Page): boolean {
  const label = openingLabel(line.text);
  if (label === null || !hasWords(line.text)) return false;

  const citation = page.citations.get(label);
  const isCited = citation !== undefined && citation !== line;
  const isPlainNumber = /^\d/.test(line.text);
  if (!isSmall(line, page.body)) {
    return isCited && !isPlainNumber && citation.baseline < line.baseline && followsGap(line, page);
  }
  if (isCited) return true;
  return !isPlainNumber && followsGap(line, page) && isUnderBodyText(line, page);
}

function isUnderBodyText(line: Line, page: Page): boolean {
  return linesAbove(line, page).some((above) => !isSmall(above, page.body));
}

function isRuleOverNotes(line: Line, page: Page): boolean {
  return (
    TYPED_RULE.test(line.text) &&
    isUnderBodyText(line, page) &&
    linesBelow(line, page).every((below) => isSmall(below, page.body))
  );
}

/** The rest of a note from the column or page before has no label, only the notes' small type. */
function isCarriedOver(line: Line, model: Line, page: Page): boolean {
  if (!isSmall(line, page.body) || line.size !== model.size || line.font !== model.font) {
    return false;
  }
  const above = linesAbove(line, page).pop();
  const isQuotation = above !== undefined && above.text.endsWith(':');
  return (
    above !== undefined && !isSmall(above, page.body) && !isQuotation && followsGap(line, page)
  );
}
