import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

/** The names that Sentry gives to the app's JavaScript bundle on iOS and on Android. */
const BUNDLE_FILE_NAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/**
 * Sentry parses the lines of a multi-line message as stack frames too, so the text of a frame can
 * be sheet content. Only positions in the bundle are kept; the source map restores their names.
 */
function redactFrames(frames: StackFrame[]): StackFrame[] {
  return frames
    .filter(
      ({ filename = '', colno }) => BUNDLE_FILE_NAMES.includes(filename) && colno !== undefined,
    )
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: redactFrames(stacktrace?.frames ?? []) },
  };
}

/**
 * Rebuilds `event` from an allow-list. Messages are left out, because Drizzle's hold bound values
 * and file errors hold paths named after sites.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}
