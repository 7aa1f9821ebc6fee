import { countSymbols, symbolsOf, type Beat } from './beats';
import { floatTensor, type Engine } from './engines/engine';
import { peakOf, type Sound } from './samples';
import type { LoadedVoice } from './voiceData';

const UNLIMITED_FRAMES = 10_000;
/** The end of the opening silence, in which the first sound already begins. */
const PART_LEAD_IN_FRAMES = 4;
/** This many symbols past a cut are voiced too and then dropped, so that sounds run on into it. */
const OVERLAP_SYMBOLS = 4;

/** The beats of a segment from `from` up to, but not including, `to`. */
export interface Part {
  beats: Beat[];
  from: number;
  to: number;
}

/** A model's own output for a part. */
export interface Take extends Sound {
  peak: number;
  /** The sample at which each beat's tokens start, then the one at which the last beat's end. */
  boundaries: number[];
}

interface Score {
  tokens: number[];
  /** The most frames that each token may last. With none, it is read but not voiced. */
  frameLimits: number[];
  boundaryTokens: number[];
}

function writeScore({ beats, from, to }: Part, engine: Engine): Score {
  const score: Score = { tokens: [], frameLimits: [], boundaryTokens: [] };
  function addTokens(tokens: number[], frameLimit: number): void {
    score.tokens.push(...tokens);
    score.frameLimits.push(...tokens.map(() => frameLimit));
  }
  function addSymbols(symbols: number[], frameLimit: number): void {
    for (const symbol of symbols) addTokens([symbol, ...engine.tokensAfterSymbol], frameLimit);
  }

  const before = symbolsOf(beats.slice(0, from)).slice(-engine.contextSymbols);
  const after = symbolsOf(beats.slice(to)).slice(0, engine.contextSymbols);
  // The silence that we trim also shapes the speech, so a whole segment keeps all of it.
  const leadInFrames = to - from < beats.length ? PART_LEAD_IN_FRAMES : UNLIMITED_FRAMES;

  addTokens(engine.startTokens, leadInFrames);
  addSymbols(before.slice(0, -OVERLAP_SYMBOLS), 0);
  addSymbols(before.slice(-OVERLAP_SYMBOLS), UNLIMITED_FRAMES);
  for (const beat of beats.slice(from, to)) {
    score.boundaryTokens.push(score.tokens.length);
    addSymbols(beat.symbols, UNLIMITED_FRAMES);
  }
  score.boundaryTokens.push(score.tokens.length);
  addSymbols(after.slice(0, OVERLAP_SYMBOLS), UNLIMITED_FRAMES);
  addSymbols(after.slice(OVERLAP_SYMBOLS), 0);
  addTokens(engine.endTokens, after.length > OVERLAP_SYMBOLS ? 0 : UNLIMITED_FRAMES);
  return score;
}

/** Runs the model once. Rejects if what it returns cannot be trusted. */
export async function runModel(voice: LoadedVoice, part: Part): Promise<Take> {
  const { engine, config, styles, session } = voice;
  const { tokens, frameLimits, boundaryTokens } = writeScore(part, engine);
  const { waveform, durations } = await session.run({
    ...engine.inputs({ tokens, segmentSymbols: countSymbols(part.beats), config, styles }),
    frame_limits: floatTensor(frameLimits),
  });
  if (waveform?.type !== 'float32' || durations?.type !== 'float32') {
    throw new Error('The model gave no waveform or no durations');
  }

  const tokenStarts = [0];
  durations.data.forEach((frames, token) => {
    tokenStarts.push(tokenStarts[token] + frames * config.samplesPerFrame);
  });
  if (tokenStarts[tokens.length] !== waveform.data.length) {
    throw new Error("The model's durations do not add up to its audio");
  }
  const peak = peakOf(waveform.data);
  if (!Number.isFinite(peak)) throw new Error('The model gave samples that are not numbers');

  return {
    samples: waveform.data,
    sampleRate: config.sampleRate,
    peak,
    boundaries: boundaryTokens.map((token) => tokenStarts[token]),
  };
}
