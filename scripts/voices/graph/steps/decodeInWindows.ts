import { readConvolution } from '../convolution';
import { dependents, type Graph, type GraphNode, type Value, valuesRead } from '../graph';
import { scalarOf } from '../match';
import { computeInWindows, type Stretch, stretchThrough } from '../windows';

/** About half a second of speech, which keeps every signal in the decoder near a megabyte. */
const WINDOW_MOMENTS = 324;
/**
 * Once upsampled, this many moments fill whole tiles in every layer of a medium voice, so none has
 * to pad its signal and cut it back. Five frames, the least that one symbol takes, hold a window.
 */
const UNIT_MOMENTS = 18;
const MOMENT_BY_MOMENT_OPS = ['Add', 'Div', 'LeakyRelu', 'Mul', 'Tanh'];

/** Null if the node can't work on a window alone. */
function stretchAfter(graph: Graph, node: GraphNode, known: Map<Value, Stretch>): Stretch | null {
  const inputs = node.inputs.flatMap((input) => known.get(input) ?? []);
  if (inputs.length === 0) return null;
  const { rate } = inputs[0];
  const spoiled = Math.max(...inputs.map((input) => input.spoiled));

  const layer = readConvolution(graph, node);
  if (layer) return stretchThrough(node, layer, { rate, spoiled });
  const needsNoMore = node.inputs.every(
    (input) => known.has(input) || scalarOf(graph, input) !== undefined,
  );
  return MOMENT_BY_MOMENT_OPS.includes(node.op) && needsNoMore ? { rate, spoiled } : null;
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
  for (const [value, { rate }] of known) {
    const node = graph.producer(value);
    if (node?.op === 'Conv' && value !== source) node.lengthUnit = UNIT_MOMENTS * rate;
  }
  computeInWindows(graph, source, result, stretch, WINDOW_MOMENTS, UNIT_MOMENTS);
}
