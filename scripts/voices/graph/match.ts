import type { Graph, Value } from './graph';
import { numbersIn, sizeOf } from './protos';

/**
 * A formula to look for. `['Mul', 'x', 2]` is a Mul of any value, which is reported as `x`, and
 * the constant 2. A name used twice must be the same value twice.
 */
export type Pattern = string | number | [string, ...Pattern[]];

export type Found = Record<string, Value>;

export function match(graph: Graph, result: Value, formula: Pattern): Found | null {
  const found: Found = { result };

  function fits(value: Value, pattern: Pattern): boolean {
    if (typeof pattern === 'number') return scalarOf(graph, value) === Math.fround(pattern);
    if (typeof pattern === 'string') return (found[pattern] ??= value) === value;
    const [op, ...inputs] = pattern;
    const node = graph.producer(value);
    if (node?.op !== op || node.inputs.length < inputs.length) return false;
    return inputs.every((input, index) => fits(node.inputs[index], input));
  }

  return fits(result, formula) ? found : null;
}

/** Each place where the graph computes `formula`, matched only once earlier ones are rewritten. */
export function* matchAll(graph: Graph, formula: Pattern): Generator<Found> {
  for (const node of graph.nodes()) {
    const found = match(graph, node.outputs[0], formula);
    if (found) yield found;
  }
}

export function scalarOf(graph: Graph, value: Value): number | undefined {
  const tensor = graph.constants.get(value);
  return tensor && sizeOf(tensor) === 1 ? numbersIn(tensor)[0] : undefined;
}
