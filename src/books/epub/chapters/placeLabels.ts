import { cleanText } from '../../cleanText';
import { pathOf } from '../container/addresses';
import type { ContentsEntry } from '../container/contents';
import type { Labels } from '../narration/sections';
import type { Page, MarkedBlock } from '../page/markedBlock';
import { isChapterLine, isChapterNumber, isPartNumber } from '../sectionNames';

const PAGE_MARK = /\{(\d+|[ivxlc]+)\}|\[Pg \w+\]/g;
const CAPTIONS_IN_HEADING = 4;

interface Place {
  page: Page;
  /** Among the page's blocks. */
  index: number;
}

/** Finds the block that each entry of the contents leads to. */
export function placeLabels(pages: Page[], contents: ContentsEntry[]): Labels {
  const places = placesByAddress(pages);
  const placeSaying = createTextFinder();
  const placed = new Map<MarkedBlock, ContentsEntry>();

  for (const entry of contents) {
    const exact = places.get(entry.address);
    const fileStart = places.get(pathOf(entry.address));
    const place = exact ?? (fileStart && placeSaying(fileStart.page, entry.label)) ?? fileStart;
    if (!place) continue;
    const block = place.page.blocks[place.index];
    const earlier = placed.get(block);
    if (earlier && !exact) continue;

    const label = withoutStrayText(entry.label, place);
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
    if (name === undefined || !isChapterNumber(number.text)) continue;
    if (number.kind !== 'heading' && !labels.has(number)) continue;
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

function placesByAddress(pages: Page[]): Map<string, Place> {
  const places = new Map<string, Place>();
  let nextPlace: Place | undefined;

  // Backwards, so that a page without text leads on to the next, and the first of two equal ids wins.
  for (const page of [...pages].reverse()) {
    if (nextPlace) for (const anchor of page.trailingAnchors) places.set(anchor, nextPlace);
    for (let index = page.blocks.length - 1; index >= 0; index--) {
      for (const anchor of page.blocks[index].anchors) {
        nextPlace = { page, index };
        places.set(anchor, nextPlace);
      }
    }
  }
  return places;
}

/** For a link whose id is not in the file. Thousands of them can lead into one file. */
function createTextFinder(): (page: Page, text: string) => Place | undefined {
  const placesByPage = new Map<Page, Map<string, Place>>();
  return (page, text) => {
    if (!placesByPage.has(page)) placesByPage.set(page, placesByText(page));
    return placesByPage.get(page)?.get(text.toLowerCase());
  };
}

function placesByText(page: Page): Map<string, Place> {
  const places = new Map<string, Place>();
  page.blocks.forEach((block, index) => {
    const text = block.text.toLowerCase();
    if (!block.isLink && !places.has(text)) places.set(text, { page, index });
  });
  return places;
}

/** Contents made by a program take in the page numbers and captions that stand in a heading. */
function withoutStrayText(label: string, { page, index }: Place): string {
  const [heading, ...following] = page.blocks.slice(index, index + 1 + CAPTIONS_IN_HEADING);
  let title = label.replace(PAGE_MARK, '');
  for (const block of following) {
    if (block.matter !== 'caption') continue;
    const shorter = title.replace(cleanText(block.text), '');
    if (shorter.includes(heading.text)) title = shorter;
  }
  return cleanText(title);
}
