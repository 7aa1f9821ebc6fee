import type { Graph, Value } from '../graph';
import { type Found, match, matchAll, type Pattern, scalarOf } from '../match';
import { swapTimeAndChannels, TO_THE_END } from '../signal';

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

/** A frame is worked out in runs of this many samples. */
const RUN_SAMPLES = 20;

/** The harmonics, already mixed, with a row for each frame. */
function mixedTones(graph: Graph, source: Found, samplesPerFrame: number): Value {
  // Before the first frame's middle and after the last one's, the phase stands still.
  const held = graph.add('Pad', [source.phases, [0, 1, 0, 0, 1, 0]], { mode: 'edge' });
  const phases = graph.add('Transpose', [held], { perm: [1, 2, 0] });
  const from = graph.add('Slice', [phases, [0], [-1]]);
  const to = graph.add('Slice', [phases, [1], [TO_THE_END]]);

  const step = graph.add('Div', [graph.add('Sub', [to, from]), graph.scalar(samplesPerFrame)]);
  const anglesAt = (...range: number[]): Value =>
    graph.add('Mul', [
      step,
      graph.add(
        'Range',
        range.map((number) => graph.scalar(number)),
      ),
    ]);
  // Whole turns are dropped, since Sin is three times slower on large angles.
  const start = graph.add('Mod', [from, graph.scalar(2 * Math.PI)], { fmod: 1 });
  const runStarts = graph.add('Add', [start, anglesAt(0, samplesPerFrame, RUN_SAMPLES)]);
  const withinRun = anglesAt(0.5, RUN_SAMPLES, 1);

  // sin(a + b) = sin a × cos b + cos a × sin b, so a frame's samples share their sines.
  const levels = graph.add('Mul', [source.mix, source.toneLevel]);
  const term = (ofStart: string, ofRest: string): Value =>
    graph.add('MatMul', [
      swapTimeAndChannels(graph, graph.add('Mul', [graph.add(ofStart, [runStarts]), levels])),
      graph.add(ofRest, [withinRun]),
    ]);
  const runs = graph.add('Add', [term('Sin', 'Cos'), term('Cos', 'Sin')]);
  const mixed = graph.add('Reshape', [runs, [-1]]);
  const inFrames = graph.add('Slice', [mixed, [samplesPerFrame / 2], [-samplesPerFrame / 2]]);
  return graph.add('Reshape', [inFrames, [-1, samplesPerFrame]]);
}

/**
 * Mixes Kitten's nine harmonics as soon as they exist, so that the rest works on one
 * signal. A weighted sum of nine normal noises is itself a normal noise, so only one is drawn.
 */
export function mixSourceEarly(graph: Graph): void {
  for (const source of matchAll(graph, SOURCE)) {
    const samplesPerFrame = scalarOf(graph, source.samplesPerFrame);
    const voicing = match(graph, source.isVoiced, IS_VOICED);
    const pitch =
      voicing && match(graph, voicing.pitchColumn, ['Transpose', ['Resize', 'byFrame']]);
    if (!pitch || !samplesPerFrame || samplesPerFrame % RUN_SAMPLES !== 0) continue;

    // `isVoiced` and `noiseLevel` follow from the pitch, so this leaves them one number a frame.
    graph.replace(pitch.result, graph.add('Reshape', [pitch.byFrame, [-1, 1]]));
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
