import { readModel } from '../../../../scripts/voices/graph/modelFile';
import { fuseNorms } from '../../../../scripts/voices/graph/steps/fuseNorms';
import {
  conv,
  difference,
  opsIn,
  randomTensor,
  randomWeights,
  rewritten,
  tinyModel,
} from './tinyGraph';

function normalised(graph, signal, { squareBy, axis = 2 }) {
  const centred = graph.add('Sub', [signal, graph.add('ReduceMean', [signal, [axis]])]);
  const squared = graph.add(squareBy, [centred, squareBy === 'Pow' ? graph.scalar(2) : centred]);
  const variance = graph.add('Add', [
    graph.add('ReduceMean', [squared, [axis]]),
    graph.scalar(0.01),
  ]);
  return graph.add('Div', [centred, graph.add('Sqrt', [variance])]);
}

function learned(graph, signal) {
  return graph.add('Add', [
    graph.add('Mul', [signal, randomWeights(graph, [4, 1])]),
    randomWeights(graph, [4, 1]),
  ]);
}

function styled(graph, signal, gain = randomWeights(graph, [1, 4, 1])) {
  return graph.add('Add', [graph.add('Mul', [gain, signal]), randomWeights(graph, [1, 4, 1])]);
}

test.each([
  ['Kokoro', (graph, input) => styled(graph, normalised(graph, input, { squareBy: 'Mul' }))],
  [
    'Kitten',
    (graph, input) => styled(graph, learned(graph, normalised(graph, input, { squareBy: 'Pow' }))),
  ],
])("%s's spelled-out norm becomes one node with the same result", async (_, compute) => {
  const model = tinyModel(compute);

  const fused = rewritten(model, fuseNorms);

  expect(opsIn(fused).at(-1)).toBe('InstanceNormalization');
  expect(await difference(model, fused, randomTensor([1, 4, 50]))).toBeLessThan(1e-5);
});

test.each([
  [
    'across channels',
    (graph, input) => styled(graph, normalised(graph, input, { squareBy: 'Mul', axis: 1 })),
  ],
  [
    'whose gain varies in time',
    (graph, input) =>
      styled(graph, normalised(graph, input, { squareBy: 'Mul' }), graph.add('Abs', [input])),
  ],
])('a norm %s is left as it is', (_, compute) => {
  const model = tinyModel(compute);

  expect(opsIn(rewritten(model, fuseNorms))).toEqual(opsIn(model));
});

describe('a bias before a norm', () => {
  const layerThenNorm = (finish) =>
    tinyModel((graph, input) => {
      const biased = conv(graph, input, { channels: 4, taps: 3 });
      return finish(graph, styled(graph, normalised(graph, biased, { squareBy: 'Mul' })), biased);
    });

  test('is dropped, with the same result', async () => {
    const model = layerThenNorm((_, norm) => norm);

    const fused = rewritten(model, fuseNorms);

    expect(readModel(fused).nodes('Conv')[0].inputs).toHaveLength(2);
    expect(await difference(model, fused, randomTensor([1, 4, 50]))).toBeLessThan(1e-5);
  });

  test('is kept for another reader', async () => {
    const model = layerThenNorm((graph, norm, biased) => graph.add('Sub', [norm, biased]));

    const fused = rewritten(model, fuseNorms);

    expect(await difference(model, fused, randomTensor([1, 4, 50]))).toBeLessThan(1e-5);
  });
});
