import type { Segment } from '../../types/book';
import type { Block } from '../manuscript';

interface SegmentedChapter {
  text: string;
  segments: Omit<Segment, 'id' | 'chapterId'>[];
}

const SENTENCES = /\S[^]*?(?:[.!?][”’"')]*(?=\s)|[。！？]|$)/g;

export async function segmentChapter(
  blocks: Block[],
  language: string,
  breathe: () => Promise<void>,
): Promise<SegmentedChapter> {
  const segments: SegmentedChapter['segments'] = [];
  let text = '';
  for (const block of blocks) {
    if (!block.text) continue;
    if (text) text += '\n\n';
    const kind = block.kind === 'heading' ? 'heading' : 'body';
    for (const { 0: sentence, index } of block.text.matchAll(SENTENCES)) {
      const charStart = text.length + index;
      const isLast = index + sentence.length === block.text.length;
      segments.push({
        index: segments.length,
        text: sentence,
        charStart,
        charEnd: charStart + sentence.length,
        kind,
        ending: !isLast ? 'sentence' : kind === 'heading' ? 'heading' : 'paragraph',
        skipped: block.skipped,
      });
    }
    text += block.text;
  }
  await breathe();
  return { text, segments };
}
