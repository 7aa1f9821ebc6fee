import type { Convolution } from '../convolution';
import type { Graph, Value } from '../graph';
import { swapTimeAndChannels } from '../signal';
import { winogradMatrices } from './matrices';
import { largeTileOutputs, tiledLengths } from './tiling';

/**
 * A tiled convolution that works on [1, time, channels]. It suits a long signal, which MatMul then
 * reads in place. Where only sums and activations lie between convolutions, as in Piper's decoder,
 * onnxruntime cancels each one's closing swap of time and channels against the next one's opening.
 */
export function convolveChannelsLast(graph: Graph, signal: Value, layer: Convolution): Value {
  const { inChannels, outChannels, taps, dilation } = layer;
  const tileOutputs = largeTileOutputs(layer);
  const { fromSignal, fromWeights, toOutputs } = winogradMatrices(tileOutputs, taps);
  const moments = swapTimeAndChannels(graph, signal);
  const { wanted, spare } = tiledLengths(graph, moments, 1, layer, tileOutputs);
  const points = fromSignal.length;
  const span = tileOutputs * dilation;
  const fillsItsTiles = layer.lengthUnit % span === 0;

  // A row holds `dilation` moments. The Conv below adds missing rows, but can't finish a short one.
  const pads = graph.add('Concat', [[0, 0, 0, 0], spare, [0]], { axis: 0 });
  const padded = layer.lengthUnit % dilation === 0 ? moments : graph.add('Pad', [moments, pads]);
  const rows = graph.add('Reshape', [padded, [1, 1, 1, -1, dilation * inChannels]]);
  const rowsAfter = layer.padAfter / dilation + tileOutputs - 1;

  // Each tile's values, by a Conv that steps down the rows a tile at a time: [points, tiles, channels].
  // Its third dimension is idle. It keeps x86 off a layout for 2D convolutions that phones lack.
  const flatValues = graph.add(
    'Conv',
    [rows, graph.floats(fromSignal.flat(), [points, 1, 1, points, 1])],
    {
      strides: [1, tileOutputs, 1],
      pads: [0, layer.padBefore / dilation, 0, 0, rowsAfter, 0],
    },
  );
  const values = graph.add('Reshape', [flatValues, [points, -1, inChannels]]);

  // The costly part: at each point, one product that mixes the channels.
  const weights = graph.add(
    'Einsum',
    [graph.floats(fromWeights.flat(), [points, taps]), layer.weights],
    { equation: 'pt,oit->pio' },
  );
  const products = graph.add('Reshape', [
    graph.add('MatMul', [values, weights]),
    [points, -1, dilation * outChannels],
  ]);

  // Back to moments. The bias is added a span at a time, as short rows are slow to add to.
  const byTile = graph.add('Transpose', [products], { perm: [1, 0, 2] });
  const outputs = graph.add('MatMul', [
    graph.floats(toOutputs.flat(), [1, tileOutputs, points]),
    byTile,
  ]);
  const spans = graph.add('Reshape', [outputs, [-1, span * outChannels]]);
  const biased = layer.bias
    ? graph.add('Add', [spans, graph.add('Tile', [layer.bias, [span]])])
    : spans;
  const whole = graph.add('Reshape', [biased, [1, -1, outChannels]]);
  const result = fillsItsTiles ? whole : graph.add('Slice', [whole, [0], wanted, [1]]);
  return swapTimeAndChannels(graph, result);
}
