import type { PrintedWord, PronouncedWord, SpokenWord } from '../../types/speech';

export type PackId =
  'en-us' | 'en-gb' | 'es' | 'fr' | 'de' | 'it' | 'pt' | 'nl' | 'pl' | 'ru' | 'hi' | 'zh' | 'ja';

export interface Pronouncer {
  /** The printed words of a segment, also in scripts that put no space between them. */
  findWords(text: string): PrintedWord[];
  /** Takes a whole sentence, because a word's sounds depend on its neighbours. */
  pronounce(words: SpokenWord[]): PronouncedWord[];
}
