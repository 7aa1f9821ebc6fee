import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ListeningRules } from '../playback/player';
import type { PlanState, PlanStore } from '../stores/plan';
import { readStored } from '../stores/readStored';
import type { Book } from '../types/book';
import type { Sql } from '../types/sqlite';
import type { Condition, KeyValueStore } from '../types/system';
import { HOUR_MS } from '../utils/time';
import { findProfile } from '../voices/findProfile';
import { openEntitlementCache } from './entitlementCache';
import { isReadOnly, lockOnVoice, mayUseTurbo } from './gates';
import { createSubscription, type Subscription, type SubscriptionParts } from './subscription';
import { openUsageMeter } from './usageMeter';

const CELEBRATED_KEY = 'celebratedHours';
const VERIFY_WHILE_LISTENING_EVERY_MS = 6 * HOUR_MS;

export interface Plan extends Subscription {
  store: PlanStore;
  listeningRules: ListeningRules;
  /** Read-along counts against its daily limit only while it is on screen. */
  setReadAlongShown(shown: boolean): void;
  markCelebrated(hours: number): Promise<void>;
  /** Looks at the clock again. Playing and returning to the app do so by themselves. */
  refresh(): void;
}

interface PlanParts extends SubscriptionParts {
  db: Sql;
  storage: KeyValueStore;
  foreground: Condition;
  books(): Book[];
}

export async function openPlan(parts: PlanParts): Promise<Plan> {
  const { db, storage, billing, clock, foreground, reportError, books } = parts;
  const meter = await openUsageMeter(db, clock);
  const cache = await openEntitlementCache(storage, clock, reportError);
  const celebratedHours = (await readStored(storage, CELEBRATED_KEY, z.number())) ?? 0;
  const store = createStore<PlanState>(() => ({
    ...cache.current(),
    awaiting: null,
    celebratedHours,
    usage: meter.today(),
  }));
  const subscription = createSubscription(parts, cache, (awaiting) =>
    store.setState({ ...cache.current(), awaiting }),
  );
  let readAlongShown = false;
  let triedToVerifyAt = clock.now();

  function refresh(): void {
    store.setState({ ...cache.current(), usage: meter.today() });
  }

  // Someone who only ever presses Play on the lock screen must not run out of verified days.
  function verifyNowAndThen(): void {
    if (Math.abs(clock.now() - triedToVerifyAt) < VERIFY_WHILE_LISTENING_EVERY_MS) return;
    triedToVerifyAt = clock.now();
    subscription.verify().catch(reportError);
  }

  foreground.subscribe(refresh);
  billing.onChange(() => subscription.verify().catch(reportError));

  return {
    ...subscription,
    store,
    refresh,
    setReadAlongShown(shown) {
      readAlongShown = shown;
    },
    markCelebrated(hours) {
      store.setState({ celebratedHours: hours });
      return storage.setItem(CELEBRATED_KEY, JSON.stringify(hours));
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
        verifyNowAndThen();
      },
      saveUsage: meter.save,
    },
  };
}
