import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import type { CrashReporter } from './crashReporter';
import { redactEvent } from './redactEvent';

/** Starts Sentry, which then also reports uncaught errors. Without `dsn` nothing is sent. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError() {} };

  // The sample rates are omitted, because even a rate of 0 installs tracing or replay.
  Sentry.init({
    dsn,
    release: `megohm@${Constants.expoConfig?.version}`,
    beforeSend: redactEvent,
    // Native crash reports would bypass `beforeSend`.
    enableNative: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
