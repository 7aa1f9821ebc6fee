import { UnspeakableError, VoiceUnavailableError } from '../speech/speaker';
import type { PlaybackProblem } from '../stores/player';
import type { ReportError } from '../types/system';
import { DiskFullError } from '../utils/errors';

/** What to tell the listener about a failure. One that nobody expected is also reported. */
export function problemFrom(error: unknown, reportError: ReportError): PlaybackProblem {
  if (error instanceof VoiceUnavailableError) return 'voiceUnavailable';
  if (error instanceof UnspeakableError) return 'unspeakable';
  if (error instanceof DiskFullError) return 'diskFull';
  reportError(error);
  return 'unexpected';
}

/** For work that nobody waits on. An expected failure is shown when playback itself meets it. */
export function inBackground(work: Promise<unknown>, reportError: ReportError): void {
  work.catch((error) => problemFrom(error, reportError));
}
