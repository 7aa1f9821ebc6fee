import type { Convolution } from '../convolution';
import type { Graph, Value } from '../graph';
import { winogradMatrices } from './matrices';
import { smallTileOutputs, tiledLengths } from './tiling';

/**
 * A tiled convolution that keeps time innermost. It suits a wide layer with a short signal, since
 * MatMul reads weights on its left in place and copies those on its right.
 */
export function convolveChannelsFirst(graph: Graph, signal: Value, layer: Convolution): Value {
  const { inChannels, outChannels, taps, dilation } = layer;
  const tileOutputs = smallTileOutputs(layer);
  const { fromSignal, fromWeights, toOutputs } = winogradMatrices(tileOutputs, taps);
  const { wanted, spare } = tiledLengths(graph, signal, 2, layer, tileOutputs);
  const points = fromSignal.length;
  const span = tileOutputs * dilation;

  // Cut the signal into blocks, a column each: [place in block, dilation × channels × blocks].
  // A tile reads its own block and the start of the next, so one more block is padded out.
  const unread = 2 * tileOutputs - points;
  const padAfter = graph.add('Add', [spare, layer.padAfter + unread * dilation]);
  const pads = graph.add('Concat', [[0, 0, layer.padBefore, 0, 0], padAfter], { axis: 0 });
  const rows = graph.add('Reshape', [graph.add('Pad', [signal, pads]), [-1, span]]);
  const blocks = graph.add('Reshape', [
    graph.add('Transpose', [rows], { perm: [1, 0] }),
    [1, tileOutputs, -1],
  ]);

  // Each tile's values, by a Conv over pairs of blocks: [points, dilation, channels, tiles].
  const pairWeights = fromSignal.flatMap((row) =>
    row.slice(0, tileOutputs).flatMap((own, place) => [own, row[tileOutputs + place] ?? 0]),
  );
  const flatValues = graph.add(
    'Conv',
    [blocks, graph.floats(pairWeights, [points, tileOutputs, 2])],
    { pads: [0, 1] },
  );
  const values = graph.add('Reshape', [flatValues, [points, dilation, inChannels, -1]]);

  // The costly part: at each point, one product that mixes the channels.
  const weights = graph.add(
    'Einsum',
    [graph.floats(fromWeights.flat(), [points, 1, taps]), layer.weights],
    { equation: 'pdt,oit->pdoi' },
  );
  const products = graph.add('Reshape', [graph.add('MatMul', [weights, values]), [points, -1]]);

  // Back to blocks, and from blocks to a signal.
  const outputs = graph.add('MatMul', [
    graph.floats(toOutputs.flat(), [tileOutputs, points]),
    products,
  ]);
  const inOrder = graph.add('Transpose', [graph.add('Reshape', [outputs, [span, -1]])], {
    perm: [1, 0],
  });
  const whole = graph.add('Reshape', [inOrder, [1, outChannels, -1]]);
  const result = graph.add('Slice', [whole, [0], wanted, [2]]);
  return layer.bias
    ? graph.add('Add', [result, graph.add('Reshape', [layer.bias, [-1, 1]])])
    : result;
}
