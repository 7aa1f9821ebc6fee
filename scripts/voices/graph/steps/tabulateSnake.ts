import { type Convolution, readConvolution } from '../convolution';
import type { Graph, Value } from '../graph';
import { match, matchAll, type Pattern } from '../match';
import { INT32, numbersIn } from '../protos';

const SINE_SQUARED: Pattern = ['Pow', ['Sin', ['Mul', 'alpha', 'signal']], 2];
const SNAKE_THEN_CONV: Pattern = ['Conv', ['Add', 'signal', ['Mul', 'inverseAlpha', SINE_SQUARED]]];

/** What this step leaves between a norm and a convolution. */
export const SNAKE_LOOKUP: Pattern = [
  'Reshape',
  ['GatherElements', 'table', ['Reshape', ['Cast', 'positions']]],
];

const ENTRIES_PER_RADIAN = 512;
/** Speech reaches about 130. A lookup far past the table's end fails the run. */
const LARGEST_ANGLE = 1024;
const MIDDLE_ENTRY = LARGEST_ANGLE * ENTRIES_PER_RADIAN;
/** A smaller alpha would leave its channel too few entries. Snake is all but straight there. */
const SMALLEST_ALPHA = 0.01;

/** angle + sin²(angle), worked out when the model loads. */
function snakeTable(graph: Graph): Value {
  const range = [-LARGEST_ANGLE, LARGEST_ANGLE, 1 / ENTRIES_PER_RADIAN];
  const angles = graph.add(
    'Range',
    range.map((number) => graph.scalar(number)),
  );
  const sines = graph.add('Sin', [angles]);
  return graph.add('Add', [angles, graph.add('Mul', [sines, sines])]);
}

/** One for each channel. Kitten stores them as float16, behind a Cast. */
function readAlphas(graph: Graph, alpha: Value): number[] {
  const tensor = graph.constants.get(match(graph, alpha, ['Cast', 'stored'])?.stored ?? alpha);
  const alphas = Array.from(tensor ? numbersIn(tensor) : []);
  return alphas.map((number) => (Math.abs(number) < SMALLEST_ALPHA ? SMALLEST_ALPHA : number));
}

function scaleByInputChannel(graph: Graph, layer: Convolution, factors: number[]): Value {
  const tensor = graph.constants.get(layer.weights);
  // Packed weights can only be scaled once the model loads, which costs a copy of them in memory.
  if (!tensor) return graph.add('Mul', [layer.weights, graph.floats(factors, [factors.length, 1])]);

  const scaled = new Float32Array(numbersIn(tensor)).map(
    (weight, at) => weight * factors[Math.floor(at / layer.taps) % layer.inChannels],
  );
  return graph.floats(scaled, tensor.dims.map(Number));
}

/**
 * The Snake activation, x + sin²(αx)/α, equals f(αx)/α, where f(angle) = angle + sin²(angle) is
 * the same for every channel. So the norm before it is scaled to give positions in a table of f,
 * and the convolution after it takes the 1/α into its weights. Only the lookup is left to run.
 */
export function tabulateSnake(graph: Graph): void {
  const table = snakeTable(graph);
  for (const snake of matchAll(graph, SNAKE_THEN_CONV)) {
    const norm = graph.producer(snake.signal);
    const conv = graph.producer(snake.result);
    const layer = conv && readConvolution(graph, conv);
    const alphas = readAlphas(graph, snake.alpha);
    if (norm?.op !== 'InstanceNormalization' || !conv || layer?.inChannels !== alphas.length)
      continue;

    const [signal, gain, shift] = norm.inputs;
    const scale = graph.floats(alphas.map((alpha) => alpha * ENTRIES_PER_RADIAN));
    // The half makes the Cast, which cuts fractions off, round to the nearest entry.
    const middle = graph.scalar(MIDDLE_ENTRY + 0.5);
    const scaledGain = graph.add('Mul', [gain, scale]);
    const scaledShift = graph.add('Add', [graph.add('Mul', [shift, scale]), middle]);
    const positions = graph.newValue();
    graph.insert({ ...norm, inputs: [signal, scaledGain, scaledShift], outputs: [positions] });

    const entries = graph.add('Reshape', [graph.add('Cast', [positions], { to: INT32 }), [-1]]);
    const looked = graph.add('GatherElements', [table, entries]);
    conv.inputs[0] = graph.add('Reshape', [looked, graph.add('Shape', [positions])]);
    conv.inputs[1] = scaleByInputChannel(
      graph,
      layer,
      alphas.map((alpha) => 1 / alpha),
    );
  }
}
