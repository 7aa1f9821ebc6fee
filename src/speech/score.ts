import { countSymbols, symbolIds, symbolsOf, type Beat } from './beats';
import type { VoiceData } from './voiceData';

/** Frame limits: more than any token takes, and none, for one that is read but not voiced. */
const VOICED = 10_000;
const UNVOICED = 0;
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

/** What a model is given for a part: the part itself, and its neighbours for their tune. */
interface Score {
  tokens: number[];
  /** The most frames that each token may last. */
  frameLimits: number[];
  /** The index of each beat's first token, then that of the token after the last beat. */
  boundaryTokens: number[];
}

export function writeScore({ beats, from, to }: Part, voice: VoiceData): Score {
  const { engine, config, language } = voice;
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
  const preamble = symbolIds(engine.preambles?.[language] ?? '', config.tokenIds);
  // The silence that we trim also shapes the speech, so a whole segment keeps all of it.
  const leadInFrames = from === 0 && to === beats.length ? VOICED : PART_LEAD_IN_FRAMES;
  const isVoicedToEnd = after.length <= OVERLAP_SYMBOLS;

  if (countSymbols(beats) < preamble.length) {
    addTokens(engine.startTokens, UNVOICED);
    addSymbols(preamble, UNVOICED);
    addSymbols(symbolIds(' ', config.tokenIds), leadInFrames);
  } else {
    addTokens(engine.startTokens, leadInFrames);
  }
  addSymbols(before.slice(0, -OVERLAP_SYMBOLS), UNVOICED);
  addSymbols(before.slice(-OVERLAP_SYMBOLS), VOICED);
  for (const beat of beats.slice(from, to)) {
    score.boundaryTokens.push(score.tokens.length);
    addSymbols(beat.symbols, VOICED);
  }
  score.boundaryTokens.push(score.tokens.length);
  addSymbols(after.slice(0, OVERLAP_SYMBOLS), VOICED);
  addSymbols(after.slice(OVERLAP_SYMBOLS), UNVOICED);
  addTokens(engine.endTokens, isVoicedToEnd ? VOICED : UNVOICED);
  return score;
}
