import { Mutex } from 'async-mutex';
import type { PlanStore } from '../stores/plan';
import type { SettingsStore } from '../stores/settings';
import type { Entitlement } from '../types/plan';
import type { Reminders } from '../types/reminders';
import type { Clock, ReportError } from '../types/system';
import { DAY_MS } from '../utils/time';

export const REMINDER_DAYS_AHEAD = 3;

export interface TrialReminder {
  /** The one place that asks for notification permission. Resolves to whether it was given. */
  turnOn(): Promise<boolean>;
  turnOff(): void;
}

interface TrialReminderParts {
  reminders: Reminders;
  settings: SettingsStore;
  plan: PlanStore;
  clock: Clock;
  reportError: ReportError;
}

/** Null outside a trial, and once the day for the reminder has gone by. */
export function reminderTime({ isTrial, expiresAt }: Entitlement, now: number): number | null {
  if (!isTrial || expiresAt === null) return null;
  const at = expiresAt - REMINDER_DAYS_AHEAD * DAY_MS;
  return at > now ? at : null;
}

export function startTrialReminder(parts: TrialReminderParts): TrialReminder {
  const { reminders, settings, plan, clock, reportError } = parts;
  const turns = new Mutex();

  function scheduleOrCancel(): Promise<void> {
    const at = reminderTime(plan.getState().entitlement, clock.now());
    if (at === null || !settings.getState().trialReminder) return reminders.cancel();
    return reminders.schedule({
      at,
      title: `Your free month ends in ${REMINDER_DAYS_AHEAD} days`,
      body: 'Inkhum Premium then renews, unless you have cancelled. You can manage it in Settings.',
    });
  }

  function reschedule(): Promise<void> {
    return turns.runExclusive(scheduleOrCancel).catch(reportError);
  }

  plan.subscribe((now, before) => {
    const isWanted = settings.getState().trialReminder;
    if (!isWanted || now.entitlement === before.entitlement) return;
    // Its box goes with the trial. Left ticked, it would keep the address on the backend for good.
    const hasEnded = before.entitlement.isTrial && !now.entitlement.isTrial;
    if (hasEnded) settings.setState({ trialReminder: false });
    void reschedule();
  });

  return {
    async turnOn() {
      settings.setState({ trialReminder: true });
      const isAllowed = await reminders.askPermission();
      await reschedule();
      return isAllowed;
    },
    turnOff() {
      settings.setState({ trialReminder: false });
      void reschedule();
    },
  };
}
