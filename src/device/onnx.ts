import { InferenceSession, Tensor as NativeTensor } from 'onnxruntime-react-native';
import type { OnnxRuntime, Tensor } from '../types/onnx';
import { phoneFiles } from './files';

// The binding rejects with plain strings.
function rethrowAsError(reason: unknown): never {
  throw reason instanceof Error ? reason : new Error(String(reason));
}

export const phoneOnnx: OnnxRuntime = {
  async load(path, { threads }) {
    // The binding does not decode percent escapes.
    const nativePath = decodeURIComponent(phoneFiles.uri(path).replace('file://', ''));
    const session = await InferenceSession.create(nativePath, {
      intraOpNumThreads: threads,
    }).catch(rethrowAsError);

    return {
      async run(inputs) {
        const feeds: Record<string, NativeTensor> = {};
        for (const [name, { type, data, dims }] of Object.entries(inputs)) {
          // The binding ignores `byteOffset`, so each input gets a buffer of its own.
          feeds[name] = new NativeTensor(type, data.slice(), dims);
        }
        return (await session.run(feeds).catch(rethrowAsError)) as Record<string, Tensor>;
      },
      release: () => session.release(),
    };
  },
};
