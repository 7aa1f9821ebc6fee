import { findSearchText, type SearchText } from '../../db/searchTexts';
import { findSegmentTexts } from '../../db/segments';
import type { Place } from '../../types/book';
import type { SearchResult } from '../../types/library';
import type { Sql } from '../../types/sqlite';
import { cleanText } from '../cleanText';
import { foldText, unfoldOffset } from './foldText';

const DEFAULT_RESULT_COUNT = 30;

export interface SearchOptions {
  /** The last result so far, to get the ones after it. */
  after?: Place;
  /** Fewer results than this means that there are no more. */
  limit?: number;
}

interface Match {
  segmentIndex: number;
  /** In the segment's folded text. */
  offset: number;
}

export function searchTextOf(segments: { text: string }[]): string {
  return foldText(segments.map(({ text }) => text.split('\n').join(' ')).join('\n'));
}

/** The segments that hold the query, in reading order. SQLite does the scanning, off the JS thread. */
export async function searchBook(
  sql: Sql,
  bookId: string,
  query: string,
  { after, limit = DEFAULT_RESULT_COUNT }: SearchOptions = {},
): Promise<SearchResult[]> {
  const phrase = cleanText(foldText(query));
  const results: SearchResult[] = [];
  let nextChapterIndex = after?.chapterIndex ?? 0;

  while (phrase !== '' && results.length < limit) {
    const chapter = await findSearchText(sql, bookId, nextChapterIndex, phrase);
    if (!chapter) break;
    const lastSeen = chapter.chapterIndex === after?.chapterIndex ? after.segmentIndex : -1;
    const matches = firstMatchOfEachSegment(chapter.text, phrase)
      .filter((match) => match.segmentIndex > lastSeen)
      .slice(0, limit - results.length);
    results.push(...(await toResults(sql, chapter, matches, phrase.length)));
    nextChapterIndex = chapter.chapterIndex + 1;
  }
  return results;
}

function firstMatchOfEachSegment(searchText: string, phrase: string): Match[] {
  const lines = searchText.split('\n');
  const runningText = lines.join(' ');
  const matches: Match[] = [];
  let found = runningText.indexOf(phrase);
  let lineStart = 0;

  for (let segmentIndex = 0; found !== -1; segmentIndex++) {
    const nextLineStart = lineStart + lines[segmentIndex].length + 1;
    if (found < nextLineStart) {
      matches.push({ segmentIndex, offset: found - lineStart });
      found = runningText.indexOf(phrase, nextLineStart);
    }
    lineStart = nextLineStart;
  }
  return matches;
}

async function toResults(
  sql: Sql,
  { chapterId, chapterIndex, chapterTitle }: SearchText,
  matches: Match[],
  phraseLength: number,
): Promise<SearchResult[]> {
  const sentences = await findSegmentTexts(
    sql,
    chapterId,
    matches.map((match) => match.segmentIndex),
  );
  return matches.map(({ segmentIndex, offset }) => {
    const sentence = sentences.get(segmentIndex) ?? '';
    return {
      chapterIndex,
      segmentIndex,
      chapterTitle,
      sentence,
      matchStart: unfoldOffset(sentence, offset),
      matchEnd: unfoldOffset(sentence, offset + phraseLength),
    };
  });
}
