import { mkdirSync } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { createFolderFiles, pathUnder } from '../../scripts/node/folderFiles';
import { createNodeOnnx } from '../../scripts/node/nodeOnnx';
import type { FileStore } from '../../src/types/files';
import type { OnnxRuntime, OnnxSession } from '../../src/types/onnx';

export interface HostCalls extends Omit<FileStore, 'uri' | 'copyIn' | 'download'>, OnnxSession {
  append(path: string, bytes: Uint8Array): Promise<void>;
  load(...args: Parameters<OnnxRuntime['load']>): Promise<void>;
}

export function createHostCalls(folder: string): HostCalls {
  mkdirSync(folder, { recursive: true });
  // These three name things outside the folder, so the browser does them itself.
  const { uri, copyIn, download, ...files } = createFolderFiles(folder);
  let session: OnnxSession | null = null;

  async function release(): Promise<void> {
    await session?.release();
    session = null;
  }

  return {
    ...files,
    append: (path, bytes) => appendFile(pathUnder(folder, path), bytes),
    release,
    async load(path, options) {
      // A reloaded page never released its model.
      await release();
      session = await createNodeOnnx(folder).load(path, options);
    },
    async run(inputs) {
      if (!session) throw new Error('No model is loaded; reload the preview');
      return session.run(inputs);
    },
  };
}
