export interface Reminder {
  at: number;
  title: string;
  body: string;
}

/** The one local notification that the app ever shows. */
export interface Reminders {
  /** Shows the system's prompt if it has not been answered yet. */
  askPermission(): Promise<boolean>;
  /** Replaces any earlier reminder. Never prompts, and does nothing without permission. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(): Promise<void>;
}
