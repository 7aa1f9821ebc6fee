import { onnx } from 'onnx-proto';
import { dependents, type Ends, Graph, type GraphNode, type Value, valuesRead } from './graph';
import { declareTensor, FLOAT } from './protos';

function capturedBy(node: onnx.INodeProto): Value[] {
  const nested = node.attribute?.flatMap((attribute) => attribute.g?.node ?? []) ?? [];
  return nested.flatMap((inner) => [
    ...(inner.input ?? []),
    ...(inner.output ?? []),
    ...capturedBy(inner),
  ]);
}

export function readModel(bytes: Uint8Array): Graph {
  const { graph: stored, ...header } = onnx.ModelProto.decode(bytes);
  if (!stored) throw new Error('This file holds no ONNX graph.');
  const { initializer, node: nodes, input, output } = stored as onnx.GraphProto;

  const graph = new Graph(header);
  for (const tensor of initializer as onnx.TensorProto[]) graph.constants.set(tensor.name, tensor);
  for (const node of nodes as onnx.NodeProto[]) {
    const { opType: op, domain, input: inputs, output: outputs, attribute: attributes } = node;
    const tensor = op === 'Constant' && attributes[0].t;
    if (tensor) graph.constants.set(outputs[0], tensor as onnx.TensorProto);
    else graph.insert({ op, domain, inputs, outputs, attributes, captured: capturedBy(node) });
  }
  // Some exporters list the weights among the inputs too.
  graph.inputs = (input as onnx.ValueInfoProto[]).filter(({ name }) => !graph.constants.has(name));
  for (const { name, type } of output as onnx.ValueInfoProto[]) {
    if (type?.tensorType?.elemType === FLOAT) graph.outputs[name] = name;
  }
  return graph;
}

export function writeModel(graph: Graph): Uint8Array {
  const nodes = graph.nodes();
  const nameOf = shortNames(graph);
  const read = new Set(nodes.flatMap(valuesRead));
  const initializer = [...graph.constants]
    .filter(([value]) => read.has(value))
    .map(([value, tensor]) => ({ ...tensor, name: nameOf(value) }));
  const outputs = Object.values(graph.outputs).map((value) => declareTensor(value, FLOAT));
  const stored = { ...toGraphProto(nodes, { inputs: graph.inputs, outputs }, nameOf), initializer };
  return onnx.ModelProto.encode({ ...graph.header, graph: stored }).finish();
}

/** Numbers the values whose names nothing outside relies on: exporters' names fill up to a megabyte. */
function shortNames(graph: Graph): (value: Value) => string {
  // The empty name stands for an optional input that is left out.
  const names = new Map<Value, string>([['', '']]);
  for (const { name } of graph.inputs) names.set(name, name);
  for (const name of graph.nodes().flatMap((node) => node.captured ?? [])) names.set(name, name);
  for (const [name, value] of Object.entries(graph.outputs)) names.set(value, name);
  const taken = new Set(names.values());
  const untaken = (name: string): string => (taken.has(name) ? untaken(`#${name}`) : name);
  return (value) => {
    const name = names.get(value) ?? untaken(`#${names.size}`);
    names.set(value, name);
    return name;
  };
}

function toGraphProto(
  nodes: GraphNode[],
  ends: Ends,
  nameOf: (value: Value) => string,
): onnx.IGraphProto {
  const inBodies = new Set<GraphNode>();
  const protos = new Map<GraphNode, onnx.INodeProto>();
  nodes.forEach((node, index) => {
    const attribute = [...node.attributes];
    if (node.body) {
      const inside = dependents(
        nodes.slice(0, index),
        node.body.inputs.map(({ name }) => name),
      );
      for (const moved of inside) inBodies.add(moved);
      const g = toGraphProto(inside, node.body, nameOf);
      attribute.push({ name: 'body', type: onnx.AttributeProto.AttributeType.GRAPH, g });
    }
    const [input, output] = [node.inputs.map(nameOf), node.outputs.map(nameOf)];
    protos.set(node, { opType: node.op, domain: node.domain || null, input, output, attribute });
  });
  const renamed = ({ name, type }: onnx.ValueInfoProto): onnx.IValueInfoProto => ({
    name: nameOf(name),
    type,
  });
  return {
    name: 'voice',
    node: [...protos].filter(([node]) => !inBodies.has(node)).map(([, proto]) => proto),
    input: ends.inputs.map(renamed),
    output: ends.outputs.map(renamed),
  };
}
