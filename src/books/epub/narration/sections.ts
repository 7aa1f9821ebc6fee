import type { MarkedBlock } from '../page/markedBlock';

/** The block at which each entry of the contents starts, with its label. */
export type Labels = Map<MarkedBlock, string>;

/** The blocks from `start` until the next entry of the contents, the next file, or `endsAt`. */
export function sectionAt(
  blocks: MarkedBlock[],
  labels: Labels,
  start: number,
  endsAt: (block: MarkedBlock, index: number) => boolean,
): MarkedBlock[] {
  let end = start + 1;
  while (
    end < blocks.length &&
    blocks[end].path === blocks[start].path &&
    !labels.has(blocks[end]) &&
    !endsAt(blocks[end], end)
  ) {
    end += 1;
  }
  return blocks.slice(start, end);
}

/** Whether the block's own text, or the label of the contents that points at it, is such a name. */
export function isNamed(
  block: MarkedBlock,
  labels: Labels,
  isName: (text: string) => boolean,
): boolean {
  const label = labels.get(block);
  return (
    (!block.isLink && !block.isListed && isName(block.text)) ||
    (label !== undefined && isName(label))
  );
}

export function isHeading(block: MarkedBlock): boolean {
  return block.kind === 'heading';
}
