import { countSymbols } from './beats';
import { middleCut } from './cuts';
import type { Engine } from './engines/engine';
import { joinSpeech } from './joinSpeech';
import { runModel } from './runModel';
import { amplify, audibleSpan, millisecondsIn, quietestPoint, samplesIn } from './samples';
import type { Part } from './score';
import type { Speech } from './speaker';
import type { LoadedVoice } from './voiceData';

/** About 30 dB under speech, once the voice's gain is applied. */
const SILENCE_LEVEL = 0.003;
/** Kept around the audible part, for a soft first sound and the last one's decay. */
const ONSET_MS = 15;
const DECAY_MS = 40;
/** How far before a word's start a cut may move to find a quiet moment. */
const CUT_REACH_MS = 35;
/** About the length of a sentence's loud start. */
const LOUD_START_SYMBOLS = 12;

/** The factor that makes an opening as loud as it is in its whole sentence. */
function openingLift({ beats, from, to }: Part, { openingLiftDb }: Engine): number {
  if (from > 0 || to === beats.length) return 1;
  const loudShare = Math.min(1, LOUD_START_SYMBOLS / countSymbols(beats.slice(0, to)));
  return 10 ** ((openingLiftDb * loudShare) / 20);
}

async function renderOnce(voice: LoadedVoice, part: Part): Promise<Speech> {
  const { beats, from, to } = part;
  const { gain, sampleRate } = voice.config;
  const take = await runModel(voice, part);

  const audible = audibleSpan(take, SILENCE_LEVEL / gain);
  if (audible.start === audible.end) throw new Error('The model gave only silence');

  const lead = samplesIn(voice.engine.wordLeadMs, sampleRate);
  const heardAt = take.boundaries.map((boundary) => boundary - lead);
  const reach = samplesIn(CUT_REACH_MS, sampleRate);
  const cutNear = (sample: number): number => quietestPoint(take, sample - reach, sample);
  const start =
    from > 0 ? cutNear(heardAt[0]) : Math.max(0, audible.start - samplesIn(ONSET_MS, sampleRate));
  const end =
    to < beats.length ? cutNear(heardAt[to - from]) : audible.end + samplesIn(DECAY_MS, sampleRate);

  const samples = take.samples.subarray(start, end);
  amplify({ samples, sampleRate }, gain * openingLift(part, voice.engine), take.peak);

  const durationMs = millisecondsIn(samples.length, sampleRate);
  const timesMs = heardAt.map((sample) =>
    Math.min(millisecondsIn(Math.max(0, sample - start), sampleRate), durationMs),
  );
  const wordTimings = beats.slice(from, to).map(({ word }, index) => ({
    w: word.text,
    charOffset: word.offset,
    startMs: timesMs[index],
    endMs: timesMs[index + 1],
  }));
  return { samples, sampleRate, durationMs, wordTimings };
}

async function renderHalves(voice: LoadedVoice, part: Part): Promise<Speech> {
  const middle = part.from + middleCut(part.beats.slice(part.from, part.to));
  return joinSpeech([
    await renderPart(voice, { ...part, to: middle }),
    await renderPart(voice, { ...part, from: middle }),
  ]);
}

/**
 * Speech with a timing for each beat and no silence at the segment's ends. A part that is too long
 * or that fails is rendered in halves, and only the failure of a single beat is passed on.
 */
export async function renderPart(voice: LoadedVoice, part: Part): Promise<Speech> {
  const beats = part.beats.slice(part.from, part.to);
  if (beats.length === 1) return renderOnce(voice, part);
  if (countSymbols(beats) > voice.engine.maxSymbols) return renderHalves(voice, part);
  return renderOnce(voice, part).catch(() => renderHalves(voice, part));
}
