import { z } from 'zod';
import type { DownloadRequest, FileStore } from '../types/files';
import type { KeyValueStore } from '../types/system';
import type { PublishedVoice } from '../types/voice';
import {
  catalogBookSchema,
  installSchema,
  publishedVoiceSchema,
  verdictSchema,
  type CatalogBook,
  type CatalogSearch,
  type EmailChoice,
  type Receipt,
  type UsageEvent,
  type Verdict,
} from './contract';
import { createSigner } from './installToken';
import { createTransport, type Send } from './transport';
import { watchedDownload } from './watchedDownload';

const TIMEOUT_MS = 15_000;
const noContent = z.literal('');

/** Every call may reject with `UnreachableError`, `TimedOutError` or `RefusedError`. */
export interface Api {
  voices(): Promise<PublishedVoice[]>;
  /** Also rejects with `CancelledError` or `DiskFullError`. What arrived stays at `path`. */
  download(request: Omit<DownloadRequest, 'headers'>): Promise<void>;
  catalog(search: CatalogSearch, signal?: AbortSignal): Promise<CatalogBook[]>;
  epubUrl(catalogId: number): string;
  saveEmail(choice: EmailChoice): Promise<void>;
  deleteEmail(): Promise<void>;
  sendEvent(event: UsageEvent): Promise<void>;
  verifyPurchase(receipt: Receipt): Promise<Verdict>;
}

interface ApiParts {
  baseUrl: string;
  storage: KeyValueStore;
  files: FileStore;
  timeoutMs?: number;
}

export function createApi({ baseUrl, storage, files, timeoutMs = TIMEOUT_MS }: ApiParts): Api {
  const sendUnsigned = createTransport(baseUrl, timeoutMs);
  const signed = createSigner(storage, async () => {
    const install = await sendUnsigned(
      { method: 'POST', url: '/installs', data: {} },
      installSchema,
    );
    return install.installId;
  });
  const send: Send = (request, schema) =>
    signed((headers) => sendUnsigned({ ...request, headers }, schema));

  return {
    voices: () => send({ url: '/voices' }, z.array(publishedVoiceSchema)),
    download: (request) =>
      signed((headers) => watchedDownload(files, { ...request, headers }, timeoutMs)),
    catalog: (search, signal) =>
      send({ url: '/catalog', params: search, signal }, z.array(catalogBookSchema)),
    epubUrl: (catalogId) => `${baseUrl.replace(/\/$/, '')}/catalog/${catalogId}/epub`,
    async saveEmail({ email, trialReminder, newsletter }) {
      const data = { email, trialReminder, newsletter };
      await send({ method: 'POST', url: '/email', data }, noContent);
    },
    async deleteEmail() {
      await send({ method: 'DELETE', url: '/email' }, noContent);
    },
    async sendEvent({ name, ts }) {
      await send({ method: 'POST', url: '/events', data: { name, ts } }, noContent);
    },
    verifyPurchase: ({ store, proof }) =>
      send({ method: 'POST', url: '/entitlement', data: { store, proof } }, verdictSchema),
  };
}
