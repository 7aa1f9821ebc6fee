import { skipGutenbergWrapper } from '../../gutenbergWrapper';
import type { ImportJob } from '../../manuscript';
import type { PackageFile } from '../container/packageFile';
import {
  type Matter,
  narratedLength,
  type Page,
  type MarkedBlock,
  skipBlocks,
  textLength,
} from '../page/markedBlock';
import { skipNoticePages, skipNotices } from './boilerplate';
import { attachDropCaps } from './dropCaps';
import { findRunningHeads, moveTitlesToTop } from './fixedLayout';
import { skipNoteSections } from './noteSections';
import { skipPrintedContents } from './printedContents';
import { rejoinParagraphs } from './rejoin';
import type { Labels } from './sections';
import { readTypedMarks } from './typedMarks';

/** A longer caption is a paragraph that happens to stand under a picture. */
const LONGEST_CAPTION_CHARS = 250;

/** How many times the rest of the book such matter may be, before it counts as the book itself. */
const LARGEST_PROPORTION: [Matter, number][] = [
  ['caption', 1],
  ['note', 50],
];
const SHORTEST_BOOK_CHARS = 500;

/** Does what a narrator does with a pencil: strikes out what is not read, and mends what is. */
export async function chooseNarration(
  pages: Page[],
  labels: Labels,
  packageFile: PackageFile,
  job: ImportJob,
): Promise<MarkedBlock[]> {
  if (packageFile.isFixedLayout) moveTitlesToTop(pages, labels);
  const blocks = pages.flatMap((page) => page.blocks);
  const steps = [
    () => attachDropCaps(blocks),
    () => skipUnlistedExtras(pages, labels, packageFile),
    () => skipPictureLinks(pages),
    () => readTypedMarks(blocks),
    () => skipNoteSections(blocks, labels),
    () => skipPrintedContents(blocks, labels),
    () => skipGutenbergWrapper(blocks),
    () => skipNoticePages(pages),
    () => skipNotices(blocks, labels),
    () =>
      packageFile.isFixedLayout && skipBlocks([...findRunningHeads(pages, labels)], 'boilerplate'),
    () => restoreMistakenMatter(blocks),
  ];
  for (const step of steps) {
    await job.breathe();
    step();
  }
  await job.breathe();

  const printed = blocks.filter(
    (block) => block.text !== '' || block.kind === 'sceneBreak' || labels.has(block),
  );
  return rejoinParagraphs(printed, labels, packageFile.isFixedLayout);
}

/** Files that are outside the reading order, and that the contents do not offer either. */
function skipUnlistedExtras(pages: Page[], labels: Labels, { spine }: PackageFile): void {
  const extraPaths = new Set(spine.filter((item) => !item.isLinear).map((item) => item.path));
  for (const { path, blocks } of pages) {
    if (extraPaths.has(path) && !blocks.some((block) => labels.has(block)))
      skipBlocks(blocks, 'note');
  }
}

/** A picture on a page of its own has a link that leads back to the text. */
function skipPictureLinks(pages: Page[]): void {
  for (const { blocks, firstPicturePath } of pages) {
    const isLoneLink = blocks.length === 1 && blocks[0].isLink && blocks[0].kind !== 'heading';
    if (firstPicturePath && isLoneLink) skipBlocks(blocks, 'contents');
  }
}

/** A picture book tells its story in captions, and some books mark every page as an extra. */
function restoreMistakenMatter(blocks: MarkedBlock[]): void {
  const narratedChars = narratedLength(blocks);
  for (const [matter, proportion] of LARGEST_PROPORTION) {
    const skipped = blocks.filter((block) => block.matter === matter);
    const isTheBook =
      textLength(skipped) > Math.max(SHORTEST_BOOK_CHARS, narratedChars * proportion);
    for (const block of skipped) {
      if (isTheBook || (matter === 'caption' && block.text.length > LONGEST_CAPTION_CHARS))
        block.skipped = false;
    }
  }
}
