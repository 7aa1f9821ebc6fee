import { toCardinal } from 'n2words/en-US';
import type { SegmentKind } from '../../types/book';
import type { PrintedWord, SpokenWord } from '../../types/speech';

interface Reading {
  language: string;
  kind: SegmentKind;
  respellings: ReadonlyMap<string, string>;
}

export function spokenForm(words: PrintedWord[], reading: Reading): SpokenWord[] {
  return words.map((word) => ({
    ...word,
    spoken: word.text.replace(/\d{1,12}/g, (digits) => toCardinal(digits)),
  }));
}
