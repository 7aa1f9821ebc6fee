import { dependents, type Graph } from '../graph';
import { type Found, matchAll, type Pattern, scalarOf } from '../match';
import { timingAndPitchNodes } from '../signal';

const CENTRED: Pattern = ['Sub', 'signal', ['ReduceMean', 'signal', 'axis']];
const TIME_AXES = [2, -1];

function normalised(squared: Pattern): Pattern {
  return ['Div', CENTRED, ['Sqrt', ['Add', ['ReduceMean', squared], 'epsilon']]];
}

const KOKORO_NORM: Pattern = [
  'Add',
  ['Mul', 'gain', normalised(['Mul', CENTRED, CENTRED])],
  'shift',
];

/** Kitten applies a learned gain and shift before those that come from the voice's style. */
const KITTEN_NORM: Pattern = [
  'Add',
  ['Mul', 'gain', ['Add', ['Mul', normalised(['Pow', CENTRED, 2]), 'firstGain'], 'firstShift']],
  'shift',
];

/**
 * The exports spell out each channel's normalisation in up to nine passes over the signal.
 * InstanceNormalization does it a channel at a time, while that channel is in the cache.
 */
export function fuseNorms(graph: Graph): void {
  const keptExact = new Set([...timingAndPitchNodes(graph)].flatMap((node) => node.outputs));
  const varyingInTime = new Set(
    dependents(graph.nodes(), ['input_ids']).flatMap((node) => node.outputs),
  );
  for (const formula of [KOKORO_NORM, KITTEN_NORM]) {
    for (const norm of matchAll(graph, formula)) {
      const isOverTime = TIME_AXES.some((axis) => axis === scalarOf(graph, norm.axis));
      const isByChannel = !varyingInTime.has(norm.gain) && !varyingInTime.has(norm.shift);
      if (isOverTime && isByChannel && !keptExact.has(norm.result)) fuse(graph, norm);
    }
  }
}

function fuse(graph: Graph, norm: Found): void {
  const epsilon = scalarOf(graph, norm.epsilon);
  if (epsilon === undefined) return;

  let { gain, shift } = norm;
  if (norm.firstGain) {
    shift = graph.add('Add', [graph.add('Mul', [gain, norm.firstShift]), shift]);
    gain = graph.add('Mul', [gain, norm.firstGain]);
  }
  const inputs = [
    norm.signal,
    graph.add('Reshape', [gain, [-1]]),
    graph.add('Reshape', [shift, [-1]]),
  ];
  graph.replace(
    norm.result,
    graph.add('InstanceNormalization', inputs, { epsilon: { float: epsilon } }),
  );

  // The norm takes each channel's mean away, so a bias that only it reads need not be added.
  const before = graph.producer(norm.signal);
  if (before?.op === 'Conv' && graph.readers(norm.signal).length === 1)
    before.inputs = before.inputs.slice(0, 2);
}
