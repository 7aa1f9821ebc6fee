import { createStore } from 'zustand/vanilla';
import type { ListeningRules } from '../playback/player';
import type { PlanState, PlanStore } from '../stores/plan';
import type { Book } from '../types/book';
import type { Sql } from '../types/sqlite';
import type { Clock, Condition } from '../types/system';
import { findProfile } from '../voices/findProfile';
import { isReadOnly, lockOnVoice, mayUseTurbo } from './gates';
import { openUsageMeter } from './usageMeter';

export interface Plan {
  store: PlanStore;
  listeningRules: ListeningRules;
  /** Read-along counts against its daily limit only while it is on screen. */
  setReadAlongShown(shown: boolean): void;
  /** Looks at the clock again. Playing and returning to the app do so by themselves. */
  refresh(): void;
}

interface PlanParts {
  db: Sql;
  clock: Clock;
  foreground: Condition;
  books(): Book[];
}

export async function openPlan({ db, clock, foreground, books }: PlanParts): Promise<Plan> {
  const meter = await openUsageMeter(db, clock);
  const store = createStore<PlanState>(() => ({ isPremium: false, usage: meter.today() }));
  let readAlongShown = false;

  function refresh(): void {
    store.setState({ usage: meter.today() });
  }

  foreground.subscribe(refresh);

  return {
    store,
    refresh,
    setReadAlongShown(shown) {
      readAlongShown = shown;
    },
    listeningRules: {
      refusalFor(voiceId) {
        refresh();
        const voice = findProfile(voiceId);
        if (voice && lockOnVoice(store.getState(), voice)) return 'voiceLocked';
        if (voice?.tier === 'turbo' && !mayUseTurbo(store.getState())) return 'turboLimit';
        return null;
      },
      mayRender: (bookId) => !isReadOnly(store.getState(), books(), bookId),
      recordListening(voiceId, clockMs) {
        meter.add(clockMs, {
          turbo: findProfile(voiceId)?.tier === 'turbo',
          readAlong: readAlongShown && foreground.holds(),
        });
        refresh();
      },
      saveUsage: meter.save,
    },
  };
}
