import { InferenceSession, Tensor } from 'onnxruntime-node';
import { Graph } from '../../../../scripts/voices/graph/graph';
import { readModel, writeModel } from '../../../../scripts/voices/graph/modelFile';
import { declareTensor, FLOAT } from '../../../../scripts/voices/graph/protos';

let seed = 1;

function randomNumbers(dims, scale = 1) {
  const length = dims.reduce((size, dim) => size * dim, 1);
  return Float32Array.from({ length }, () => {
    seed = (seed * 16_807) % (2 ** 31 - 1);
    return (seed / 2 ** 30 - 1) * scale;
  });
}

export const randomWeights = (graph, dims, scale = 1) =>
  graph.floats(randomNumbers(dims, scale), dims);
export const randomTensor = (dims, scale = 1) => new Tensor(randomNumbers(dims, scale), dims);
export const tensorOf = (numbers, dims = [numbers.length]) => new Tensor('float32', numbers, dims);

/** A model with one float input, named `input_ids` as in Kokoro and Kitten, and one output. */
export function tinyModel(compute, opset = 21) {
  const graph = new Graph({ irVersion: 10, opsetImport: [{ version: opset }] });
  graph.inputs = [declareTensor('input_ids', FLOAT)];
  graph.outputs = { output: compute(graph, 'input_ids') };
  return writeModel(graph);
}

/** Keeps the signal's length, unless `pads` says otherwise. */
export function conv(
  graph,
  signal,
  { channels, taps, dilation = 1, outChannels = channels, ...rest },
) {
  const pad = ((taps - 1) * dilation) / 2;
  const weights = randomWeights(graph, [outChannels, channels, taps], (channels * taps) ** -0.5);
  const bias = randomWeights(graph, [outChannels]);
  return graph.add('Conv', [signal, weights, bias], {
    dilations: [dilation],
    pads: [pad, pad],
    ...rest,
  });
}

export function upsample(graph, signal, { channels, stride, taps = 2 * stride, pad = stride / 2 }) {
  const weights = randomWeights(graph, [channels, channels / 2, taps], channels ** -0.5);
  const bias = randomWeights(graph, [channels / 2]);
  return graph.add('ConvTranspose', [signal, weights, bias], {
    strides: [stride],
    pads: [pad, pad],
  });
}

export function snake(graph, signal, alphas) {
  const alpha = graph.floats(alphas, [1, alphas.length, 1]);
  const sineSquared = graph.add('Pow', [
    graph.add('Sin', [graph.add('Mul', [alpha, signal])]),
    graph.scalar(2),
  ]);
  return graph.add('Add', [
    signal,
    graph.add('Mul', [graph.add('Reciprocal', [alpha]), sineSquared]),
  ]);
}

export function rewritten(model, ...steps) {
  const graph = readModel(model);
  for (const step of steps) step(graph);
  return writeModel(graph);
}

export const opsIn = (model) =>
  readModel(model)
    .nodes()
    .map((node) => node.op);

export async function run(model, input, otherInputs = {}) {
  const session = await InferenceSession.create(new Uint8Array(model), {
    intraOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  const outputs = await session.run({ input_ids: input, ...otherInputs });
  await session.release();
  return outputs;
}

/** The largest difference between two models' outputs, as a share of the first's peak. */
export async function difference(model, other, input) {
  const { output: expected } = await run(model, input);
  const { output: actual } = await run(other, input);
  expect(actual.dims).toEqual(expected.dims);
  const peakOf = (numbers) => numbers.reduce((peak, number) => Math.max(peak, Math.abs(number)), 0);
  return (
    peakOf(expected.data.map((number, at) => number - actual.data[at])) / peakOf(expected.data)
  );
}
