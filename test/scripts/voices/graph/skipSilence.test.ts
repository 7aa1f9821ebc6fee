import { skipSilence } from '../../../../scripts/voices/graph/steps/skipSilence';
import { opsIn, randomWeights, rewritten, run, tensorOf, tinyModel } from './tinyGraph';

const SAMPLES_A_FRAME = 6;
const SILENT = -9.5;

function instanceNorm(graph, signal) {
  return graph.add('InstanceNormalization', [signal, graph.floats([1, 2]), graph.floats([3, 4])]);
}

/** Its input is the energy of each half frame, which serves as its sounds and pitch too. */
function likeKitten(normalise = instanceNorm) {
  return tinyModel((graph, energy) => {
    const row = () => graph.add('Unsqueeze', [energy, [1]]);
    const byFrame = () =>
      graph.add('Conv', [row(), graph.floats([1], [1, 1, 1])], { strides: [2] });
    const stretched = (signal, times) =>
      graph.add('Resize', [signal, '', graph.floats([1, 1, times])]);

    const features = stretched(
      graph.add('Concat', [byFrame(), byFrame(), byFrame()], { axis: 1 }),
      2,
    );
    const upsampled = graph.add('ConvTranspose', [features, randomWeights(graph, [3, 2, 3])], {
      strides: [3],
      pads: [0, 0],
    });
    const tone = graph.add('Reshape', [graph.add('Tanh', [stretched(row(), 3)]), [1, 1, -1]]);
    const normalised = normalise(graph, graph.add('Add', [upsampled, tone]));
    return graph.add('ReduceSum', [normalised, [0, 1]], { keepdims: 0 });
  });
}

function nameWaveform(graph) {
  graph.outputs = { waveform: graph.outputs.output };
}

/** The samples of each frame, before and after the rewrite. */
async function framesFor(energies) {
  const model = likeKitten();
  const input = tensorOf(
    energies.flatMap((energy) => [energy, energy]),
    [1, 2 * energies.length],
  );
  const framesOf = async (...steps) => {
    const { waveform } = await run(rewritten(model, nameWaveform, ...steps), input);
    return energies.map((_, frame) => [
      ...waveform.data.subarray(frame * SAMPLES_A_FRAME, (frame + 1) * SAMPLES_A_FRAME),
    ]);
  };
  return { stock: await framesOf(), ours: await framesOf(skipSilence) };
}

const silence = (frames) => Array(frames).fill(SILENT);
const nearly = (frames) => frames.map((frame) => frame.map((sample) => expect.closeTo(sample, 3)));
const zeroedIn = (frames) => frames.flatMap((frame, index) => (frame.some(Boolean) ? [] : index));

test('speech between long silences is unchanged', async () => {
  const { stock, ours } = await framesFor([...silence(12), 4, 6, 1, ...silence(15)]);

  expect(ours.slice(12, 15)).toEqual(nearly(stock.slice(12, 15)));
});

test('silent frames are skipped, but for a proxy and those beside speech or at the end', async () => {
  const { ours } = await framesFor([4, 6, ...silence(6)]);

  expect(zeroedIn(ours)).toEqual([4, 5, 6]);
});

test('a sentence whose pauses are quiet but not silent is unchanged', async () => {
  const { stock, ours } = await framesFor([4, -6, -6, -6, -6, -6, 2]);

  expect(ours).toEqual(nearly(stock));
});

test('a generator whose norms are not fused is left as it is', () => {
  const model = likeKitten((graph, signal) =>
    graph.add('Sub', [signal, graph.add('ReduceMean', [signal, [2]])]),
  );

  expect(opsIn(rewritten(model, nameWaveform, skipSilence))).toEqual(opsIn(model));
});
