import type { ImportJob } from '../manuscript';
import type { BodyType } from './bodyType';
import { shareColumn, spanOf, widthOf, type Line } from './line';
import type { Sheet } from './sheet';

// Left and right pages have one each, and some pages have none.
const LEAST_SHARE_OF_PAGES = 0.25;
const LEAST_PAGES = 3;

/** Some journals print their running headers and page numbers beside the text, not above it. */
export async function findSideFurniture(
  sheets: Sheet[],
  body: BodyType,
  job: ImportJob,
): Promise<Line[]> {
  const printings = new Map<string, Line[]>();
  for (const { lines } of sheets) {
    const text = spanOf(lines.filter((line) => widthOf(line) > body.lineWidth / 2));
    for (const line of lines) {
      if (shareColumn(line, text)) continue;
      const wording = line.text.replace(/\d+/g, '#');
      const key = `${Math.round(line.left / line.size)} ${Math.round(line.baseline)} ${wording}`;
      if (!printings.has(key)) printings.set(key, []);
      printings.get(key)?.push(line);
    }
    await job.breathe();
  }
  const leastPages = Math.max(LEAST_PAGES, LEAST_SHARE_OF_PAGES * sheets.length);
  return [...printings.values()].filter((lines) => lines.length >= leastPages).flat();
}
