import { captureException, type ErrorEvent, type Exception, init } from '@sentry/react-native';
import { Platform } from 'react-native';
import type { ReportError } from '../types/system';

const CODE_FILE = /\.(js|bundle|jsbundle)$/;

/** A message may quote a book or a file name, so only the kind of error and its place are kept. */
function withoutMessage({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  // Sentry can mistake the later lines of a message for frames.
  const laterLines = value.split('\n').slice(1);
  const frames = stacktrace?.frames?.filter(
    ({ filename = '', function: name = '' }) =>
      CODE_FILE.test(filename) && !laterLines.some((line) => line.includes(name)),
  );
  return { type, mechanism, stacktrace: { frames } };
}

/** Names what may leave the phone, so that whatever a later Sentry adds stays behind. */
function anonymous(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}

/** Without a DSN, Sentry never starts and faults go to the phone's own log. */
export function startCrashReports(dsn: string | undefined): ReportError {
  if (!dsn) return console.error;
  init({
    dsn,
    // The native SDKs send events of their own, which never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: anonymous,
  });
  return (error) => void captureException(error);
}
