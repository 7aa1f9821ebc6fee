import type { SegmentEnding } from '../types/book';
import type { PrintedWord } from '../types/speech';
import { toBeats, type Beat } from './beats';
import { openingLength } from './cuts';
import type { SpeechRequest } from './speaker';
import { spokenForm } from './spoken/spokenForm';
import type { VoiceData } from './voiceData';

/** A segment worked out for one voice. */
export interface Script {
  words: PrintedWord[];
  beats: Beat[];
  ending: SegmentEnding;
}

export function writeScript(voice: VoiceData, request: SpeechRequest): Script {
  const { language, pronouncer, config } = voice;
  const { text, kind, ending, respellings } = request;
  const words = pronouncer.findWords(text);
  // Even a blank segment is one word, so that every clip has a timing.
  if (words.length === 0) return { words: [{ text, offset: 0 }], beats: [], ending };

  const spoken = spokenForm(words, { text, language, kind, respellings });
  return { words, beats: toBeats(pronouncer.pronounce(spoken), ending, config), ending };
}

/** The first beat of a word, or of the next word that has one. `beats.length` if none does. */
export function firstBeatOf({ words, beats }: Script, wordIndex: number): number {
  const offset = words[wordIndex]?.offset ?? Infinity;
  const first = beats.findIndex(({ word }) => word.offset >= offset);
  return first === -1 ? beats.length : first;
}

/** The index of the word that follows an opening from `fromWord`. `words.length` if none does. */
export function findOpeningEnd(script: Script, fromWord: number, share: number): number {
  const { words } = script;
  const beats = script.beats.slice(firstBeatOf(script, fromWord));
  if (beats.length === 0) return words.length;

  // The best cut may fall inside a printed word, such as a number, which the opening then finishes.
  const lastWord = beats[openingLength(beats, share) - 1].word;
  const nextWord = beats.find(({ word }) => word.offset > lastWord.offset)?.word;
  return nextWord ? words.findIndex(({ offset }) => offset === nextWord.offset) : words.length;
}
