import type { DownloadRequest, FileStore } from '../types/files';
import { DiskFullError, RefusedError, stopIfCancelled } from '../utils/errors';
import { TimedOutError, UnreachableError } from './errors';

// Silence is counted in timer beats, not read off a clock. A suspended app misses its beats,
// so it does not wake up and abort a download that the system kept going.
const SILENT_BEATS_ALLOWED = 15;

/** Downloads with typed failures, giving up once no byte has arrived for `silenceMs`. */
export async function watchedDownload(
  files: FileStore,
  request: DownloadRequest,
  silenceMs: number,
): Promise<void> {
  stopIfCancelled(request.signal);
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  request.signal.addEventListener('abort', abort);

  let silentBeats = 0;
  const watchdog = setInterval(() => {
    silentBeats += 1;
    if (silentBeats >= SILENT_BEATS_ALLOWED) abort();
  }, silenceMs / SILENT_BEATS_ALLOWED);

  try {
    await files.download({
      ...request,
      signal: attempt.signal,
      onProgress(receivedBytes, totalBytes) {
        silentBeats = 0;
        request.onProgress(receivedBytes, totalBytes);
      },
    });
  } catch (error) {
    stopIfCancelled(request.signal);
    if (attempt.signal.aborted) throw new TimedOutError();
    if (error instanceof RefusedError || error instanceof DiskFullError) throw error;
    throw new UnreachableError();
  } finally {
    clearInterval(watchdog);
    request.signal.removeEventListener('abort', abort);
  }
}
