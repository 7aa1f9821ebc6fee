import type { Convolution } from '../convolution';
import type { Graph, Value } from '../graph';
import { lengthAlong } from '../signal';

/** The rounding of this many points is 70 dB down. Each further point costs 5 dB. */
const MOST_POINTS = 20;
/** Past this, converting a tile costs as much more as its products save. */
const MOST_TILE_OUTPUTS = 12;

/** For a long signal, where the fewest multiplications win. */
export function largeTileOutputs({ taps }: Convolution): number {
  return Math.min(MOST_TILE_OUTPUTS, MOST_POINTS + 1 - taps);
}

/** For a short signal, where smaller tiles give each product more to work on and spare memory. */
export function smallTileOutputs(layer: Convolution): number {
  return Math.min(2 * (layer.taps - 1), largeTileOutputs(layer));
}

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
