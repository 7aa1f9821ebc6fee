import { upsampleByProduct } from '../../../../scripts/voices/graph/steps/upsampleByProduct';
import {
  difference,
  opsIn,
  randomTensor,
  randomWeights,
  rewritten,
  tinyModel,
  upsample,
} from './tinyGraph';

test.each([
  { stride: 8, taps: 16, pad: 4 },
  { stride: 5, taps: 20, pad: 0 },
])('upsampling by $stride with $taps taps gives the same signal', async (layer) => {
  const model = tinyModel((graph, input) => upsample(graph, input, { channels: 6, ...layer }));

  const product = rewritten(model, upsampleByProduct);

  expect(opsIn(product)).not.toContain('ConvTranspose');
  expect(await difference(model, product, randomTensor([1, 6, 7]))).toBeLessThan(1e-6);
});

test('an inverse STFT gives the same samples', async () => {
  const model = tinyModel((graph, input) =>
    graph.add('ConvTranspose', [input, randomWeights(graph, [22, 1, 20])], {
      strides: [5],
      pads: [0, 0],
    }),
  );

  const product = rewritten(model, upsampleByProduct);

  expect(opsIn(product)).toContain('Conv');
  expect(await difference(model, product, randomTensor([1, 22, 7]))).toBeLessThan(1e-6);
});

test('taps that are no multiple of the stride are left as they are', () => {
  const model = tinyModel((graph, input) =>
    upsample(graph, input, { channels: 6, stride: 2, taps: 3 }),
  );

  expect(opsIn(rewritten(model, upsampleByProduct))).toEqual(['ConvTranspose']);
});
