import type { Block } from '../../manuscript';

/** Printed matter that is not the running text. */
export type Matter = 'note' | 'caption' | 'contents' | 'boilerplate';

/** Headings by their looks rank after `h1` to `h6`. */
export const STYLED_RANK = { large: 7, bold: 8 };

/** A block, with what its markup tells about it. */
export interface MarkedBlock extends Block {
  /** The file it is in. */
  path: string;
  /** The addresses that lead to it. */
  anchors: string[];
  /** The addresses inside the book that it links to. */
  links: string[];
  /** Most of its text is such links. */
  isLink: boolean;
  /** A list item or a table row, which stands alone even without a full stop. */
  isListed: boolean;
  /** 1 to 6 for `h1` to `h6`, a `STYLED_RANK`, or 0. */
  headingRank: number;
  matter: Matter | null;
  /** A first letter that is printed apart, as a picture or in a box of its own. */
  dropCap: string;
}

/** One file of the spine. */
export interface Page {
  path: string;
  /** From the `title` element, which is never narrated. */
  title: string;
  blocks: MarkedBlock[];
  /** Addresses after the last block. They lead to whatever text comes next in the book. */
  trailingAnchors: string[];
  firstPicturePath: string | null;
}

export function skipBlocks(blocks: MarkedBlock[], matter: Matter): void {
  for (const block of blocks) {
    block.skipped = true;
    block.matter = matter;
  }
}

export function textLength(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.text.length, 0);
}

export function narratedLength(blocks: Block[]): number {
  return blocks.reduce((sum, block) => (block.skipped ? sum : sum + block.text.length), 0);
}
