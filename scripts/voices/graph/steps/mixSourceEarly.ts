import type { Graph, Value } from '../graph';
import { type Found, match, matchAll, type Pattern, scalarOf } from '../match';
import { TO_THE_END } from '../signal';

// Kitten's source of sound: nine harmonics of the pitch, each with its own noise, mixed into one.
// Their phases are known once a frame, and run in a straight line from one frame's middle to the next.
const SAMPLE: Pattern = ['Cast', ['Range', 0, ['Cast', ['Mul', 'frames', 'samplesPerFrame']], 1]];
const POSITION: Pattern = ['Clip', ['Sub', ['Mul', ['Add', SAMPLE, 0.5]], 0.5], 0];
const PHASE: Pattern = [
  'Add',
  ['Mul', ['Gather', 'phases', ['Cast', ['Floor', POSITION]]], ['Sub', 1, 'fraction']],
  ['Mul', ['Gather', 'phases', ['Min']], 'fraction'],
];
const TONES: Pattern = ['Mul', ['Mul', ['Sin', PHASE], 'toneLevel'], 'isVoiced'];
const NOISES: Pattern = ['Mul', 'noiseLevel', ['RandomNormalLike']];
const SOURCE: Pattern = [
  'Gather',
  ['Tanh', ['Add', 'bias', ['MatMul', ['Add', TONES, NOISES], 'mix']]],
  0,
];
const IS_VOICED: Pattern = ['Cast', ['Greater', 'pitchColumn']];

/** The harmonics, already mixed, as [1, 1, samples]. */
function mixedTones(graph: Graph, source: Found, samplesPerFrame: number): Value {
  // Before the first frame's middle and after the last one's, the phase stands still.
  const held = graph.add('Pad', [source.phases, [0, 1, 0, 0, 1, 0]], { mode: 'edge' });
  const phases = graph.add('Transpose', [held], { perm: [1, 2, 0] });
  const from = graph.add('Slice', [phases, [0], [-1]]);
  const to = graph.add('Slice', [phases, [1], [TO_THE_END]]);

  const ramp = Array.from(
    { length: samplesPerFrame },
    (_, index) => (index + 0.5) / samplesPerFrame,
  );
  const advance = graph.add('Mul', [graph.add('Sub', [to, from]), graph.floats(ramp)]);
  // Whole turns are dropped, since Sin is three times slower on large angles.
  const start = graph.add('Mod', [from, graph.scalar(2 * Math.PI)], { fmod: 1 });
  const sines = graph.add('Sin', [graph.add('Add', [start, advance])]);

  const levels = graph.add('Reshape', [graph.add('Mul', [source.mix, source.toneLevel]), [1, -1]]);
  const mixed = graph.add('Reshape', [graph.add('MatMul', [levels, sines]), [1, 1, -1]]);
  return graph.add('Slice', [mixed, [samplesPerFrame / 2], [-samplesPerFrame / 2], [2]]);
}

/**
 * Mixes Kitten's nine harmonics as soon as they exist, so that the rest works on one row of
 * samples. A weighted sum of nine normal noises is itself a normal noise, so only one is drawn.
 */
export function mixSourceEarly(graph: Graph): void {
  for (const source of matchAll(graph, SOURCE)) {
    const samplesPerFrame = scalarOf(graph, source.samplesPerFrame);
    const voicing = match(graph, source.isVoiced, IS_VOICED);
    const pitch = voicing && match(graph, voicing.pitchColumn, ['Transpose', 'row']);
    if (!pitch || !samplesPerFrame || samplesPerFrame % 2 !== 0) continue;

    // This turns `isVoiced` and `noiseLevel`, which follow from the pitch, into rows too.
    graph.replace(pitch.result, pitch.row);
    const tone = mixedTones(graph, source, samplesPerFrame);
    const noise = graph.add('Mul', [
      graph.add('RandomNormalLike', [tone]),
      graph.add('ReduceL2', [source.mix]),
    ]);
    const sum = graph.add('Add', [
      graph.add('Mul', [tone, source.isVoiced]),
      graph.add('Mul', [noise, source.noiseLevel]),
    ]);
    const samples = graph.add('Tanh', [graph.add('Add', [sum, source.bias])]);
    graph.replace(source.result, graph.add('Reshape', [samples, [1, -1]]));
  }
}
