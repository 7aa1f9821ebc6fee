import { type Convolution, readConvolution } from '../convolution';
import type { Graph, GraphNode } from '../graph';
import { match } from '../match';
import { timingAndPitchNodes } from '../signal';
import { convolveChannelsFirst } from '../winograd/channelsFirst';
import { convolveChannelsLast } from '../winograd/channelsLast';
import { SNAKE_LOOKUP } from './tabulateSnake';

/** A tile may read into the next tile's moments, but no further. */
const MOST_TAPS = 11;
/** With fewer, converting the signal costs more than the products save. */
const FEWEST_OUT_CHANNELS = 16;
/** Wider layers run once a frame: tiling would double their weights in memory to save little. */
const MOST_CHANNEL_PAIRS = 192 * 768;
/** Kitten's norms have each layer's signal reordered, in and out, which fewer do not repay. */
const FEWEST_KITTEN_PRODUCTS_AN_OUTPUT = 192;

function canGain({ stride, taps, inChannels, outChannels }: Convolution): boolean {
  const suitsTiles = stride === 1 && taps >= 3 && taps <= MOST_TAPS;
  return (
    suitsTiles &&
    outChannels >= FEWEST_OUT_CHANNELS &&
    inChannels * outChannels <= MOST_CHANNEL_PAIRS
  );
}

interface Choice {
  /** The channels of the first upsampled stage. Layers this narrow have long signals. */
  upsampledChannels: number;
  skips?: (node: GraphNode, layer: Convolution) => boolean;
}

/**
 * Computes convolutions a tile of outputs at a time, by Winograd's method. For each pair of
 * channels, 10 outputs of an 11-tap convolution then take 20 multiplications in place of 110.
 */
function tile(graph: Graph, { upsampledChannels, skips }: Choice): void {
  for (const node of graph.nodes('Conv')) {
    const layer = readConvolution(graph, node);
    if (!layer || !canGain(layer) || skips?.(node, layer)) continue;

    const { inChannels, outChannels, dilation, padBefore, padAfter } = layer;
    const isLong = Math.max(inChannels, outChannels) <= upsampledChannels;
    const padsWholeRows = padBefore % dilation === 0 && padAfter % dilation === 0;
    const convolve = isLong && padsWholeRows ? convolveChannelsLast : convolveChannelsFirst;
    graph.replace(node.outputs[0], convolve(graph, node.inputs[0], layer));
  }
}

/** Piper sums no pitch along the sentence, so its text encoder bears the rounding too. */
export function tilePiperConvolutions(graph: Graph): void {
  tile(graph, { upsampledChannels: 128 });
}

/** Memory is short, so only the layers after a Snake are tiled. They do most of the work. */
export function tileKokoroConvolutions(graph: Graph): void {
  tile(graph, {
    upsampledChannels: 256,
    skips: (node) => !match(graph, node.inputs[0], SNAKE_LOOKUP),
  });
}

export function tileKittenConvolutions(graph: Graph): void {
  const keptExact = timingAndPitchNodes(graph);
  tile(graph, {
    upsampledChannels: 64,
    skips: (node, { inChannels, taps }) =>
      keptExact.has(node) || inChannels * taps < FEWEST_KITTEN_PRODUCTS_AN_OUTPUT,
  });
}
