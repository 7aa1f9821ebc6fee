import { findBook } from '../../db/books';
import { listChapters } from '../../db/chapters';
import { type Chunk, readDurationsBySegment } from '../../db/chunks';
import { listSegments } from '../../db/segments';
import type { Book, Chapter, Place } from '../../types/book';
import type { PlayerParts } from '../player';
import type { Paces } from '../rendering/paces';
import { createTimedChapter, type Passage, type TimedChapter } from './timedChapter';
import { typicalChapterMs, typicalTextMs } from './typicalLength';

const CHAPTERS_KEPT = 4;

/** One book in one voice. Only a few chapters' segments are in memory at a time. */
export interface Narration {
  book: Book;
  chapters: Chapter[];
  /** The book's own voice, or else the one last chosen. */
  voiceId: string | null;
  chapterAt(chapterIndex: number): Promise<TimedChapter>;
  passageAt(place: Place): Promise<Passage>;
  estimatedLengthMs(chapter: Chapter): number;
  estimatedMsAfter(chapter: Chapter): number;
  /** Takes note of a clip that has just been cached, if it is one of this narration's. */
  measure(chunk: Chunk): void;
}

export type NarrationParts = Pick<PlayerParts, 'db' | 'settings'> & { paces: Paces };

export async function openNarration(
  { db, settings, paces }: NarrationParts,
  bookId: string,
): Promise<Narration> {
  const book = await findBook(db, bookId);
  if (!book) throw new Error('The book is not in the library');
  const { language } = book;
  const chapters = await listChapters(db, bookId);
  const voiceId = book.voiceId ?? settings.getState().activeVoiceId;
  // Taken once, so that the times on screen do not shift as more is learned of the voice.
  const stretch = voiceId ? paces.stretchOf(voiceId) : 1;
  let kept: TimedChapter[] = [];

  const estimatedLengthMs = (chapter: Chapter): number => typicalChapterMs(chapter) * stretch;
  let bookLengthMs = 0;
  const chapterEndsMs = chapters.map((chapter) => (bookLengthMs += estimatedLengthMs(chapter)));

  async function loadChapter(chapter: Chapter): Promise<TimedChapter> {
    return createTimedChapter(
      chapter,
      await listSegments(db, chapter.id),
      await readDurationsBySegment(db, chapter.id, voiceId),
      (segment) => typicalTextMs(segment.text.length, language) * stretch,
    );
  }

  async function chapterAt(chapterIndex: number): Promise<TimedChapter> {
    const chapter =
      kept.find(({ index }) => index === chapterIndex) ??
      (await loadChapter(chapters[chapterIndex]));
    kept = [chapter, ...kept.filter(({ index }) => index !== chapterIndex)].slice(0, CHAPTERS_KEPT);
    return chapter;
  }

  return {
    book,
    chapters,
    voiceId,
    chapterAt,
    async passageAt({ chapterIndex, segmentIndex }) {
      const chapter = await chapterAt(chapterIndex);
      const segment = chapter.segments[segmentIndex];
      if (!segment) throw new RangeError('The place is outside its chapter');
      return { chapter, segment };
    },
    estimatedLengthMs,
    estimatedMsAfter: (chapter) => bookLengthMs - chapterEndsMs[chapter.index],
    measure(chunk) {
      if (chunk.voiceId !== voiceId) return;
      kept.find(({ id }) => id === chunk.chapterId)?.measure(chunk.segmentId, chunk.durationMs);
    },
  };
}
