import { countSymbols } from './beats';
import { floatTensor } from './engines/engine';
import { peakOf, type Sound } from './samples';
import { writeScore, type Part } from './score';
import type { LoadedVoice } from './voiceData';

/** A model's own output for a part. */
interface Take extends Sound {
  peak: number;
  /** The sample at which each beat's tokens start, then the one at which the last beat's end. */
  boundaries: number[];
}

/** Runs the model once. Rejects if what it returns cannot be trusted. */
export async function runModel(voice: LoadedVoice, part: Part): Promise<Take> {
  const { engine, config, styles, session } = voice;
  const { tokens, frameLimits, boundaryTokens } = writeScore(part, voice);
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
