import { Platform } from 'react-native';
import { reportingOptions } from './crash-report-options';

// Without a DSN at build time, this folds away and Sentry is not even in the bundle.
// The web app has no crash reports, since its page may call no host but its own.
const sentry: typeof import('@sentry/react-native') | undefined =
  process.env.EXPO_PUBLIC_SENTRY_DSN && Platform.OS !== 'web'
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports
      require('@sentry/react-native')
    : undefined;

sentry?.init({ ...reportingOptions, dsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

export const sendsCrashReports = sentry !== undefined;

export function reportCrash(error: Error) {
  sentry?.captureException(error);
}
