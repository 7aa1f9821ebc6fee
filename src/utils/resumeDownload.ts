import type { DownloadRequest } from '../types/files';
import { RefusedError, stopIfCancelled } from './errors';

const PARTIAL_CONTENT = 206;

interface PartialFile {
  keptBytes: number;
  empty(): Promise<void>;
  append(bytes: Uint8Array): Promise<void>;
}

/**
 * Streams the rest of a file with a Range request. On the phone `fetch` is Expo's, which streams.
 * Expo's `DownloadTask` would not do: on iOS it resumes only after a pause, never after a cut.
 */
export async function resumeDownload(request: DownloadRequest, file: PartialFile): Promise<void> {
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  request.signal.addEventListener('abort', hangUp);
  try {
    stopIfCancelled(request.signal);
    await streamRest({ ...request, signal: connection.signal }, file);
  } catch (error) {
    hangUp();
    stopIfCancelled(request.signal);
    throw error;
  } finally {
    request.signal.removeEventListener('abort', hangUp);
  }
}

async function streamRest(request: DownloadRequest, file: PartialFile): Promise<void> {
  const headers = { ...request.headers };
  if (file.keptBytes > 0) headers.range = `bytes=${file.keptBytes}-`;
  const response = await fetch(request.url, { headers, signal: request.signal });
  if (!response.ok || !response.body) throw new RefusedError(response.status);

  const resumed = response.status === PARTIAL_CONTENT;
  if (!resumed) await file.empty();
  let receivedBytes = resumed ? file.keptBytes : 0;
  const length = response.headers.get('content-length');
  const totalBytes = length === null ? null : receivedBytes + Number(length);

  const reader = response.body.getReader();
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    await file.append(piece.value);
    receivedBytes += piece.value.length;
    request.onProgress(receivedBytes, totalBytes);
  }
}
