import { type Convolution, readConvolution } from '../convolution';
import type { Graph, Value } from '../graph';
import { swapTimeAndChannels, TO_THE_END } from '../signal';

/** A row for each moment, holding its channels and those of the `count - 1` moments before it. */
function withEarlierMoments(graph: Graph, moments: Value, count: number): Value {
  const delayed = Array.from({ length: count }, (_, delay) =>
    graph.add('Pad', [moments, [delay, 0, count - 1 - delay, 0]]),
  );
  return graph.add('Concat', delayed, { axis: 1 });
}

/** A row of `stride` output moments for each input moment. */
function productByGemm(graph: Graph, signal: Value, byDelay: Value, layer: Convolution): Value {
  const { inChannels, outChannels, stride } = layer;
  const overlap = layer.taps / stride;
  const reordered = graph.add('Transpose', [byDelay], { perm: [2, 0, 3, 1] });
  const weights = graph.add('Reshape', [reordered, [overlap * inChannels, stride * outChannels]]);
  const bias = layer.bias ? [graph.add('Tile', [layer.bias, [stride]])] : [];
  const moments = graph.add('Reshape', [swapTimeAndChannels(graph, signal), [-1, inChannels]]);
  return graph.add('Gemm', [withEarlierMoments(graph, moments, overlap), weights, ...bias]);
}

/** The same for an inverse STFT, whose rows are too short to be joined quickly. */
function productByConv(graph: Graph, signal: Value, byDelay: Value, layer: Convolution): Value {
  const { inChannels, stride } = layer;
  const overlap = layer.taps / stride;
  const earliestFirst = graph.add('Slice', [byDelay, [-1], [-TO_THE_END], [2], [-1]]);
  const reordered = graph.add('Transpose', [earliestFirst], { perm: [3, 1, 0, 2] });
  const weights = graph.add('Reshape', [reordered, [stride, inChannels, overlap]]);
  const pads = [overlap - 1, overlap - 1];
  return swapTimeAndChannels(graph, graph.add('Conv', [signal, weights], { pads }));
}

function upsample(graph: Graph, signal: Value, layer: Convolution): Value {
  const { inChannels, outChannels, stride } = layer;
  const byDelay = graph.add('Reshape', [layer.weights, [inChannels, outChannels, -1, stride]]);
  const multiply = outChannels === 1 && !layer.bias ? productByConv : productByGemm;
  const product = multiply(graph, signal, byDelay, layer);
  const whole = graph.add('Reshape', [product, [1, -1, outChannels]]);
  const end = layer.padAfter > 0 ? -layer.padAfter : TO_THE_END;
  return swapTimeAndChannels(graph, graph.add('Slice', [whole, [layer.padBefore], [end], [1]]));
}

/**
 * ConvTranspose spreads each moment over several and adds the overlaps one number at a time. But
 * each run of `stride` outputs depends only on a few neighbouring inputs, so one matrix product
 * gives all of them, already summed and in order.
 */
export function upsampleByProduct(graph: Graph): void {
  for (const node of graph.nodes('ConvTranspose')) {
    const layer = readConvolution(graph, node);
    if (!layer || layer.dilation !== 1 || layer.taps % layer.stride !== 0) continue;
    graph.replace(node.outputs[0], upsample(graph, node.inputs[0], layer));
  }
}
