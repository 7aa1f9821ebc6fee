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
  if (words.length === 0) return { words: [{ text, offset: 0 }], beats: [], ending };

  const pronounced = pronouncer.pronounce(spokenForm(words, { language, kind, respellings }));
  return { words, beats: toBeats(pronounced, ending, config), ending };
}

/** The first beat of a word, or of the next word that has one. `beats.length` if none does. */
export function firstBeatOf({ words, beats }: Script, wordIndex: number): number {
  const offset = words[wordIndex]?.offset ?? Infinity;
  return beats.filter((beat) => beat.word.offset < offset).length;
}

export function findOpeningEnd(script: Script, fromWord: number, share: number): number {
  const { words } = script;
  const beats = script.beats.slice(firstBeatOf(script, fromWord));
  const lastBeat = beats[openingLength(beats, share) - 1];
  const nextBeat = beats.find((beat) => beat.word.offset > lastBeat.word.offset);
  return nextBeat ? words.findIndex((word) => word.offset === nextBeat.word.offset) : words.length;
}
