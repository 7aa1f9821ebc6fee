import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Settings, settingsSchema } from '../types/settings';
import type { KeyValueStore, ReportError } from '../types/system';
import { readStored } from './readStored';

export type SettingsStore = StoreApi<Settings>;

const STORAGE_KEY = 'settings';

export function createSettingsStore(settings: Partial<Settings> = {}): SettingsStore {
  return createStore(() => settingsSchema.parse(settings));
}

/** A store that starts from the saved settings and saves each change. */
export async function openSettingsStore(
  storage: KeyValueStore,
  onSaveFailed: ReportError,
): Promise<SettingsStore> {
  const saved = await readStored(storage, STORAGE_KEY, settingsSchema);
  // Settings that can no longer be read may have held an opt-out.
  const store = createSettingsStore(
    saved ?? { analyticsOn: (await storage.getItem(STORAGE_KEY)) === null },
  );
  store.subscribe((settings) => {
    storage.setItem(STORAGE_KEY, JSON.stringify(settings)).catch(onSaveFailed);
  });
  return store;
}
