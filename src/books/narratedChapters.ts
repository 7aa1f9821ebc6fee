import { hasWords } from '../utils/words';
import type { Block, ManuscriptChapter } from './manuscript';

export function isNarrated(block: Block): boolean {
  return !block.skipped && hasWords(block.text);
}

/** A chapter with nothing to narrate joins the one before it, or the first one that has some. */
export function narratedChapters(chapters: ManuscriptChapter[]): ManuscriptChapter[] {
  const groups: { title: string; parts: Block[][] }[] = [];
  let parts: Block[][] = [];
  for (const { title, blocks } of chapters) {
    if (blocks.some(isNarrated)) {
      if (groups.length > 0) parts = [];
      groups.push({ title, parts });
    }
    parts.push(blocks);
  }
  return groups.map((group) => ({ title: group.title, blocks: group.parts.flat() }));
}
