import { onnx } from 'onnx-proto';
import { readModel } from '../../../../scripts/voices/graph/modelFile';
import { BOOL, declareTensor, FLOAT, rawTensor } from '../../../../scripts/voices/graph/protos';
import { opsIn, rewritten, run, tensorOf, tinyModel } from './tinyGraph';

test('nodes that nothing reads are left out of the file', () => {
  const model = tinyModel((graph, input) => {
    graph.add('Sin', [input]);
    return graph.add('Neg', [input]);
  });

  expect(opsIn(model)).toEqual(['Neg']);
});

test('a value that only the branches of a stock If read survives under its name', async () => {
  const branch = (name, opType) => ({
    name,
    type: onnx.AttributeProto.AttributeType.GRAPH,
    g: {
      name,
      node: [{ opType, input: ['doubled'], output: [name] }],
      output: [declareTensor(name, FLOAT)],
    },
  });
  const graph = {
    input: [declareTensor('input_ids', FLOAT)],
    initializer: [{ ...rawTensor(BOOL, Uint8Array.of(1), []), name: 'yes' }],
    node: [
      { opType: 'Add', input: ['input_ids', 'input_ids'], output: ['doubled'] },
      {
        opType: 'If',
        input: ['yes'],
        output: ['output'],
        attribute: [branch('then_branch', 'Neg'), branch('else_branch', 'Abs')],
      },
    ],
    output: [declareTensor('output', FLOAT)],
  };
  const stock = onnx.ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 15 }],
    graph,
  }).finish();

  const { output } = await run(rewritten(stock), tensorOf([3]));

  expect([...output.data]).toEqual([-6]);
});

test('an empty file is refused by name', () => {
  expect(() => readModel(new Uint8Array())).toThrow('no ONNX graph');
});
