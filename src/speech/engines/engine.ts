import type { Tensor } from '../../types/onnx';
import type { VoiceConfig } from '../voiceConfig';

export interface EngineRequest {
  tokens: number[];
  /** The length of the whole segment, of which `tokens` may be a part. */
  segmentSymbols: number;
  config: VoiceConfig;
  /** The voice's style file; empty for an engine that has none. */
  styles: Float32Array;
}

/** All that differs between families of models. */
export interface Engine {
  startTokens: number[];
  tokensAfterSymbol: number[];
  endTokens: number[];
  /** The most symbols to voice in one run, which bounds its memory and how long a tap waits. */
  maxSymbols: number;
  /** How much it reads, unvoiced, on each side of a part, to give the part its sentence's tune. */
  contextSymbols: number;
  /** By language, the symbols of a sentence that it reads, unvoiced, before any shorter segment. */
  preambles?: Record<string, string | undefined>;
  /** How long before its first token a word is heard, as `bench speech` measures it. */
  wordLeadMs: number;
  /** The least share of a segment that plays for as long as the next part takes to render. */
  openingShare: number;
  /**
   * What the shortest opening must be turned up by. A sentence starts louder than it goes on, which
   * is lost on a model that brings each run to one level.
   */
  openingLiftDb: number;
  inputs(request: EngineRequest): Record<string, Tensor>;
}

// Both copy their values: the phone's runtime ignores a view's offset into its buffer.

export function floatTensor(values: ArrayLike<number>, dims = [values.length]): Tensor {
  return { type: 'float32', data: new Float32Array(values), dims };
}

export function integerTensor(values: number[], dims = [values.length]): Tensor {
  return { type: 'int64', data: new BigInt64Array(values.map((value) => BigInt(value))), dims };
}
