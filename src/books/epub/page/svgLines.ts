import type { Attributes } from './elementRoles';

/** SVG text has no line breaks, only pieces that are each given a position. */
export class SvgLines {
  private baseline = 0;

  /** Takes each element in turn, and tells whether it stands below the line so far. */
  startsLine(tag: string, { x, y, dy }: Attributes): boolean {
    if (tag === 'text') this.baseline = parseFloat(y ?? '0');
    if (tag !== 'tspan') return false;
    // A step down that does not also go back to a margin only lowers a character or two.
    if (y === undefined) return x !== undefined && parseFloat(dy ?? '0') > 0;

    const isLower = parseFloat(y) > this.baseline;
    if (isLower) this.baseline = parseFloat(y);
    return isLower;
  }
}
