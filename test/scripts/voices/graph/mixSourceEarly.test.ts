import { FLOAT, INT64 } from '../../../../scripts/voices/graph/protos';
import { mixSourceEarly } from '../../../../scripts/voices/graph/steps/mixSourceEarly';
import { difference, opsIn, rewritten, run, tensorOf, tinyModel } from './tinyGraph';

const SAMPLES_PER_FRAME = 300;

/** Kitten's source with two harmonics. Its input is the pitch of each frame, in hertz. */
function source(noiseLevel) {
  return tinyModel((graph, pitch) => {
    const op = (name, ...inputs) => graph.add(name, inputs);
    const by = (name, value, number) => op(name, value, graph.scalar(number));
    const cast = (value, to) => graph.add('Cast', [value], { to });
    const asColumn = (row) => graph.add('Transpose', [row], { perm: [0, 2, 1] });

    const phases = op('CumSum', op('Mul', asColumn(pitch), graph.floats([0.08, 0.16])), 1);
    const samples = op('Mul', op('Gather', op('Shape', phases), 1), SAMPLES_PER_FRAME);
    const sample = cast(op('Range', 0, cast(samples, INT64), 1), FLOAT);
    const position = by(
      'Clip',
      by('Sub', by('Mul', by('Add', sample, 0.5), 1 / SAMPLES_PER_FRAME), 0.5),
      0,
    );
    const before = cast(op('Floor', position), INT64);
    const after = op('Min', op('Add', before, 1), op('Gather', before, -1));
    const fraction = op('Reshape', op('Sub', position, cast(before, FLOAT)), [1, -1, 1]);
    const share = (frame, weight) =>
      op('Mul', graph.add('Gather', [phases, frame], { axis: 1 }), weight);
    const phase = op(
      'Add',
      share(before, op('Sub', graph.scalar(1), fraction)),
      share(after, fraction),
    );

    const pitches = asColumn(op('Resize', pitch, '', graph.floats([1, 1, SAMPLES_PER_FRAME])));
    const tones = op(
      'Mul',
      by('Mul', op('Sin', phase), 0.1),
      cast(by('Greater', pitches, 10), FLOAT),
    );
    const noises = op('Mul', graph.scalar(noiseLevel), op('RandomNormalLike', tones));
    const mixed = op('MatMul', op('Add', tones, noises), graph.floats([3, -4], [2, 1]));
    return graph.add('Gather', [op('Tanh', op('Add', graph.floats([0.02]), mixed)), 0], {
      axis: 2,
    });
  });
}

test('the tones are the same through voiced and unvoiced frames', async () => {
  const model = source(0);

  const mixed = rewritten(model, mixSourceEarly);

  expect(opsIn(mixed)).not.toContain('Floor');
  expect(await difference(model, mixed, tensorOf([110, 140, 0, 220, 180], [1, 1, 5]))).toBeLessThan(
    1e-4,
  );
});

test('the one noise is as loud as the mix of all', async () => {
  const silence = tensorOf(Array(200).fill(0), [1, 1, 200]);
  const loudness = async (model) => Math.hypot(...(await run(model, silence)).output.data);
  const model = source(0.02);

  const ratio = (await loudness(rewritten(model, mixSourceEarly))) / (await loudness(model));

  expect(ratio).toBeCloseTo(1, 1);
});
