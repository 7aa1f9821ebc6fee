import { type Convolution, readConvolution } from '../convolution';
import type { Graph } from '../graph';
import { match } from '../match';
import { computeInWindows, stretchThrough } from '../windows';
import { largeTileOutputs } from '../winograd/tiling';
import { SNAKE_LOOKUP } from './tabulateSnake';

/** Kokoro's last stage has this many channels, and signals of 2.5 MB a second. */
const KOKORO_LAST_STAGE_CHANNELS = 128;
/** In Kitten's last stage, only the layers with this many taps are tiled. */
const KITTEN_TILED_TAPS = 11;

interface Choice {
  windowMoments: number;
  takes(layer: Convolution): boolean;
}

/**
 * A tiled convolution works on values four times the size of its signal. In the last stage those
 * outgrow the cache and set the peak of memory, so each runs on a window at a time. The norms
 * between them need the whole sentence, and stay outside.
 */
function convolveInWindows(graph: Graph, { windowMoments, takes }: Choice): void {
  for (const node of graph.nodes('Conv')) {
    const layer = readConvolution(graph, node);
    const lookup = match(graph, node.inputs[0], SNAKE_LOOKUP);
    if (!layer || !lookup || !takes(layer)) continue;
    const stretch = stretchThrough(node, layer, { rate: 1, spoiled: 0 });
    if (!stretch) continue;
    // Windows of whole tiles need not be padded and cut back.
    node.lengthUnit = largeTileOutputs(layer) * layer.dilation;
    computeInWindows(
      graph,
      lookup.positions,
      node.outputs[0],
      stretch,
      windowMoments,
      node.lengthUnit,
    );
  }
}

export function convolveKokoroInWindows(graph: Graph): void {
  convolveInWindows(graph, {
    windowMoments: 2000,
    takes: ({ inChannels }) => inChannels <= KOKORO_LAST_STAGE_CHANNELS,
  });
}

export function convolveKittenInWindows(graph: Graph): void {
  convolveInWindows(graph, {
    windowMoments: 3000,
    takes: ({ taps }) => taps === KITTEN_TILED_TAPS,
  });
}
