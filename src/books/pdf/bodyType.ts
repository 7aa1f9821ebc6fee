import type { ImportJob } from '../manuscript';
import { dropBetween, widthOf, type Line } from './line';
import { Tally } from './lists';
import type { Sheet } from './sheet';

const USUAL_LEADING = 1.2;
const TYPESET_TOLERANCE = 1.06;
// OCR guesses a size for each word, so that no one size prevails.
const SCANNED_TOLERANCE = 1.35;
const LEAST_TYPESET_SHARE = 0.6;

/** How the running text of a book is set. Headings, notes and headers are told by contrast. */
export interface BodyType {
  size: number;
  font: string;
  /** From one baseline to the next, as a multiple of the size. */
  leading: number;
  lineWidth: number;
  /** Sizes within this ratio of each other count as one. */
  tolerance: number;
}

export async function measureBodyType(sheets: Sheet[], job: ImportJob): Promise<BodyType> {
  const sizes = new Tally<number>();
  const fonts = new Tally<string>();
  const drops = new Tally<number>();
  const widths = new Tally<number>();
  const keepsSize = new Tally<boolean>();

  for (const { lines } of sheets) {
    lines.forEach((line, index) => {
      const weight = line.text.length;
      sizes.add(line.size, weight);
      fonts.add(line.font, weight);
      widths.add(Math.round(widthOf(line) / 10) * 10, weight);
      const drop = index > 0 ? dropBetween(lines[index - 1], line) : null;
      if (drop === null) return;
      drops.add(Math.round(drop), weight);
      const change = Math.abs(line.size - lines[index - 1].size);
      if (change < 1) keepsSize.add(change === 0);
    });
    await job.breathe();
  }

  const size = sizes.commonest() ?? 1;
  const pairs = keepsSize.count(true) + keepsSize.count(false);
  const isTypeset = keepsSize.count(true) >= LEAST_TYPESET_SHARE * pairs;
  const leading = (drops.commonest() ?? 0) / size;
  return {
    size,
    font: fonts.commonest() ?? '',
    leading: leading > 0.8 && leading < 3 ? leading : USUAL_LEADING,
    lineWidth: widths.commonest() ?? 0,
    tolerance: isTypeset ? TYPESET_TOLERANCE : SCANNED_TOLERANCE,
  };
}

export function isLarge(line: Line, body: BodyType): boolean {
  return line.size > body.size * Math.max(1.12, body.tolerance);
}

export function isSmall(line: Line, body: BodyType): boolean {
  return line.size * TYPESET_TOLERANCE < body.size;
}

export function matchInSize(one: Line, other: { size: number }, body: BodyType): boolean {
  return Math.max(one.size, other.size) <= Math.min(one.size, other.size) * body.tolerance;
}
