import type { OutlineEntry } from '../../types/pdf';
import type { ImportJob, ManuscriptChapter } from '../manuscript';
import { measureBodyType } from './bodyType';
import { createChapterWriter } from './chapterWriter';
import { attachDropCaps } from './dropCaps';
import { separateFootnotes } from './footnotes';
import { findFurniture } from './furniture';
import { joinLines } from './joinLines';
import type { Line } from './line';
import { groupNeighbours } from './lists';
import { openingLabel } from './noteMarks';
import { findOpeningLine } from './openingLine';
import { planChapters } from './outline';
import { measureMargins } from './paragraphs';
import { findPrintedContents } from './printedContents';
import { inReadingOrder } from './readingOrder';
import { mendScrambledCase } from './scrambledCase';
import type { Sheet } from './sheet';
import { gatherVocabulary, type Vocabulary } from './vocabulary';
import { endsSentence } from './wording';

const LEADER = /(?: ?\.){4,} ?/g;

/** Turns a book's pages into its chapters: first learns how it is set, then reads it through. */
export async function layOut(
  sheets: Sheet[],
  outline: OutlineEntry[],
  job: ImportJob,
): Promise<ManuscriptChapter[]> {
  const body = await measureBodyType(sheets, job);
  const vocabulary = await gatherVocabulary(sheets, job);
  await mendScrambledCase(sheets, vocabulary, job);
  const furniture = await findFurniture(sheets, body, job);
  const starts = planChapters(outline, sheets.length);
  const writer = createChapterWriter(body, vocabulary);
  const stamps = new Set<string>();
  let lastNote: Line | undefined;
  let contents = new Set<Line>();

  for (const [pageIndex, sheet] of sheets.entries()) {
    const printed = sheet.lines.filter((line) => !furniture.has(line));
    const { text, notes } = separateFootnotes(printed, body, lastNote);
    const lines = measureMargins(inReadingOrder(attachDropCaps(text, vocabulary)));
    contents = new Set(findPrintedContents(lines, contents.size > 0));
    lastNote = notes[notes.length - 1];

    const titles = new Map(
      starts
        .filter((start) => start.pageIndex === pageIndex)
        .map((start) => [findOpeningLine(start, lines, sheet), start.title]),
    );
    const startChapterAt = (lineIndex: number): void => {
      const title = titles.get(lineIndex);
      if (title) writer.startChapter(title);
    };
    lines.forEach((line, lineIndex) => {
      startChapterAt(lineIndex);
      if (contents.has(line)) writer.addSkipped(line.text.replace(LEADER, ' … '));
      else writer.addLine(line);
    });

    for (const note of spellNotes(notes, vocabulary)) writer.addSkipped(note);
    if (!stamps.has(sheet.crosswiseText)) writer.addSkipped(sheet.crosswiseText);
    stamps.add(sheet.crosswiseText);
    startChapterAt(lines.length);
    if (sheet.isDamaged) {
      writer.addNotice(`Page ${pageIndex + 1} is damaged and can’t be read.`);
    }
    await job.breathe();
  }
  return writer.finish(job);
}

function spellNotes(lines: Line[], vocabulary: Vocabulary): string[] {
  const texts = inReadingOrder(lines).map((line) => line.text);
  const continuesNote = (above: string, text: string): boolean =>
    openingLabel(text) === null || (/^\d/.test(text) && !endsSentence(above));
  return groupNeighbours(texts, continuesNote).map((note) => joinLines(note, vocabulary));
}
