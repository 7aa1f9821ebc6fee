import { cleanText } from '../../cleanText';
import { pathOf } from '../container/addresses';
import type { ContentsEntry } from '../container/contents';
import type { Labels } from '../narration/sections';
import type { Page, MarkedBlock } from '../page/markedBlock';
import { isChapterLine, isChapterNumber, isPartNumber } from '../sectionNames';

const PAGE_MARK = /\{(\d+|[ivxlc]+)\}|\[Pg \w+\]/g;
const CAPTIONS_IN_HEADING = 4;

/** Finds the block that each entry of the contents leads to. */
export function placeLabels(pages: Page[], contents: ContentsEntry[]): Labels {
  const places = placesByAddress(pages);
  const placed = new Map<MarkedBlock, ContentsEntry>();

  for (const entry of contents) {
    const exact = places.get(entry.address);
    const place = exact ?? places.get(pathOf(entry.address));
    if (!place) continue;
    const block = exact ? place.block : (blockSaying(place.page, entry.label) ?? place.block);
    const earlier = placed.get(block);
    if (earlier && !exact) continue;

    const label = withoutStrayText(entry.label, place.page, block);
    // A part can start where its first chapter does. Any other earlier entry has no text to name.
    const isInPart = earlier && earlier.depth < entry.depth && !label.includes(earlier.label);
    placed.set(block, { ...entry, label: isInPart ? `${earlier.label} · ${label}` : label });
  }
  const labels = new Map([...placed].map(([block, entry]) => [block, entry.label]));
  joinNumbersToNames(
    pages.flatMap((page) => page.blocks),
    labels,
  );
  return labels;
}

/** Contents made from headings can point past a chapter's number, or list it apart from its name. */
function joinNumbersToNames(blocks: MarkedBlock[], labels: Labels): void {
  for (let index = 1; index < blocks.length; index++) {
    const number = blocks[index - 1];
    const name = labels.get(blocks[index]);
    if (name === undefined || number.kind !== 'heading' || !isChapterNumber(number.text)) continue;
    if (
      isPartNumber(number.text) ||
      isChapterNumber(name) ||
      isChapterLine(name) ||
      /^\d/.test(name)
    )
      continue;

    labels.delete(blocks[index]);
    labels.set(number, labels.has(number) ? `${labels.get(number)} ${name}` : name);
  }
}

function placesByAddress(pages: Page[]): Map<string, { page: Page; block: MarkedBlock }> {
  const places = new Map<string, { page: Page; block: MarkedBlock }>();
  let nextPlace: { page: Page; block: MarkedBlock } | undefined;

  // Backwards, so that a page without text leads on to the next, and the first of two equal ids wins.
  for (const page of [...pages].reverse()) {
    if (nextPlace) for (const anchor of page.trailingAnchors) places.set(anchor, nextPlace);
    for (const block of page.blocks.filter((each) => each.anchors.length > 0).reverse()) {
      nextPlace = { page, block };
      for (const anchor of block.anchors) places.set(anchor, nextPlace);
    }
  }
  return places;
}

/** For a link whose id is not in the file. */
function blockSaying(page: Page, label: string): MarkedBlock | undefined {
  return page.blocks.find(
    ({ text, isLink }) =>
      !isLink && text.length === label.length && text.toLowerCase() === label.toLowerCase(),
  );
}

/** Contents made by a program take in the page numbers and captions that stand in a heading. */
function withoutStrayText(label: string, page: Page, heading: MarkedBlock): string {
  const start = page.blocks.indexOf(heading) + 1;
  let title = label.replace(PAGE_MARK, '');
  for (const block of page.blocks.slice(start, start + CAPTIONS_IN_HEADING)) {
    if (block.matter !== 'caption') continue;
    const shorter = title.replace(cleanText(block.text), '');
    if (shorter.includes(heading.text)) title = shorter;
  }
  return cleanText(title);
}
