import { narratedLength, type MarkedBlock, STYLED_RANK } from '../page/markedBlock';
import { isChapterLine, isChapterNumber } from '../sectionNames';

/** No chapter of a well-cut book holds more of it than this. */
export const LARGEST_CHAPTER_SHARE = 0.6;
/** Lines in bold or bare numbers that come more often than this are speakers or stanzas. */
const SHORTEST_MEAN_CHAPTER_CHARS = 2_000;
const FIXED_PAGES_PER_CHAPTER = 10;

export function cutBefore(
  blocks: MarkedBlock[],
  opensChapter: (block: MarkedBlock) => boolean,
): MarkedBlock[][] {
  const pieces: MarkedBlock[][] = [];
  blocks.forEach((block) => {
    if (pieces.length === 0 || opensChapter(block)) pieces.push([]);
    pieces[pieces.length - 1].push(block);
  });
  return pieces;
}

/** Where chapters start in text that the contents do not divide: by headings, or else by files. */
export function findOpenings(blocks: MarkedBlock[], isFixedLayout: boolean): Set<MarkedBlock> {
  const narrated = blocks.filter((block) => !block.skipped && block.text !== '');
  const totalChars = narratedLength(narrated);
  const chapterLines = new Set(
    narrated.filter((block) => !block.isListed && isChapterLine(block.text)),
  );

  /** Headings in a row, such as a number and a name, open one chapter. */
  function openingsWhere(isTitle: (block: MarkedBlock) => boolean): Set<MarkedBlock> {
    const openings = new Set<MarkedBlock>();
    let firstInRow: MarkedBlock | null = null;
    for (const block of narrated) {
      const opens = isTitle(block);
      firstInRow = opens || block.kind === 'heading' ? (firstInRow ?? block) : null;
      if (opens && firstInRow) openings.add(firstInRow);
    }
    return openings;
  }

  function upToRank(rank: number): Set<MarkedBlock> {
    return openingsWhere(
      (block) => chapterLines.has(block) || (block.headingRank > 0 && block.headingRank <= rank),
    );
  }

  function dividesWell(openings: Set<MarkedBlock>): boolean {
    const pieces = cutBefore(narrated, (block) => openings.has(block));
    return pieces.every((piece) => narratedLength(piece) <= totalChars * LARGEST_CHAPTER_SHARE);
  }

  // A preface that is set like the numbered chapters is a chapter too.
  const [firstChapterLine] = chapterLines;
  const ranks = [1, 2, 3, 4, 5, 6].filter(
    (rank) => rank >= Math.min(6, firstChapterLine?.headingRank ?? 0),
  );
  const byLooks = [
    upToRank(STYLED_RANK.large),
    openingsWhere((block) => !block.isListed && isChapterNumber(block.text)),
    upToRank(STYLED_RANK.bold),
  ];
  const candidates = [
    ...ranks.map(upToRank),
    ...byLooks.filter((openings) => totalChars / openings.size >= SHORTEST_MEAN_CHAPTER_CHARS),
    fileOpenings(narrated, isFixedLayout ? FIXED_PAGES_PER_CHAPTER : 1),
  ].filter((openings) => openings.size > 1);

  return candidates.find(dividesWell) ?? candidates[0] ?? new Set();
}

function fileOpenings(narrated: MarkedBlock[], filesPerChapter: number): Set<MarkedBlock> {
  const firstBlocks = narrated.filter((block, index) => block.path !== narrated[index - 1]?.path);
  return new Set(firstBlocks.filter((_, index) => index % filesPerChapter === 0));
}
