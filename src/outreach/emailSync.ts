import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { EmailChoice } from '../api/contract';
import { isBackendFailure } from '../api/errors';
import type { SettingsStore } from '../stores/settings';
import type { Settings } from '../types/settings';
import type { KeyValueStore, ReportError } from '../types/system';

const STORAGE_KEY = 'emailOnBackend';
const NO_CHOICE = JSON.stringify(null);
const UNKNOWN = 'unknown';

/** Keeps the backend's copy of the e-mail choice the same as the one in Settings. */
export interface EmailSync {
  store: StoreApi<{ isBehind: boolean }>;
  catchUp(): Promise<void>;
}

interface EmailSyncParts {
  api: Pick<Api, 'saveEmail' | 'deleteEmail'>;
  settings: SettingsStore;
  storage: KeyValueStore;
  reportError: ReportError;
}

/** An address leaves the phone only when something is to be sent to it. */
function choiceIn({ email, trialReminder, newsletter }: Settings): EmailChoice | null {
  return email && (trialReminder || newsletter) ? { email, trialReminder, newsletter } : null;
}

export function startEmailSync({ api, settings, storage, reportError }: EmailSyncParts): EmailSync {
  const store = createStore(() => ({ isBehind: false }));
  const turns = new Mutex();

  async function deliver(): Promise<void> {
    const choice = choiceIn(settings.getState());
    const delivered = (await storage.getItem(STORAGE_KEY)) ?? NO_CHOICE;
    if (JSON.stringify(choice) === delivered) return;

    // A call that fails may still have arrived, and an opt-out must then undo it.
    await storage.setItem(STORAGE_KEY, UNKNOWN);
    await (choice ? api.saveEmail(choice) : api.deleteEmail());
    await storage.setItem(STORAGE_KEY, JSON.stringify(choice));
  }

  async function catchUp(): Promise<void> {
    try {
      await turns.runExclusive(deliver);
      store.setState({ isBehind: false });
    } catch (error) {
      if (!isBackendFailure(error)) reportError(error);
      store.setState({ isBehind: true });
    }
  }

  settings.subscribe((now, before) => {
    if (JSON.stringify(choiceIn(now)) !== JSON.stringify(choiceIn(before))) void catchUp();
  });

  return { store, catchUp };
}
