import { type Convolution, readConvolution } from '../convolution';
import type { Graph } from '../graph';
import { timingAndPitchNodes } from '../signal';
import { convolveChannelsFirst } from '../winograd/channelsFirst';
import { convolveChannelsLast } from '../winograd/channelsLast';

/** Makes tiles of 20 points, whose rounding is 70 dB down. Each further point costs 5 dB. */
const MOST_TAPS = 11;
const MOST_TILE_OUTPUTS = 10;
/** With fewer, converting the signal costs more than the products save. */
const FEWEST_OUT_CHANNELS = 16;
const FEWEST_PRODUCTS_AN_OUTPUT = 200;
/** Wider layers run once a frame: tiling would double their weights in memory to save little. */
const MOST_CHANNEL_PAIRS = 192 * 512;
/** Past this a layer's signals are short, and small tiles give its products more to work on. */
const MOST_CHANNEL_PAIRS_FOR_LARGE_TILES = 256 * 256;
const MOST_CHANNELS_TO_PUT_LAST = 128;

type Convolve = typeof convolveChannelsFirst;

function canGain({ stride, taps, inChannels, outChannels }: Convolution): boolean {
  const suitsTiles = stride === 1 && taps >= 3 && taps <= MOST_TAPS;
  return (
    suitsTiles &&
    outChannels >= FEWEST_OUT_CHANNELS &&
    inChannels * outChannels <= MOST_CHANNEL_PAIRS
  );
}

function tileOutputs({ taps, inChannels, outChannels }: Convolution): number {
  const isWide = inChannels * outChannels > MOST_CHANNEL_PAIRS_FOR_LARGE_TILES;
  const quickest = isWide ? 4 : Math.min(taps + 3, MOST_TILE_OUTPUTS);
  // A tile may read into the next tile's moments, but no further.
  return Math.max(quickest, taps - 1);
}

/**
 * Computes convolutions a tile of outputs at a time, by Winograd's method. For each pair of
 * channels, 10 outputs of an 11-tap convolution then take 20 multiplications in place of 110.
 */
function tile(graph: Graph, choose: (layer: Convolution) => Convolve | null): void {
  const keptExact = timingAndPitchNodes(graph);
  for (const node of graph.nodes('Conv')) {
    const layer = readConvolution(graph, node);
    if (!layer || !canGain(layer) || keptExact.has(node)) continue;
    const convolve = choose(layer);
    if (convolve)
      graph.replace(node.outputs[0], convolve(graph, node.inputs[0], layer, tileOutputs(layer)));
  }
}

/** A convolution on its own has to repay the reordering of its signal, in and out. */
function forLoneLayer({ inChannels, taps }: Convolution): Convolve | null {
  return inChannels * taps >= FEWEST_PRODUCTS_AN_OUTPUT ? convolveChannelsFirst : null;
}

/** For Kitten, whose signals are too narrow for windows to pay. */
export function tileLoneConvolutions(graph: Graph): void {
  tile(graph, forLoneLayer);
}

/** For Piper and Kokoro, whose narrow layers are quickest with their channels last. */
export function tileConvolutions(graph: Graph): void {
  tile(graph, (layer) => {
    const { inChannels, dilation, padBefore, padAfter } = layer;
    const padsWholeRows = padBefore % dilation === 0 && padAfter % dilation === 0;
    return inChannels <= MOST_CHANNELS_TO_PUT_LAST && padsWholeRows
      ? convolveChannelsLast
      : forLoneLayer(layer);
  });
}
