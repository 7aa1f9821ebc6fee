import { convolveInWindows } from '../../../../scripts/voices/graph/steps/convolveInWindows';
import { tabulateSnake } from '../../../../scripts/voices/graph/steps/tabulateSnake';
import { tileKokoroConvolutions } from '../../../../scripts/voices/graph/steps/tileConvolutions';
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

function twoLayers(channels) {
  return tinyModel((graph, input) => {
    let signal = input;
    for (const dilation of [5, 1]) {
      const norm = graph.add('InstanceNormalization', [
        signal,
        randomWeights(graph, [channels]),
        randomWeights(graph, [channels]),
      ]);
      signal = conv(graph, snake(graph, norm, Array(channels).fill(1)), {
        channels,
        taps: 11,
        dilation,
      });
    }
    return signal;
  });
}

test('each convolution gets its own windows, which join without a seam', async () => {
  const model = twoLayers(4);

  const windowed = rewritten(model, tabulateSnake, convolveInWindows);

  expect(opsIn(windowed).filter((op) => op === 'Loop')).toHaveLength(2);
  expect(await difference(model, windowed, randomTensor([1, 4, 4321]))).toBeLessThan(3e-3);
});

test.each([121, 2001])(
  'tiled windows cover %i moments, though that is no multiple of a tile',
  async (length) => {
    const model = twoLayers(16);

    const tiled = rewritten(model, tabulateSnake, convolveInWindows, tileKokoroConvolutions);

    expect(await difference(model, tiled, randomTensor([1, 16, length]))).toBeLessThan(3e-3);
  },
);

test('the short signals of a wider stage stay whole', () => {
  expect(opsIn(rewritten(twoLayers(129), tabulateSnake, convolveInWindows))).not.toContain('Loop');
});
