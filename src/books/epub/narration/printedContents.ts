import { type MarkedBlock, skipBlocks, STYLED_RANK } from '../page/markedBlock';
import { isChapterLine, isContentsName, looksLikeHeading } from '../sectionNames';
import { isHeading, isNamed, type Labels, sectionAt } from './sections';

const SHORTEST_LIST_LINKS = 3;
const LONGEST_ENTRY_CHARS = 150;
const LONGEST_TERSE_ENTRY_WORDS = 4;
const DIALOGUE = /^[“"‘«—–-][^]*[.!?…”"’»]$/;
const COLUMN_TITLES = /^(chap(ter|\.)?\s)?(facing )?pages?\.?$/i;
/** Converters of plain text can run a whole list together, as one heading. */
const RUN_OF_NUMERALS = /\bI\b.*\bII\b.*\bIII\b/;
const INDEX_LETTER = /^\p{Lu}$/u;
const INDEX_ENTRY = /, \d+([-–]\d+)?\.?$/;
const NUMBERED_ENTRY = /^(\d+|[IVXLC]+\b[.:\n])|\b(\d+|[ivx]+)\.?$/;

/** A contents list, a list of pictures or an index, as printed among the pages. */
export function skipPrintedContents(blocks: MarkedBlock[], labels: Labels): void {
  let linkRun: MarkedBlock[] = [];
  let listEnd = 0;

  function endLinkRun(): void {
    const targets = new Set(linkRun.flatMap((block) => block.links));
    if (targets.size >= SHORTEST_LIST_LINKS) skipBlocks(linkRun, 'contents');
    linkRun = [];
  }

  blocks.forEach((block, index) => {
    if (index >= listEnd && isNamed(block, labels, isContentsName)) {
      const list = namedListAt(blocks, labels, index);
      skipBlocks(list, 'contents');
      listEnd = index + list.length;
    }
    // A way back to the contents, as some books have after each chapter.
    if (block.isLink && isContentsName(block.text)) skipBlocks([block], 'contents');
    if (isLinkedEntry(block) && !(isHeading(block) && labels.has(block))) linkRun.push(block);
    else if (linkRun.length > 0) endLinkRun();
  });
  endLinkRun();
}

function isLinkedEntry({ isLink, isListed, links, text }: MarkedBlock): boolean {
  // In a table, often only the page number is a link.
  const isLinkedRow =
    isListed && links.length > 0 && text.includes('\n') && text.length <= LONGEST_ENTRY_CHARS;
  return (
    isLink || (isLinkedRow && NUMBERED_ENTRY.test(text)) || (isListed && COLUMN_TITLES.test(text))
  );
}

function looksLikeEntry(block: MarkedBlock): boolean {
  const { text } = block;
  if (block.skipped || block.isListed || block.links.length > 0 || text === '') return true;
  if (DIALOGUE.test(text) && !NUMBERED_ENTRY.test(text)) return false;
  return text.split('\n').every(isEntryLine);
}

function isEntryLine(line: string): boolean {
  if (line.length > LONGEST_ENTRY_CHARS) return false;
  const lowerCaseWords = line.match(/ \p{Ll}/gu)?.length ?? 0;
  return (
    looksLikeHeading(line) ||
    NUMBERED_ENTRY.test(line) ||
    lowerCaseWords <= LONGEST_TERSE_ENTRY_WORDS
  );
}

/** The list's title and entries; nothing when no list follows the title. */
function namedListAt(blocks: MarkedBlock[], labels: Labels, start: number): MarkedBlock[] {
  const linkedTo = new Set<string>();
  let firstEntry: string | undefined;
  let endsAtProse = false;

  const list = sectionAt(blocks, labels, start, (block, index) => {
    if (isHeading(block) && RUN_OF_NUMERALS.test(block.text)) return false;
    if (INDEX_LETTER.test(block.text) && continuesIndex(blocks[index + 1])) return false;
    const isTrueHeading =
      isHeading(block) && block.headingRank < STYLED_RANK.large && !block.isLink;
    const repeatsFirstEntry = block.links.length === 0 && block.text.toLowerCase() === firstEntry;
    const isListedPlace = block.anchors.some((anchor) => linkedTo.has(anchor));
    if (
      isListedPlace ||
      repeatsFirstEntry ||
      (isTrueHeading && !headsMoreEntries(blocks[index + 1]))
    )
      return true;

    block.links.forEach((link) => linkedTo.add(link));
    if (block.text !== '' && !block.isListed) firstEntry ??= block.text.toLowerCase();
    endsAtProse = !looksLikeEntry(block);
    return endsAtProse;
  });

  // The short lines just before the prose are its heading, not entries.
  if (endsAtProse) dropOpeningOfProse(list);
  return list.length > 1 ? list : [];
}

/** A part's name can stand between the entries, as a heading. */
function headsMoreEntries(next: MarkedBlock | undefined): boolean {
  return next !== undefined && (isLinkedEntry(next) || next.matter === 'contents');
}

/** An index has a heading for each letter, even for one that no word starts with. */
function continuesIndex(next: MarkedBlock | undefined): boolean {
  if (!next) return false;
  const isLinkedItem = next.isListed && next.links.length > 0;
  return isLinkedItem || INDEX_ENTRY.test(next.text) || INDEX_LETTER.test(next.text);
}

function dropOpeningOfProse(list: MarkedBlock[]): void {
  const isSureEntry = (block: MarkedBlock): boolean => block.isListed || block.links.length > 0;
  const lastSure = list.findLastIndex(isSureEntry);
  const lastTitle = list.findLastIndex((block) => isHeading(block) || isChapterLine(block.text));
  if (lastSure > 0) list.length = lastSure + 1;
  else list.length = lastTitle > 0 ? lastTitle : list.length - 1;
}
