import { onnx } from 'onnx-proto';
import { type Attributes, floatTensor, integerTensor, toAttributes } from './protos';

/** The name of a tensor: a model's input, a constant or a node's output. */
export type Value = string;

/** Where a node is given numbers in place of a value, they become an int64 constant. */
type Operand = Value | number | number[];

export interface GraphNode {
  op: string;
  domain?: string;
  inputs: Value[];
  outputs: Value[];
  attributes: onnx.IAttributeProto[];
  /** The names used inside the branches or body that a stock If or Loop came with. */
  captured?: Value[];
  /** Of a Loop that we added. Its nodes lie among the others until the model is written. */
  body?: Ends;
  /** Of a node that works on windows: its signal's length is always a multiple of this. */
  lengthUnit?: number;
}

export interface Ends {
  inputs: onnx.ValueInfoProto[];
  outputs: onnx.ValueInfoProto[];
}

/**
 * A model being edited. A rewrite adds nodes in any order and points readers at them with
 * `replace`; `writeModel` sorts the nodes and leaves out whatever is no longer read.
 */
export class Graph {
  inputs: onnx.ValueInfoProto[] = [];
  /** The value that each float32 output is taken from, by the output's name. */
  outputs: Record<string, Value> = {};
  readonly constants = new Map<Value, onnx.TensorProto>();
  private readonly producers = new Map<Value, GraphNode>();
  private namesGiven = 0;

  constructor(readonly header: Omit<onnx.IModelProto, 'graph'>) {}

  newValue(): Value {
    return `inkhum/${this.namesGiven++}`;
  }

  insert(node: GraphNode): void {
    for (const output of node.outputs) if (output) this.producers.set(output, node);
  }

  add(op: string, operands: Operand[], attributes: Attributes = {}): Value {
    const inputs = operands.map((operand) =>
      typeof operand === 'string' ? operand : this.constant(integerTensor(operand)),
    );
    const output = this.newValue();
    this.insert({ op, inputs, outputs: [output], attributes: toAttributes(attributes) });
    return output;
  }

  constant(tensor: onnx.TensorProto): Value {
    const value = this.newValue();
    this.constants.set(value, tensor);
    return value;
  }

  floats(numbers: ArrayLike<number>, dims: number[] = [numbers.length]): Value {
    return this.constant(floatTensor(numbers, dims));
  }

  scalar(number: number): Value {
    return this.floats([number], []);
  }

  producer(value: Value): GraphNode | undefined {
    return this.producers.get(value);
  }

  /** The nodes needed for `values`, each after the nodes that it reads. */
  nodesBehind(values: Value[]): GraphNode[] {
    const sorted = new Set<GraphNode>();
    const visit = (value: Value): void => {
      const node = this.producers.get(value);
      if (!node || sorted.has(node)) return;
      for (const input of valuesRead(node)) visit(input);
      for (const { name } of node.body?.outputs ?? []) visit(name);
      sorted.add(node);
    };
    values.forEach(visit);
    return [...sorted];
  }

  /** The nodes in use, or those of them that run `op`. */
  nodes(op?: string): GraphNode[] {
    const nodes = this.nodesBehind(Object.values(this.outputs));
    return op ? nodes.filter((node) => node.op === op) : nodes;
  }

  readers(value: Value): GraphNode[] {
    return this.nodes().filter((node) => node.inputs.includes(value));
  }

  /** `replacement` may be made from `old`: its nodes are not in use yet, so they keep reading it. */
  replace(old: Value, replacement: Value): void {
    redirect(this.readers(old), old, replacement);
    for (const [name, value] of Object.entries(this.outputs)) {
      if (value === old) this.outputs[name] = replacement;
    }
  }
}

export function valuesRead(node: GraphNode): Value[] {
  return node.captured ? [...node.inputs, ...node.captured] : node.inputs;
}

export function redirect(nodes: GraphNode[], old: Value, replacement: Value): void {
  for (const node of nodes) {
    node.inputs = node.inputs.map((input) => (input === old ? replacement : input));
  }
}

/** Those of the sorted `nodes` whose result depends on one of `sources`. */
export function dependents(nodes: GraphNode[], sources: Value[]): GraphNode[] {
  const reached = new Set(sources);
  return nodes.filter((node) => {
    const depends = valuesRead(node).some((input) => reached.has(input));
    if (depends) for (const output of node.outputs) if (output) reached.add(output);
    return depends;
  });
}
