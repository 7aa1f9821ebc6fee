import type { Convolution } from '../convolution';
import type { Graph, Value } from '../graph';
import { lengthAlong } from '../signal';

interface Lengths {
  /** How many moments the convolution puts out. */
  wanted: Value;
  /** How many more fill the last tile. They are computed from zeros, and cut off. */
  spare: Value;
}

/**
 * A convolution with dilation 3 is three plain ones, each on every third moment. So `dilation`
 * tiles lie interleaved, and the output grows in spans of `tileOutputs * dilation` moments.
 */
export function tiledLengths(
  graph: Graph,
  signal: Value,
  timeAxis: number,
  layer: Convolution,
  tileOutputs: number,
): Lengths {
  const growth = layer.padBefore + layer.padAfter - (layer.taps - 1) * layer.dilation;
  const wanted = graph.add('Add', [lengthAlong(graph, signal, timeAxis), growth]);
  const spare = graph.add('Mod', [graph.add('Neg', [wanted]), tileOutputs * layer.dilation]);
  return { wanted, spare };
}
