import {
  narrowKokoroWeights,
  narrowPiperWeights,
} from '../../../../scripts/voices/graph/steps/narrowWeights';
import { tilePiperConvolutions } from '../../../../scripts/voices/graph/steps/tileConvolutions';
import { upsampleByProduct } from '../../../../scripts/voices/graph/steps/upsampleByProduct';
import {
  conv,
  difference,
  opsIn,
  randomTensor,
  rewritten,
  run,
  tinyModel,
  upsample,
} from './tinyGraph';

const layer = tinyModel((graph, input) => conv(graph, input, { channels: 128, taps: 3 }));
const signal = randomTensor([1, 128, 9]);

test("Piper's weights take half the room", () => {
  expect(rewritten(layer, narrowPiperWeights).length / layer.length).toBeCloseTo(0.5, 1);
});

test("Piper's weights change the result by under a ten-thousandth", async () => {
  expect(await difference(layer, rewritten(layer, narrowPiperWeights), signal)).toBeLessThan(1e-4);
});

test("the later of Piper's gates take a quarter of the room", () => {
  const model = tinyModel((graph, input) => {
    const gate = () => conv(graph, input, { channels: 128, outChannels: 256, taps: 5 });
    return graph.add('Add', [gate(), gate()]);
  });

  expect(rewritten(model, narrowPiperWeights).length / model.length).toBeCloseTo((0.5 + 0.25) / 2);
});

test('weights that are all zero stay zero', async () => {
  const model = tinyModel((graph, input) =>
    graph.add('Conv', [input, graph.floats(new Float32Array(128 * 128), [128, 128, 1])]),
  );

  const { output } = await run(rewritten(model, narrowPiperWeights), signal);

  expect(new Set(output.data)).toEqual(new Set([0]));
});

const largeLayer = tinyModel((graph, input) => conv(graph, input, { channels: 160, taps: 3 }));
const wideSignal = randomTensor([1, 160, 9]);

test("Kokoro's large plain layers take a quarter of the room", () => {
  const narrowed = rewritten(largeLayer, narrowKokoroWeights);

  expect(narrowed.length / largeLayer.length).toBeCloseTo(0.25, 1);
});

test("Kokoro's large plain layers change the result by under a hundredth", async () => {
  const narrowed = rewritten(largeLayer, narrowKokoroWeights);

  expect(await difference(largeLayer, narrowed, wideSignal)).toBeLessThan(0.01);
});

test("Kokoro's small layers keep 16 bits", async () => {
  expect(await difference(layer, rewritten(layer, narrowKokoroWeights), signal)).toBeLessThan(5e-4);
});

test("Kokoro's tiled layers keep 16 bits", async () => {
  const narrowed = rewritten(largeLayer, tilePiperConvolutions, narrowKokoroWeights);

  expect(narrowed.length / largeLayer.length).toBeCloseTo(0.5, 1);
  expect(await difference(largeLayer, narrowed, wideSignal)).toBeLessThan(5e-4);
});

test("Kokoro's upsampling weights are not unpacked on each run", () => {
  const model = tinyModel((graph, input) => upsample(graph, input, { channels: 256, stride: 2 }));

  const narrowed = rewritten(model, upsampleByProduct, narrowKokoroWeights);

  expect(opsIn(narrowed)).not.toContain('DequantizeLinear');
});

test("Kokoro's pitch comes out exactly as before", async () => {
  const model = tinyModel((graph, input) =>
    graph.add('CumSum', [conv(graph, input, { channels: 128, taps: 3 }), 2]),
  );

  expect(await difference(model, rewritten(model, narrowKokoroWeights), signal)).toBe(0);
});
