import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { basename, join } from 'node:path';
import axios from 'axios';
import { digest } from './digest';
import type { Folders } from './folders';
import { writeWhole } from './writeWhole';

const SILENCE_LIMIT_MS = 60_000;
const SHA256 = /[0-9a-f]{64}/;

export interface HubFile {
  repo: string;
  path: string;
  /** Where we have none on record, a model is checked against the hub's own digest. */
  md5?: string;
}

export interface BuildStep {
  message: string;
  /** How much of a download has arrived, from 0 to 1. */
  fraction?: number;
}

export interface Workshop extends Folders {
  report(step: BuildStep): void;
}

/** The hub or the registry cannot be reached, refuses, or does not have the right file. */
export class ModelUnavailableError extends Error {}

async function download({ repo, path }: HubFile, workshop: Workshop): Promise<Buffer> {
  let sha256: string | undefined;
  const url = `${workshop.hubUrl}/${repo}/resolve/main/${path}`;
  const { data } = await axios.get<Buffer>(url, {
    responseType: 'arraybuffer',
    timeout: SILENCE_LIMIT_MS,
    // The hub gives a large file's digest only in its redirect to where the file is stored.
    beforeRedirect: (_, { headers }) => {
      sha256 ??= SHA256.exec(headers['x-linked-etag'])?.[0];
    },
    onDownloadProgress: ({ progress }) =>
      workshop.report({ message: `downloading ${basename(path)}`, fraction: progress }),
  });
  if (sha256 && digest('sha256', data) !== sha256) throw new Error('it arrived damaged');
  return data;
}

function checked(bytes: Buffer, { md5 }: HubFile, origin: string): Buffer {
  if (md5 && digest('md5', bytes) !== md5) {
    throw new ModelUnavailableError(`${origin} is not the file we expect, whose MD5 is ${md5}.`);
  }
  return bytes;
}

/** Reads a file from the user's folder or the cache, and else downloads it into the cache. */
export async function readHubFile(file: HubFile, workshop: Workshop): Promise<Buffer> {
  const name = `${file.repo}/${file.path}`;
  for (const folder of [workshop.modelsDir, workshop.cacheDir]) {
    const path = folder && join(folder, name);
    if (path && existsSync(path)) return checked(await fs.readFile(path), file, path);
  }

  const bytes = await download(file, workshop).catch((cause: Error) => {
    throw new ModelUnavailableError(
      `Could not download ${name} from ${workshop.hubUrl} (${cause.message}). ` +
        'Try again later, or set MODELS_DIR to a folder that has it under that path.',
      { cause },
    );
  });
  await writeWhole(join(workshop.cacheDir, name), checked(bytes, file, `The hub's ${name}`));
  return bytes;
}
