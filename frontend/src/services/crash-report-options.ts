import type { ErrorEvent, ReactNativeOptions } from '@sentry/react-native';
import Constants from 'expo-constants';

/** Built anew from a few harmless fields, so that whatever a later SDK adds stays out too. */
function withoutUserContent({
  event_id,
  timestamp,
  level,
  platform,
  release,
  dist,
  sdk,
  debug_meta,
  exception,
}: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: {
      frames: stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
        filename,
        function: name,
        lineno,
        colno,
        in_app,
      })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    sdk,
    debug_meta,
    exception: { values },
  };
}

export const reportingOptions = {
  // The native SDKs send their own events, which would not pass through `beforeSend`.
  enableNative: false,
  // They would also have named the version, without which a stack cannot be read.
  release: Constants.expoConfig?.version,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  sendClientReports: false,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  beforeSend: withoutUserContent,
} satisfies ReactNativeOptions;
