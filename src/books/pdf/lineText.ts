import type { TextRun } from '../../types/pdf';
import { cleanText } from '../cleanText';
import { withPlainForms } from './eastAsian';
import type { Line } from './line';
import { groupNeighbours } from './lists';
import { withoutMisprints } from './misprints';
import { isRightToLeft, isUnspaced } from './wording';

const WORD_GAP_EMS = 0.14;
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NUMBERS_ONLY = /^[\d\s,–-]+$/;
// Symbol fonts put their bullets in the private use area, which no other font can show.
const PRIVATE_BULLET = /^[\uE000-\uF8FF] /;
const UNSHOWABLE = /[\uE000-\uF8FF\uFFFD]/g;
const COMBINING_ACCENTS: Record<string, string | undefined> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '¨': '\u0308',
  '˚': '\u030A',
  '˝': '\u030B',
  ˇ: '\u030C',
  '¸': '\u0327',
};

type Setting = Pick<Line, 'baseline' | 'size'>;

/** Spells out runs that are sorted by position. Raised numbers become superscript digits. */
export function spellLine(runs: TextRun[], line: Setting, mirrored: boolean): string {
  const ordered = inSpokenOrder(runs, mirrored);
  const pieces = ordered.map((run) =>
    isRaisedNumber(run, line) ? raise(run.text) : withoutMisprints(run.text),
  );

  for (let index = 1; index < ordered.length; index += 1) {
    const before = pieces[index - 1];
    const gapEms = gapBetween(ordered[index - 1], ordered[index]) / line.size;
    const accent = COMBINING_ACCENTS[before.slice(-1)];
    if (accent && gapEms < -WORD_GAP_EMS) {
      // Older TeX fonts draw an accent, step back and draw its letter.
      pieces[index - 1] = before.slice(0, -1);
      pieces[index] = accentFirstLetter(pieces[index], accent);
    } else if (isUnspaced(pieces[index].charAt(0)) && isUnspaced(before.trimEnd().slice(-1))) {
      pieces[index - 1] = before.trimEnd() + (gapEms > 0.7 ? ' ' : '');
    } else if (gapEms > WORD_GAP_EMS) {
      pieces[index - 1] += ' ';
    }
  }
  const text = pieces.join('');
  return cleanText(withPlainForms(text).replace(PRIVATE_BULLET, '• ').replace(UNSHOWABLE, ''));
}

function gapBetween(one: TextRun, other: TextRun): number {
  return Math.max(other.x - one.x - one.width, one.x - other.x - other.width);
}

/** A phrase in a script that runs against the page's own is read from its far end. */
function inSpokenOrder(runs: TextRun[], mirrored: boolean): TextRun[] {
  const runsAgainst = ({ text }: TextRun): boolean =>
    mirrored ? !isRightToLeft(text) && /\w/.test(text) : isRightToLeft(text) && !/\w/.test(text);
  return groupNeighbours(runs, (before, run) => runsAgainst(before) && runsAgainst(run)).flatMap(
    (phrase) => phrase.reverse(),
  );
}

function isRaisedNumber(run: TextRun, line: Setting): boolean {
  const isRaised = run.size < 0.9 * line.size && line.baseline - run.y > 0.18 * line.size;
  return isRaised && NUMBERS_ONLY.test(run.text);
}

function raise(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

function accentFirstLetter(text: string, accent: string): string {
  const letter = text.charAt(0).replace('ı', 'i');
  return (letter + accent).normalize('NFC') + text.slice(1);
}
