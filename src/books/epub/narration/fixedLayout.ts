import type { Page, MarkedBlock } from '../page/markedBlock';
import { looksLikeHeading } from '../sectionNames';
import type { Labels } from './sections';

const EDGE_BLOCKS = 2;
const FEWEST_REPEATS = 4;

function isPartOfLabel({ text }: MarkedBlock, label = ''): boolean {
  return text !== '' && label.toLowerCase().includes(text.toLowerCase().replace(/\.$/, ''));
}

/** A page lists its frames in the order they were drawn, so a chapter's title can come last. */
export function moveTitlesToTop(pages: Page[], labels: Labels): void {
  for (const page of pages) {
    const label = labels.get(page.blocks[0]);
    if (label === undefined) continue;
    const titles = page.blocks.filter(
      (block) => block.kind === 'heading' && isPartOfLabel(block, label),
    );
    labels.delete(page.blocks[0]);
    page.blocks = [...new Set([...titles, ...page.blocks])];
    labels.set(page.blocks[0], label);
  }
}

/** The page numbers and titles that repeat at the top or foot of the pages. */
export function findRunningHeads(pages: Page[], labels: Labels): Set<MarkedBlock> {
  const byWording = new Map<string, MarkedBlock[]>();
  for (const { blocks } of pages) {
    for (const block of new Set([...blocks.slice(0, EDGE_BLOCKS), ...blocks.slice(-EDGE_BLOCKS)])) {
      if (block.text === '' || !looksLikeHeading(block.text) || block.text.endsWith('?')) continue;
      // A chapter's own number or name is not a running head on the page where it opens.
      if (isPartOfLabel(block, labels.get(blocks[0]))) continue;

      const wording = block.text.replace(/\d+/g, '').trim();
      if (!byWording.has(wording)) byWording.set(wording, []);
      byWording.get(wording)?.push(block);
    }
  }
  return new Set([...byWording.values()].filter((same) => same.length >= FEWEST_REPEATS).flat());
}
