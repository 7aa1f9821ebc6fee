import { decodeInWindows } from '../../../../scripts/voices/graph/steps/decodeInWindows';
import { tilePiperConvolutions } from '../../../../scripts/voices/graph/steps/tileConvolutions';
import { upsampleByProduct } from '../../../../scripts/voices/graph/steps/upsampleByProduct';
import { conv, difference, opsIn, randomTensor, rewritten, tinyModel, upsample } from './tinyGraph';

const PIPER_OPSET = 15;

function decoder(activate = (graph, signal) => graph.add('LeakyRelu', [signal])) {
  return tinyModel((graph, input) => {
    let signal = upsample(graph, input, { channels: 128, stride: 2 });
    for (const channels of [32, 16]) {
      signal = upsample(graph, signal, { channels: 2 * channels, stride: 2 });
      const branch = conv(graph, activate(graph, signal), { channels, taps: 7, dilation: 3 });
      signal = graph.add('Add', [signal, branch]);
    }
    return graph.add('Unsqueeze', [
      conv(graph, signal, { channels: 16, outChannels: 1, taps: 7 }),
      [1],
    ]);
  }, PIPER_OPSET);
}

test.each([18, 19, 161, 162, 163, 400])(
  'windows over %i frames join without a seam',
  async (frames) => {
    const model = decoder();

    const windowed = rewritten(model, decodeInWindows);

    expect(opsIn(windowed)).toContain('Loop');
    expect(await difference(model, windowed, randomTensor([1, 128, frames]))).toBeLessThan(1e-6);
  },
);

test.each([19, 200])(
  'later steps rewrite the layers inside a loop over %i frames',
  async (frames) => {
    const model = decoder();

    const all = rewritten(model, decodeInWindows, upsampleByProduct, tilePiperConvolutions);

    expect(Buffer.from(all).includes('ConvTranspose')).toBe(false);
    expect(await difference(model, all, randomTensor([1, 128, frames]))).toBeLessThan(5e-4);
  },
);

test('a layer that looks at the whole sentence still gets all of it', async () => {
  const model = decoder((graph, signal) =>
    graph.add('Sub', [signal, graph.add('ReduceMean', [signal])]),
  );

  expect(
    await difference(model, rewritten(model, decodeInWindows), randomTensor([1, 128, 200])),
  ).toBeLessThan(1e-6);
});

test('a model with a loop of ours can be read and written again', async () => {
  const windowed = rewritten(decoder(), decodeInWindows, upsampleByProduct, tilePiperConvolutions);

  expect(await difference(windowed, rewritten(windowed), randomTensor([1, 128, 19]))).toBe(0);
});
