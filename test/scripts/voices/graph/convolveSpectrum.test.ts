import { convolveSpectrum } from '../../../../scripts/voices/graph/steps/convolveSpectrum';
import { difference, opsIn, randomTensor, randomWeights, rewritten, tinyModel } from './tinyGraph';

const spectrum = (onesided) =>
  tinyModel((graph, input) =>
    graph.add('STFT', [input, 5, randomWeights(graph, [20]), 20], { onesided }),
  );

test('the convolution gives the same spectrum', async () => {
  const model = spectrum(1);

  const convolved = rewritten(model, convolveSpectrum);

  expect(opsIn(convolved)).toContain('Conv');
  expect(await difference(model, convolved, randomTensor([1, 103]))).toBeLessThan(1e-5);
});

test('a two-sided spectrum is left as it is', () => {
  expect(opsIn(rewritten(spectrum(0), convolveSpectrum))).toEqual(['STFT']);
});
