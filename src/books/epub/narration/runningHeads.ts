import type { Page, MarkedBlock } from '../page/markedBlock';
import { looksLikeHeading } from '../sectionNames';
import type { Labels } from './sections';

const EDGE_BLOCKS = 2;
const FEWEST_REPEATS = 4;

/** In a fixed layout, the page numbers and titles that repeat at the top or foot of the pages. */
export function findRunningHeads(pages: Page[], labels: Labels): Set<MarkedBlock> {
  const byWording = new Map<string, MarkedBlock[]>();
  for (const { blocks } of pages) {
    for (const block of new Set([...blocks.slice(0, EDGE_BLOCKS), ...blocks.slice(-EDGE_BLOCKS)])) {
      if (block.text === '' || !looksLikeHeading(block.text) || block.text.endsWith('?')) continue;
      // A chapter's own number or name is not a running head on the page where it opens.
      if (labels.get(block)?.toLowerCase().includes(block.text.toLowerCase())) continue;

      const wording = block.text.replace(/\d+/g, '').trim();
      if (!byWording.has(wording)) byWording.set(wording, []);
      byWording.get(wording)?.push(block);
    }
  }
  return new Set([...byWording.values()].filter((same) => same.length >= FEWEST_REPEATS).flat());
}
