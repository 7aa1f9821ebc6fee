import type { Graph, Value } from '../graph';
import { matchAll, type Pattern } from '../match';
import { FLOAT, INT32 } from '../protos';

const SINE_SQUARED: Pattern = ['Pow', ['Sin', ['Mul', 'alpha', 'signal']], 2];
const SNAKE_THEN_CONV: Pattern = ['Conv', ['Add', 'signal', ['Mul', 'inverseAlpha', SINE_SQUARED]]];

const ENTRIES_PER_RADIAN = 1024;
/** Speech reaches about 130. A lookup far past the table's end fails the run. */
const LARGEST_ANGLE = 1024;
const MIDDLE_ENTRY = LARGEST_ANGLE * ENTRIES_PER_RADIAN;
/** A smaller alpha would leave its channel too few entries. Snake is all but straight there. */
const SMALLEST_ALPHA = 0.01;

/** angle + sin²(angle), worked out when the model loads. */
function snakeTable(graph: Graph): Value {
  const entries = graph.add('Cast', [graph.add('Range', [-MIDDLE_ENTRY, MIDDLE_ENTRY, 1])], {
    to: FLOAT,
  });
  const angles = graph.add('Div', [entries, graph.scalar(ENTRIES_PER_RADIAN)]);
  const sines = graph.add('Sin', [angles]);
  return graph.add('Add', [angles, graph.add('Mul', [sines, sines])]);
}

function awayFromZero(graph: Graph, alpha: Value): Value {
  const smallest = graph.scalar(SMALLEST_ALPHA);
  return graph.add('Where', [
    graph.add('Less', [graph.add('Abs', [alpha]), smallest]),
    smallest,
    alpha,
  ]);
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
    if (norm?.op !== 'InstanceNormalization' || !conv) continue;

    const alpha = awayFromZero(graph, snake.alpha);
    const scale = graph.add('Mul', [
      graph.add('Reshape', [alpha, [-1]]),
      graph.scalar(ENTRIES_PER_RADIAN),
    ]);
    const [signal, gain, shift] = norm.inputs;
    const scaledGain = graph.add('Mul', [gain, scale]);
    // The half makes the Cast, which cuts fractions off, round to the nearest entry.
    const scaledShift = graph.add('Add', [
      graph.add('Mul', [shift, scale]),
      graph.scalar(MIDDLE_ENTRY + 0.5),
    ]);
    const positions = graph.newValue();
    graph.insert({ ...norm, inputs: [signal, scaledGain, scaledShift], outputs: [positions] });

    const entries = graph.add('Reshape', [graph.add('Cast', [positions], { to: INT32 }), [-1]]);
    const looked = graph.add('GatherElements', [table, entries]);
    conv.inputs[0] = graph.add('Reshape', [looked, graph.add('Shape', [signal])]);
    conv.inputs[1] = graph.add('Mul', [conv.inputs[1], graph.add('Reciprocal', [alpha])]);
  }
}
