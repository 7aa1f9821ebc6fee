import { SUPERSCRIPT_DIGITS } from './lineText';

const RAISED = `[${SUPERSCRIPT_DIGITS}]+`;
const MARK = new RegExp(`${RAISED}|[*∗†‡]+`, 'g');
const MARK_LIST = new RegExp(` ?(?:${RAISED}(?:[,–-] ?${RAISED})*|[*∗†‡]+)`, 'g');
const OPENING_LABEL = new RegExp(`^(?:${RAISED}|[*∗†‡]+|\\d{1,3}(?!\\d|[.,]\\d))`);
// A number other than a year, a unit or a variable.
const TAKES_A_POWER = /(?:^|[^\p{L}\d’'])(?:\d{1,3}|\d*[a-zA-Zα-ω]|\d*[kcmd]m|ft|mc|sin|cos)$/u;

function toLabel(mark: string): string {
  return [...mark.trim()]
    .map((sign) => (SUPERSCRIPT_DIGITS.includes(sign) ? SUPERSCRIPT_DIGITS.indexOf(sign) : sign))
    .join('');
}

/** The number or sign that a line starts with, as a note does. */
export function openingLabel(text: string): string | null {
  const match = OPENING_LABEL.exec(text);
  return match && toLabel(match[0]);
}

/** The labels of the notes that a line may be pointing to. */
export function labelsCited(text: string): string[] {
  return (text.replace(OPENING_LABEL, '').match(MARK) ?? []).map(toLabel);
}

/** Drops the marks of this page's notes and of endnotes, and keeps powers such as 10² and m³. */
export function withoutNoteMarks(text: string, labelsOnPage: Set<string>): string {
  const unmarked = text.replace(MARK_LIST, (mark: string, offset: number) => {
    const label = toLabel(mark);
    const isPower = TAKES_A_POWER.test(text.slice(Math.max(0, offset - 6), offset));
    const isMark = labelsOnPage.has(label) || (/^\d/.test(label) && !isPower);
    if (!isMark) return mark;
    return /[A-Za-z]/.test(text.charAt(offset + mark.length)) ? ' ' : '';
  });
  return unmarked.trim();
}
