import type { Block } from './manuscript';

const START_LINE = /\*\*\* ?START OF TH(E|IS) PROJECT GUTENBERG|\*END\*? ?THE SMALL PRINT/;
const END_LINE = /(^|\n)(\*\*\* ?)?(The )?End of (th(e|is) )?Project Gutenberg/i;
const CREDITS =
  /^(Note: Project Gutenberg|(This )?(e-?(text|book)|file) (was )?(prepared|produced|created) |(Produced|Transcribed|Scanned|Prepared|Digitized) (by|from) )/i;
const CREDIT_BLOCKS = 4;
/** The licence never goes on for more blocks than this without naming Project Gutenberg. */
const LICENCE_GAP_BLOCKS = 25;

function skip(blocks: Block[]): void {
  for (const block of blocks) block.skipped = true;
}

function mentionsGutenberg({ text }: Block): boolean {
  return text.includes('Gutenberg') || text.includes('GUTENBERG') || text.includes('*END');
}

/** Project Gutenberg wraps each book in a header and a licence, told apart by two fixed lines. */
export function skipGutenbergWrapper(blocks: Block[]): void {
  const mentions: number[] = [];
  blocks.forEach((block, index) => mentionsGutenberg(block) && mentions.push(index));

  /** Follows the mentions from one of the two lines, away from the book, while they stay close. */
  function farthestMention(position: number, step: 1 | -1, otherLine: RegExp): number {
    let at = position;
    while (
      Math.abs(mentions[at + step] - mentions[at]) <= LICENCE_GAP_BLOCKS &&
      !otherLine.test(blocks[mentions[at + step]].text)
    ) {
      at += step;
    }
    return mentions[at];
  }

  mentions.forEach((index, position) => {
    if (START_LINE.test(blocks[index].text)) {
      skip(blocks.slice(farthestMention(position, -1, START_LINE), index + 1));
      const following = blocks.slice(index + 1, index + 1 + CREDIT_BLOCKS);
      skip(following.filter((block) => CREDITS.test(block.text)));
    } else if (END_LINE.test(blocks[index].text)) {
      skip(blocks.slice(index, farthestMention(position, 1, START_LINE) + 1));
    }
  });
}
