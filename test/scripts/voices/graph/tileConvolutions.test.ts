import {
  tileKittenConvolutions,
  tileKokoroConvolutions,
  tilePiperConvolutions,
} from '../../../../scripts/voices/graph/steps/tileConvolutions';
import { conv, difference, opsIn, randomTensor, rewritten, tinyModel } from './tinyGraph';

describe.each([
  ['channels first', tileKittenConvolutions, 72],
  ['channels last', tilePiperConvolutions, 16],
])('with %s', (_, step, channels) => {
  test.each([
    { taps: 3, dilation: 1, length: 1 },
    { taps: 3, dilation: 5, length: 60 },
    { taps: 5, dilation: 2, length: 33 },
    { taps: 7, dilation: 12, length: 131 },
    { taps: 11, dilation: 3, length: 59 },
  ])(
    '$taps taps at dilation $dilation give the same $length outputs',
    async ({ length, ...layer }) => {
      const model = tinyModel((graph, input) =>
        conv(graph, input, { channels, outChannels: 20, ...layer }),
      );

      const tiled = rewritten(model, step);

      expect(opsIn(tiled)).toContain('MatMul');
      expect(await difference(model, tiled, randomTensor([1, channels, length]))).toBeLessThan(
        2e-3,
      );
    },
  );

  test('a convolution without padding still shortens its signal', async () => {
    const model = tinyModel((graph, input) =>
      conv(graph, input, { channels, taps: 3, pads: [0, 0] }),
    );

    expect(
      await difference(model, rewritten(model, step), randomTensor([1, channels, 25])),
    ).toBeLessThan(1e-4);
  });
});

test('a wide layer with many taps gets tiles long enough for them', async () => {
  const model = tinyModel((graph, input) =>
    conv(graph, input, { channels: 192, outChannels: 512, taps: 7 }),
  );

  const tiled = rewritten(model, tilePiperConvolutions);

  expect(await difference(model, tiled, randomTensor([1, 192, 20]))).toBeLessThan(2e-3);
});

test.each([
  ['with a stride', { channels: 72, taps: 3, strides: [2] }],
  ['in groups', { channels: 72, taps: 3, group: 2 }],
  ['of one tap', { channels: 256, taps: 1 }],
  ['too small to gain', { channels: 32, taps: 3 }],
])('a convolution %s is left as it is', (_, layer) => {
  const model = tinyModel((graph, input) => conv(graph, input, layer));

  expect(opsIn(rewritten(model, tileKittenConvolutions))).toEqual(['Conv']);
});

test("a convolution that predicts Kitten's pitch is left as it is", () => {
  const model = tinyModel((graph, input) =>
    graph.add('CumSum', [conv(graph, input, { channels: 72, taps: 3 }), 2]),
  );

  expect(opsIn(rewritten(model, tileKittenConvolutions))).toEqual(['Conv', 'CumSum']);
});

test("Piper's text encoder is tiled, though its durations are summed", () => {
  const model = tinyModel((graph, input) =>
    graph.add('CumSum', [conv(graph, input, { channels: 192, outChannels: 768, taps: 3 }), 2]),
  );

  expect(opsIn(rewritten(model, tilePiperConvolutions))).toContain('MatMul');
});

test("a convolution of Kokoro's that follows no Snake is left as it is", () => {
  const model = tinyModel((graph, input) => conv(graph, input, { channels: 72, taps: 3 }));

  expect(opsIn(rewritten(model, tileKokoroConvolutions))).toEqual(['Conv']);
});
