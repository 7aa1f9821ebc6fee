import { readConvolution } from '../convolution';
import { dependents, type Graph, type GraphNode, redirect, type Value, valuesRead } from '../graph';
import { scalarOf } from '../match';
import { BOOL, declareFloatSequence, declareTensor, INT64 } from '../protos';
import { lengthAlong } from '../signal';

/** About half a second of speech, which keeps every signal in the decoder near a megabyte. */
const WINDOW_MOMENTS = 320;
const TIME_AXIS = 2;
const MOMENT_BY_MOMENT_OPS = ['Add', 'Div', 'LeakyRelu', 'Mul', 'Tanh'];

/** How a signal relates to the window that it is made from. */
interface Stretch {
  /** Its moments for each one of the window. */
  rate: number;
  /** How many of its moments at either end come out wrong for lack of neighbours. */
  spoiled: number;
}

/** Null if the node can't work on a window alone. */
function stretchAfter(graph: Graph, node: GraphNode, known: Map<Value, Stretch>): Stretch | null {
  const inputs = node.inputs.flatMap((input) => known.get(input) ?? []);
  if (inputs.length === 0) return null;
  const { rate } = inputs[0];
  const spoiled = Math.max(...inputs.map((input) => input.spoiled));

  const layer = readConvolution(graph, node);
  if (layer) {
    const { taps, dilation, stride, padBefore, padAfter } = layer;
    const isCentred =
      padBefore === padAfter && (taps - 1) * dilation + 1 === stride + 2 * padBefore;
    const thins = node.op === 'Conv' && stride > 1;
    return isCentred && !thins
      ? { rate: rate * stride, spoiled: spoiled * stride + padBefore }
      : null;
  }
  const needsNoMore = node.inputs.every(
    (input) => known.has(input) || scalarOf(graph, input) !== undefined,
  );
  return MOMENT_BY_MOMENT_OPS.includes(node.op) && needsNoMore ? { rate, spoiled } : null;
}

/** Moves the nodes between `source` and `result` into a Loop over overlapping windows. */
function loopOverWindows(graph: Graph, source: Value, result: Value, stretch: Stretch): Value {
  const [index, goesOn, pieces] = [graph.newValue(), graph.newValue(), graph.newValue()];
  const margin = Math.ceil(stretch.spoiled / stretch.rate);

  const start = graph.add('Mul', [index, [WINDOW_MOMENTS]]);
  const from = graph.add('Max', [graph.add('Sub', [start, margin]), 0]);
  const to = graph.add('Add', [start, WINDOW_MOMENTS + margin]);
  const window = graph.add('Slice', [source, from, to, [TIME_AXIS]]);
  redirect(dependents(graph.nodesBehind([result]), [source]), source, window);

  const keptFrom = graph.add('Mul', [graph.add('Sub', [start, from]), stretch.rate]);
  const keptTo = graph.add('Add', [keptFrom, WINDOW_MOMENTS * stretch.rate]);
  const piece = graph.add('Slice', [result, keptFrom, keptTo, [TIME_AXIS]]);

  const roundedUp = graph.add('Add', [lengthAlong(graph, source, TIME_AXIS), WINDOW_MOMENTS - 1]);
  const allPieces = graph.newValue();
  graph.insert({
    op: 'Loop',
    inputs: [graph.add('Div', [roundedUp, WINDOW_MOMENTS]), '', graph.add('SequenceEmpty', [])],
    outputs: [allPieces],
    attributes: [],
    body: {
      inputs: [
        declareTensor(index, INT64, 0),
        declareTensor(goesOn, BOOL, 0),
        declareFloatSequence(pieces),
      ],
      outputs: [
        declareTensor(graph.add('Identity', [goesOn]), BOOL, 0),
        declareFloatSequence(graph.add('SequenceInsert', [pieces, piece])),
      ],
    },
  });
  return graph.add('ConcatFromSequence', [allPieces], { axis: TIME_AXIS });
}

/**
 * From its second upsampling on, Piper's decoder makes signals of 3 MB a second, and a sentence's
 * worth no longer fits in the processor's cache. No sample there depends on distant ones, so that
 * part runs on one window of the sentence at a time.
 */
export function decodeInWindows(graph: Graph): void {
  const source = graph.nodes('ConvTranspose').at(1)?.inputs[0];
  if (!source) return;

  const known = new Map<Value, Stretch>([[source, { rate: 1, spoiled: 0 }]]);
  const neededWhole = new Set(Object.values(graph.outputs));
  for (const node of dependents(graph.nodes(), [source])) {
    const stretch = stretchAfter(graph, node, known);
    if (stretch) known.set(node.outputs[0], stretch);
    else for (const value of valuesRead(node)) neededWhole.add(value);
  }

  const results = [...known].filter(([value]) => value !== source && neededWhole.has(value));
  if (results.length !== 1) return;
  const [[result, stretch]] = results;
  graph.replace(result, loopOverWindows(graph, source, result, stretch));
}
