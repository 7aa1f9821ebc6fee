/** A stretch of a page between two x positions. Lengths in this folder are points. */
export interface Span {
  left: number;
  right: number;
}

/** One printed line of one column, on a page turned so that it reads left to right, top down. */
export interface Line extends Span {
  text: string;
  pageIndex: number;
  baseline: number;
  /** The size and font of most of its characters. */
  size: number;
  font: string;
  /** It has a gap too wide for a space, as the row of a table does. */
  hasCells: boolean;
}

export function widthOf(span: Span): number {
  return span.right - span.left;
}

export function shareColumn(one: Span, other: Span): boolean {
  return one.left < other.right && other.left < one.right;
}

export function spanOf(spans: Span[]): Span {
  return {
    left: spans.reduce((least, span) => Math.min(least, span.left), Infinity),
    right: spans.reduce((most, span) => Math.max(most, span.right), -Infinity),
  };
}

/** How far `line` stands below `above`. Null when it is in another column or on another page. */
export function dropBetween(above: Line, line: Line): number | null {
  const isBelow = above.pageIndex === line.pageIndex && line.baseline > above.baseline;
  return isBelow && shareColumn(above, line) ? line.baseline - above.baseline : null;
}
