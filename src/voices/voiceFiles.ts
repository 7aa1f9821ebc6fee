import type { Api } from '../api/api';
import type { HeldVoice } from '../db/voices';
import type { FileStore } from '../types/files';
import type { InstalledVoice, PublishedVoice, VoiceFile } from '../types/voice';
import { DiskFullError, stopIfCancelled } from '../utils/errors';

export const VOICES_FOLDER = 'documents/voices';
const PARTIAL_FOLDER = 'cache/voice-downloads';
const SPARE_BYTES = 50_000_000;

type RemoteFile = PublishedVoice['files'][number];

export class DamagedDownloadError extends Error {}

interface Transfer {
  files: FileStore;
  api: Api;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export const storedPath = (file: VoiceFile): string => `${VOICES_FOLDER}/${file.name}`;
const partialPath = (file: VoiceFile): string => `${PARTIAL_FOLDER}/${file.name}`;

function totalBytes(voiceFiles: VoiceFile[]): number {
  return voiceFiles.reduce((sum, file) => sum + file.bytes, 0);
}

async function isWhole(files: FileStore, path: string, file: VoiceFile): Promise<boolean> {
  return (await files.size(path)) === file.bytes && (await files.md5(path)) === file.md5;
}

/** Fetches the files that are missing or corrupt. Each is in place only once it is checked. */
export async function fetchVoiceFiles(voice: PublishedVoice, transfer: Transfer): Promise<void> {
  const { files, signal, onProgress } = transfer;
  const needed: RemoteFile[] = [];
  let keptBytes = 0;
  for (const file of voice.files) {
    if (await isWhole(files, storedPath(file), file)) continue;
    needed.push(file);
    keptBytes += (await files.size(partialPath(file))) ?? 0;
  }

  const neededBytes = totalBytes(needed);
  if ((await files.freeBytes()) < neededBytes - keptBytes + SPARE_BYTES) throw new DiskFullError();

  let doneBytes = 0;
  for (const file of needed) {
    await fetchFile(file, transfer, (bytes) => onProgress((doneBytes + bytes) / neededBytes));
    doneBytes += file.bytes;
  }
  stopIfCancelled(signal);
}

async function fetchFile(
  file: RemoteFile,
  { files, api, signal }: Transfer,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  const path = partialPath(file);
  if (((await files.size(path)) ?? 0) < file.bytes) {
    await api.download({ url: file.url, path, signal, onProgress });
  }
  if (!(await isWhole(files, path, file))) {
    await files.remove(path);
    throw new DamagedDownloadError();
  }
  await files.move(path, storedPath(file));
}

/** By file name, how much has come of the voices that are not ready yet. */
export async function measureArrivals(
  files: FileStore,
  held: HeldVoice[],
): Promise<Map<string, number>> {
  const unfinished = held.filter(({ state }) => state === 'downloading');
  const arrivedBytes = new Map<string, number>();
  for (const file of unfinished.flatMap((voice) => voice.files)) {
    const bytes = (await files.size(partialPath(file))) ?? (await files.size(storedPath(file)));
    arrivedBytes.set(file.name, bytes ?? 0);
  }
  return arrivedBytes;
}

/** Null if a file has gone or been cut short. */
export async function locateFiles(
  files: FileStore,
  voice: HeldVoice,
): Promise<InstalledVoice['paths'] | null> {
  const paths: Partial<InstalledVoice['paths']> = {};
  for (const file of voice.files) {
    if ((await files.size(storedPath(file))) !== file.bytes) return null;
    paths[file.role] = storedPath(file);
  }
  const { model, config, pack } = paths;
  return model && config && pack ? { ...paths, model, config, pack } : null;
}

/** Whole or partial. `isWanted` is asked at the last moment, since a download may begin meanwhile. */
export async function removeFilesUnless(
  files: FileStore,
  isWanted: (name: string) => boolean,
): Promise<void> {
  for (const folder of [VOICES_FOLDER, PARTIAL_FOLDER]) {
    for (const name of await files.list(folder)) {
      if (!isWanted(name)) await files.remove(`${folder}/${name}`);
    }
  }
}
