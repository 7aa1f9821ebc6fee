import { decode, encode } from 'cbor-x';
import type { FileStore } from '../../src/types/files';
import type { OnnxRuntime } from '../../src/types/onnx';
import { resumeDownload } from '../../src/utils/resumeDownload';
import type { HostCalls } from '../deviceHost/hostCalls';

type Call = <Name extends keyof HostCalls>(
  name: Name,
  ...args: Parameters<HostCalls[Name]>
) => Promise<Awaited<ReturnType<HostCalls[Name]>>>;

const PHONE_ID_KEY = 'previewPhoneId';
const phoneId = localStorage.getItem(PHONE_ID_KEY) ?? crypto.randomUUID();
localStorage.setItem(PHONE_ID_KEY, phoneId);

function callsTo(hostUrl: string): Call {
  return async (name, ...args) => {
    const response = await fetch(`${hostUrl}/calls/${phoneId}/${name}`, {
      method: 'POST',
      body: new Blob([new Uint8Array(encode(args))], { type: 'application/cbor' }),
    });
    if (!response.ok) throw new Error(`${name} failed: ${await response.text()}`);
    return decode(new Uint8Array(await response.arrayBuffer()));
  };
}

/** The preview's files, kept on disk by the device host. */
export function createHostedFiles(hostUrl: string): FileStore {
  const call = callsTo(hostUrl);
  return {
    uri: (path) => `${hostUrl}/files/${phoneId}/${path}`,
    size: (path) => call('size', path),
    // As on the phone, the bytes get a buffer of their own.
    readBytes: async (path) => (await call('readBytes', path)).slice(),
    readStart: (path, byteCount) => call('readStart', path, byteCount),
    readText: (path) => call('readText', path),
    write: (path, content) => call('write', path, content),
    move: (from, to) => call('move', from, to),
    remove: (path) => call('remove', path),
    list: (folder) => call('list', folder),
    md5: (path) => call('md5', path),
    freeBytes: () => call('freeBytes'),
    async copyIn(file, path) {
      const picked = await fetch(file.uri);
      await call('write', path, new Uint8Array(await picked.arrayBuffer()));
    },
    download: async (request) =>
      resumeDownload(request, {
        keptBytes: (await call('size', request.path)) ?? 0,
        empty: () => call('write', request.path, ''),
        append: (bytes) => call('append', request.path, bytes),
      }),
  };
}

/** The real models, run by the device host. */
export function createHostedOnnx(hostUrl: string): OnnxRuntime {
  const call = callsTo(hostUrl);
  return {
    async load(path, options) {
      await call('load', path, options);
      return { run: (inputs) => call('run', inputs), release: () => call('release') };
    },
  };
}
