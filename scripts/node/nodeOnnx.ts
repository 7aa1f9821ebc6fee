import { InferenceSession, Tensor as NativeTensor } from 'onnxruntime-node';
import type { OnnxRuntime, Tensor } from '../../src/types/onnx';
import { pathUnder } from './folderFiles';

/** The app's `OnnxRuntime` on onnxruntime-node, for models stored under `root`. */
export function createNodeOnnx(root: string): OnnxRuntime {
  return {
    async load(path, { threads }) {
      const session = await InferenceSession.create(pathUnder(root, path), {
        intraOpNumThreads: threads,
        logSeverityLevel: 3,
      });
      return {
        async run(inputs) {
          const feeds: Record<string, NativeTensor> = {};
          for (const [name, { type, data, dims }] of Object.entries(inputs)) {
            feeds[name] = new NativeTensor(type, data, dims);
          }
          const outputs: Record<string, Tensor> = {};
          for (const [name, { type, data, dims }] of Object.entries(await session.run(feeds))) {
            outputs[name] = { type, data, dims } as Tensor;
          }
          return outputs;
        },
        release: () => session.release(),
      };
    },
  };
}
