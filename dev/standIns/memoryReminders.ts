import type { Reminder, Reminders } from '../../src/types/reminders';

interface MemoryReminders extends Reminders {
  /** What the listener will say to the system's prompt. */
  willAllow: boolean;
  wasAsked: boolean;
  scheduled: Reminder | null;
}

export function createMemoryReminders(): MemoryReminders {
  const reminders: MemoryReminders = {
    willAllow: true,
    wasAsked: false,
    scheduled: null,
    async askPermission() {
      reminders.wasAsked = true;
      return reminders.willAllow;
    },
    async schedule(reminder) {
      if (reminders.wasAsked && reminders.willAllow) reminders.scheduled = reminder;
    },
    async cancel() {
      reminders.scheduled = null;
    },
  };
  return reminders;
}
