// Everything that is counted is listed here. Only an event's name and time are ever sent.
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { UsageEvent } from '../api/contract';
import { isBackendFailure } from '../api/errors';
import type { Library } from '../books/library';
import { mayReadAlong } from '../plan/gates';
import type { PlanStore } from '../stores/plan';
import type { PlaybackProblem, PlayerState, PlayerStore } from '../stores/player';
import type { SettingsStore } from '../stores/settings';
import type { VoicesStore } from '../stores/voices';
import type { Book } from '../types/book';
import type { Clock, Condition, ReportError } from '../types/system';

interface AnalyticsParts {
  api: Pick<Api, 'sendEvent'>;
  settings: SettingsStore;
  library: Library['store'];
  voices: VoicesStore;
  player: PlayerStore;
  plan: PlanStore;
  clock: Clock;
  foreground: Condition;
  reportError: ReportError;
}

function countFrom(source: Book['source'], books: Book[]): number {
  return books.filter((book) => book.source === source).length;
}

function isStoppedBy(problem: PlaybackProblem, { status }: PlayerState): boolean {
  return status.kind === 'paused' && status.problem === problem;
}

export function startAnalytics(parts: AnalyticsParts): void {
  const { api, settings, library, voices, player, plan, clock, foreground, reportError } = parts;

  function send(name: UsageEvent['name']): void {
    if (!settings.getState().analyticsOn) return;
    api.sendEvent({ name, ts: clock.now() }).catch((error: unknown) => {
      if (!isBackendFailure(error)) reportError(error);
    });
  }

  /** Sends the event whenever the measure rises, or turns true. */
  function count<State>(
    name: UsageEvent['name'],
    store: StoreApi<State>,
    measure: (state: State) => number | boolean,
  ): void {
    store.subscribe((now, before) => {
      if (measure(now) > measure(before)) send(name);
    });
  }

  count('onboarding_finished', settings, ({ welcomed }) => welcomed);
  count('book_imported', library, ({ books }) => countFrom('import', books));
  count('catalog_book_downloaded', library, ({ books }) => countFrom('catalog', books));
  count(
    'voice_downloaded',
    voices,
    (shelf) => shelf.voices.filter(({ state }) => state === 'ready').length,
  );
  count('playback_started', player, ({ status }) => status.kind === 'playing');
  count('sleep_timer_set', player, ({ sleep }) => sleep.kind !== 'off');
  count('voice_unavailable', player, (state) => isStoppedBy('voiceUnavailable', state));
  count('turbo_limit_reached', player, (state) => isStoppedBy('turboLimit', state));
  count('read_along_limit_reached', plan, (state) => !mayReadAlong(state));
  count('voice_earned', plan, ({ celebratedHours }) => celebratedHours);
  count('trial_started', plan, ({ entitlement }) => entitlement.isTrial);
  count(
    'paid_plan_started',
    plan,
    ({ entitlement }) => entitlement.isPremium && !entitlement.isTrial,
  );
  count('premium_ended', plan, ({ entitlement }) => !entitlement.isPremium);

  function countOpening(isOpen: boolean): void {
    if (isOpen) send('app_opened');
  }
  foreground.subscribe(countOpening);
  countOpening(foreground.holds());
}
