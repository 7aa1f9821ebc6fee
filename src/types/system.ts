export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The listener can set it back. */
  now(): number;
  /** Milliseconds that only go forward, for measuring how long something took. */
  monotonicMs(): number;
}

/** Something about the phone that is on or off, such as being online. */
export interface Condition {
  holds(): boolean;
  subscribe(listener: (holds: boolean) => void): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Takes a failure that nobody expected. Expected ones are typed and shown instead. */
export type ReportError = (error: unknown) => void;
