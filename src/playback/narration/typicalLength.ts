import type { Chapter } from '../../types/book';

const MS_PER_WORD = 360;
const MS_PER_LETTER = 65;
/** In these a character is a syllable or more. */
const MS_PER_CHARACTER: Record<string, number | undefined> = { zh: 220, ja: 160, ko: 140 };

/** How long an average narrator takes over that many characters, pauses included. */
export function typicalTextMs(characterCount: number, language: string): number {
  return characterCount * (MS_PER_CHARACTER[language] ?? MS_PER_LETTER);
}

export function typicalChapterMs(chapter: Chapter): number {
  return chapter.wordCount * MS_PER_WORD;
}
