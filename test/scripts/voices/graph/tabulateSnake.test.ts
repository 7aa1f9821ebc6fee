import { tabulateSnake } from '../../../../scripts/voices/graph/steps/tabulateSnake';
import {
  conv,
  difference,
  opsIn,
  randomTensor,
  randomWeights,
  rewritten,
  snake,
  tinyModel,
} from './tinyGraph';

function snakeThenConv(graph, signal, alphas) {
  return conv(graph, snake(graph, signal, alphas), { channels: 2, taps: 3 });
}

test.each([
  { kind: 'usual', alphas: [0.5, 1.4], gain: 2, allowed: 2e-3 },
  { kind: 'negative', alphas: [-0.5, -1.4], gain: 2, allowed: 2e-3 },
  { kind: 'loudly driven', alphas: [1, 2], gain: 200, allowed: 2e-3 },
  { kind: 'almost zero', alphas: [1e-4, -1e-5], gain: 2, allowed: 0.08 },
])('the table follows Snake for $kind alphas', async ({ alphas, gain, allowed }) => {
  const model = tinyModel((graph, input) => {
    const norm = graph.add('InstanceNormalization', [
      input,
      graph.floats([gain, gain]),
      randomWeights(graph, [2]),
    ]);
    return snakeThenConv(graph, norm, alphas);
  });

  const tabulated = rewritten(model, tabulateSnake);

  expect(opsIn(tabulated)).not.toContain('Pow');
  expect(await difference(model, tabulated, randomTensor([1, 2, 200]))).toBeLessThan(allowed);
});

test('a Snake with no norm to bound its input is left as it is', () => {
  const model = tinyModel((graph, input) => snakeThenConv(graph, input, [1, 1]));

  expect(opsIn(rewritten(model, tabulateSnake))).toEqual(opsIn(model));
});
