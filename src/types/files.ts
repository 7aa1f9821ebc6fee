/** A file that is not in the library yet: picked, opened from another app, or downloaded. */
export interface IncomingFile {
  uri: string;
  name: string;
  bytes: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  signal: AbortSignal;
  /** `receivedBytes` includes what an earlier attempt left at `path`. */
  onProgress(receivedBytes: number, totalBytes: number | null): void;
}

/**
 * The app's own storage. Paths are relative, because the iOS container moves on update, and start
 * with `documents/` (kept) or `cache/` (the system may purge it). Writing makes missing folders.
 * Whatever writes rejects with `DiskFullError` when there is no room.
 */
export interface FileStore {
  /** An address that the audio output, an image or the PDF host can open. */
  uri(path: string): string;
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  readBytes(path: string): Promise<Uint8Array>;
  readStart(path: string, byteCount: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  /** Moves a file, replacing any file at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The names in a folder; none when it is missing. */
  list(folder: string): Promise<string[]>;
  md5(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  copyIn(file: IncomingFile, path: string): Promise<void>;
  /**
   * Carries on from what an earlier attempt at `path` received. Rejects with `RefusedError` when
   * the server answers with an error status, and with `CancelledError` when aborted.
   */
  download(request: DownloadRequest): Promise<void>;
}
