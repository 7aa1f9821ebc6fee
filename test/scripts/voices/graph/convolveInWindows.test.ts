import {
  convolveKittenInWindows,
  convolveKokoroInWindows,
} from '../../../../scripts/voices/graph/steps/convolveInWindows';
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

function twoLayers(channels, taps = 11) {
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
        taps,
        dilation,
      });
    }
    return signal;
  });
}

test('each convolution gets its own windows, which join without a seam', async () => {
  const model = twoLayers(4);

  const windowed = rewritten(model, tabulateSnake, convolveKokoroInWindows);

  expect(opsIn(windowed).filter((op) => op === 'Loop')).toHaveLength(2);
  expect(await difference(model, windowed, randomTensor([1, 4, 4321]))).toBeLessThan(3e-3);
});

test.each([121, 2001])(
  'tiled windows cover %i moments, though that is no multiple of a tile',
  async (length) => {
    const model = twoLayers(16);

    const tiled = rewritten(model, tabulateSnake, convolveKokoroInWindows, tileKokoroConvolutions);

    expect(await difference(model, tiled, randomTensor([1, 16, length]))).toBeLessThan(3e-3);
  },
);

test('the short signals of a wider stage stay whole', () => {
  expect(opsIn(rewritten(twoLayers(129), tabulateSnake, convolveKokoroInWindows))).not.toContain(
    'Loop',
  );
});

test.each([
  { taps: 11, loops: 2 },
  { taps: 3, loops: 0 },
])("two of Kitten's layers with $taps taps get $loops loops", ({ taps, loops }) => {
  const model = rewritten(twoLayers(32, taps), tabulateSnake, convolveKittenInWindows);

  expect(opsIn(model).filter((op) => op === 'Loop')).toHaveLength(loops);
});
