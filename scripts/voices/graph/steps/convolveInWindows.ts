import { readConvolution } from '../convolution';
import type { Graph } from '../graph';
import { match } from '../match';
import { computeInWindows, stretchThrough } from '../windows';
import { largeTileOutputs } from '../winograd/tiling';
import { SNAKE_LOOKUP } from './tabulateSnake';

/** Kokoro's last stage has this many channels, and signals of 2.5 MB a second. */
const LAST_STAGE_CHANNELS = 128;
/** One megabyte of such a signal. */
const WINDOW_MOMENTS = 2000;

/**
 * A tiled convolution works on values four times the size of its signal. In Kokoro's last stage
 * that sets the peak of memory, so each runs on a window at a time. The norms between them need
 * the whole sentence, and stay outside.
 */
export function convolveInWindows(graph: Graph): void {
  for (const node of graph.nodes('Conv')) {
    const layer = readConvolution(graph, node);
    const lookup = match(graph, node.inputs[0], SNAKE_LOOKUP);
    if (!layer || !lookup || layer.inChannels > LAST_STAGE_CHANNELS) continue;
    const stretch = stretchThrough(node, layer, { rate: 1, spoiled: 0 });
    if (!stretch) continue;
    // Windows of whole tiles need not be padded and cut back.
    node.lengthUnit = largeTileOutputs(layer) * layer.dilation;
    computeInWindows(
      graph,
      lookup.positions,
      node.outputs[0],
      stretch,
      WINDOW_MOMENTS,
      node.lengthUnit,
    );
  }
}
