import type { StoreApi } from 'zustand/vanilla';
import type { Voice } from '../types/voice';

export type DownloadFailure = 'offline' | 'interrupted' | 'refused' | 'damaged' | 'diskFull';

export interface ShelfVoice extends Voice {
  /** What a download would really fetch, since voices share files. */
  downloadBytes: number;
  /** From 0 to 1, while downloading. */
  fraction: number;
  /** Why the last download failed, until the next one begins. */
  failure: DownloadFailure | null;
}

export interface VoicesState {
  /** Those the backend offers, once it has said; until then, all that the app knows. */
  voices: ShelfVoice[];
}

export type VoicesStore = StoreApi<VoicesState>;
