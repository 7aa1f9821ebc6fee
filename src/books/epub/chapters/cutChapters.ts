import type { ManuscriptChapter } from '../../manuscript';
import { isNarrated } from '../../narratedChapters';
import { isHeading, type Labels } from '../narration/sections';
import { narratedLength, type MarkedBlock } from '../page/markedBlock';
import {
  isChapterLine,
  isChapterNumber,
  isContentsName,
  isCoverName,
  isNotesName,
  looksLikeHeading,
} from '../sectionNames';
import { cutBefore, findOpenings, LARGEST_CHAPTER_SHARE } from './findOpenings';

/** About an hour of speech. A shorter chapter is believed, however much of the book it is. */
const LONGEST_BELIEVED_CHAPTER_CHARS = 50_000;
const MOST_TITLE_LINES = 3;
const OPENING_WORDS = /^.{1,40}(?=\s|$)|^.{20}/u;

/** Cuts at the entries of the contents, and by headings where those leave the book in one piece. */
export function cutChapters(
  blocks: MarkedBlock[],
  labels: Labels,
  isFixedLayout: boolean,
): ManuscriptChapter[] {
  const listed = cutBefore(blocks, (block) => labels.has(block));
  const totalChars = narratedLength(blocks);
  const usefulEntryCount = listed.filter(
    (piece) => labels.has(piece[0]) && piece.some(isNarrated),
  ).length;

  const pieces = listed.flatMap((piece) => {
    const chars = narratedLength(piece);
    const isMostOfBook = chars > totalChars * LARGEST_CHAPTER_SHARE;
    if (!isMostOfBook || (usefulEntryCount > 1 && chars <= LONGEST_BELIEVED_CHAPTER_CHARS))
      return [piece];
    const openings = findOpenings(piece, isFixedLayout);
    return cutBefore(piece, (block) => openings.has(block));
  });

  const firstNarrated = pieces.find((piece) => piece.some(isNarrated));
  return pieces.map((piece) => {
    const label = usableLabel(piece[0], labels);
    const heading = markOpeningLines(piece, label);

    // The one entry of useless contents names the book, not its first chapter.
    const title =
      usefulEntryCount <= 1 && pieces.length > listed.length ? heading || label : label || heading;
    // An opening without a name takes the book's title when it is stored.
    return { title: title || (piece === firstNarrated ? '' : openingWords(piece)), blocks: piece };
  });
}

function openingWords(piece: MarkedBlock[]): string {
  const text = piece.find(isNarrated)?.text ?? '';
  const words = OPENING_WORDS.exec(text)?.[0] ?? '';
  return words === text ? text : `${words}…`;
}

/** A label for matter that is not narrated does not name the text that happens to follow it. */
function usableLabel(first: MarkedBlock, labels: Labels): string {
  const label = labels.get(first) ?? '';
  const namesSkippedMatter =
    first.skipped && (isContentsName(label) || isNotesName(label) || label === first.text);
  return namesSkippedMatter || isCoverName(label) ? '' : label;
}

/** Makes headings of the lines that title a chapter, however they were marked up, and joins them. */
function markOpeningLines(piece: MarkedBlock[], label: string): string {
  const lines: string[] = [];
  for (const block of piece) {
    const followsNumber = lines.length > 0 && isChapterNumber(lines[lines.length - 1]);
    // Some editions print the chapter's name in the margin, as a note.
    const isNameInMargin =
      followsNumber &&
      block.matter === 'note' &&
      /^\p{Lu}/u.test(block.text) &&
      looksLikeHeading(block.text);
    if (isNameInMargin) block.skipped = false;
    if (!isNarrated(block)) continue;

    const text = block.text.split('\n').join(' ');
    const isName =
      looksLikeHeading(block.text) &&
      (followsNumber || label.toLowerCase().includes(text.toLowerCase()));
    if (!isHeading(block) && !isName && !isChapterLine(text) && !isChapterNumber(text)) break;

    block.kind = 'heading';
    block.text = text;
    if (lines.push(text) === MOST_TITLE_LINES) break;
  }
  const lastNumber = lines.findLastIndex(isChapterNumber);
  return lines.slice(0, lastNumber + 2).join(' ');
}
