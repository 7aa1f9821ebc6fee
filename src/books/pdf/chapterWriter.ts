import type { Block, ImportJob, ManuscriptChapter } from '../manuscript';
import type { BodyType } from './bodyType';
import { findInterrupted } from './interruptions';
import type { Line } from './line';
import { lastOf } from './lists';
import { startsParagraph, type SetLine } from './paragraphs';
import { toBlock } from './toBlock';
import type { Vocabulary } from './vocabulary';
import { endsSentence } from './wording';

const FRONT_MATTER_TITLE = 'Opening pages';

/** Takes a book's lines in order. Chapters and skipped text wait for the open paragraph to end. */
interface ChapterWriter {
  addLine(line: SetLine): void;
  addSkipped(text: string): void;
  startChapter(title: string): void;
  finish(job: ImportJob): Promise<ManuscriptChapter[]>;
}

type Entry = { lines: Line[] } | { skippedText: string } | { chapterTitle: string };

export function createChapterWriter(body: BodyType, vocabulary: Vocabulary): ChapterWriter {
  const entries: Entry[] = [];
  const paragraphs: SetLine[][] = [];
  let open: SetLine[] = [];
  let waiting: Entry[] = [];
  let isChapterWaiting = false;

  function closeParagraph(): void {
    const interrupted = open.length > 0 ? findInterrupted(paragraphs, open, body) : null;
    if (interrupted) {
      for (const line of open) interrupted.push(line);
    } else if (open.length > 0) {
      paragraphs.push(open);
      entries.push({ lines: open });
    }
    for (const entry of waiting) entries.push(entry);
    open = [];
    waiting = [];
    isChapterWaiting = false;
  }

  function belongsToOpen(line: SetLine): boolean {
    if (open.length === 0) return false;
    const above = lastOf(open);
    if (isChapterWaiting && endsSentence(above.text)) return false;
    return !startsParagraph(above, line, body);
  }

  return {
    addLine(line) {
      if (!belongsToOpen(line)) closeParagraph();
      open.push(line);
    },
    addSkipped(skippedText) {
      waiting.push({ skippedText });
    },
    startChapter(chapterTitle) {
      waiting.push({ chapterTitle });
      isChapterWaiting = true;
    },
    async finish(job) {
      closeParagraph();
      const chapters: ManuscriptChapter[] = [{ title: FRONT_MATTER_TITLE, blocks: [] }];
      for (const entry of entries) {
        if ('chapterTitle' in entry) {
          chapters.push({ title: entry.chapterTitle, blocks: [] });
          continue;
        }
        const block: Block =
          'lines' in entry
            ? toBlock(entry.lines, body, vocabulary)
            : { kind: 'paragraph', text: entry.skippedText, skipped: true };
        if (block.text !== '' || block.kind === 'sceneBreak') lastOf(chapters).blocks.push(block);
        await job.breathe();
      }
      return chapters.filter((chapter) => chapter.blocks.length > 0);
    },
  };
}
