import { InferenceSession } from 'onnxruntime-react-native';
import { phoneOnnx } from '../../src/device/onnx';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/fileSystem'));
jest.mock('onnxruntime-react-native', () => ({
  Tensor: jest.fn((type, data, dims) => ({ type, data, dims })),
  InferenceSession: {},
}));

// Like the binding, it reads an input from the start of its buffer, and rejects with strings.
InferenceSession.create = async (path) => {
  if (path !== '/var/app/Documents/voices/an echo.onnx') return Promise.reject('No such model');
  return {
    run: async ({ input }) => ({
      output: { ...input, data: new Float32Array(input.data.buffer, 0, input.data.length) },
    }),
  };
};

test('a model loads from a path that has a space in it', async () => {
  await expect(
    phoneOnnx.load('documents/voices/an echo.onnx', { threads: 1 }),
  ).resolves.toBeDefined();
});

test('an input that is a view into a larger buffer reaches the model as itself', async () => {
  const session = await phoneOnnx.load('documents/voices/an echo.onnx', { threads: 1 });
  const data = Float32Array.of(1, 2, 3, 4).subarray(2);

  const { output } = await session.run({ input: { type: 'float32', data, dims: [2] } });

  expect([...output.data]).toEqual([3, 4]);
});

test('a model that will not load fails with an Error', async () => {
  const loading = phoneOnnx.load('documents/voices/gone.onnx', { threads: 1 });

  await expect(loading).rejects.toBeInstanceOf(Error);
});
