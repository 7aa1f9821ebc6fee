import type { Graph } from './graph';
import { type Found, matchAll, type Pattern } from './match';

const DECODER_INPUTS: Pattern = [
  'Concat',
  'sounds',
  ['Conv', ['Unsqueeze', 'pitch']],
  ['Conv', ['Unsqueeze', 'energy']],
];

/** Where Kokoro's and Kitten's decoders begin. `pitch` and `energy` have two values a frame. */
export function findDecoderInputs(graph: Graph): Found | undefined {
  const [inputs] = matchAll(graph, DECODER_INPUTS);
  return inputs;
}
