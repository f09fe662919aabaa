import type { ErrorEvent } from '@sentry/react-native';

import type { CrashReporter } from '../../src/services/crashReporter/crashReporter';
import { redactEvent } from '../../src/services/crashReporter/redactEvent';

const crashEvents: ErrorEvent[] = [];

// Readable as `crashEvents` from the browser console and from browser tests.
Object.assign(window, { crashEvents });

/** Records each event after the same allow-list as on a phone, and sends nothing. */
export const previewCrashReporter: CrashReporter = {
  reportError(error) {
    const { name, message } = error instanceof Error ? error : new Error(String(error));
    const exception = { values: [{ type: name, value: message }] };
    crashEvents.push(redactEvent({ type: undefined, exception }));
    console.info('Reported error:', error);
  },
};
