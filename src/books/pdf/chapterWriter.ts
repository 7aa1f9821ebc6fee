import type { Block, ImportJob, ManuscriptChapter } from '../manuscript';
import type { BodyType } from './bodyType';
import { findInterrupted } from './interruptions';
import type { Line } from './line';
import { lastOf } from './lists';
import { startsParagraph, type SetLine } from './paragraphs';
import { toBlocks } from './toBlocks';
import { mayShareStanza } from './verse';
import type { Vocabulary } from './vocabulary';
import { endsSentence } from './wording';

const FRONT_MATTER_TITLE = 'Opening pages';

/** Takes a book's lines in order. Chapters and asides wait for the open paragraph to end. */
interface ChapterWriter {
  addLine(line: SetLine): void;
  addSkipped(text: string): void;
  /** The narrator's own words. They end the open paragraph. */
  addNotice(text: string): void;
  startChapter(title: string): void;
  finish(job: ImportJob): Promise<ManuscriptChapter[]>;
}

/** A passage is one paragraph, or several short ones that may turn out to be a stanza. */
type Entry = { passage: Line[][] } | { aside: Block } | { chapterTitle: string };

export function createChapterWriter(body: BodyType, vocabulary: Vocabulary): ChapterWriter {
  const entries: Entry[] = [];
  const paragraphs: SetLine[][] = [];
  let open: SetLine[] = [];
  let waiting: Entry[] = [];
  let isChapterWaiting = false;

  function addParagraph(lines: SetLine[]): void {
    const last = entries.at(-1);
    if (last && 'passage' in last && mayShareStanza(lastOf(last.passage), lines, body)) {
      last.passage.push(lines);
    } else {
      entries.push({ passage: [lines] });
    }
    paragraphs.push(lines);
  }

  function closeParagraph(): void {
    const interrupted = open.length > 0 ? findInterrupted(paragraphs, open, body) : null;
    if (interrupted) {
      for (const line of open) interrupted.push(line);
    } else if (open.length > 0) {
      addParagraph(open);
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
    addSkipped(text) {
      if (text !== '') waiting.push({ aside: { kind: 'paragraph', text, skipped: true } });
    },
    addNotice(text) {
      closeParagraph();
      entries.push({ aside: { kind: 'paragraph', text, skipped: false } });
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
        const blocks = 'aside' in entry ? [entry.aside] : toBlocks(entry.passage, body, vocabulary);
        for (const block of blocks) {
          if (block.text !== '' || block.kind === 'sceneBreak') lastOf(chapters).blocks.push(block);
        }
        await job.breathe();
      }
      return chapters.filter((chapter) => chapter.blocks.length > 0);
    },
  };
}
