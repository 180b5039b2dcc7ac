import type { Endpoint } from '@deckle/shared';
import * as Sentry from '@sentry/react-native';
import { REQUEST_BREADCRUMB_CATEGORY, scrubBreadcrumb, scrubEvent } from './crashReportScrubbing';

/** Starts crash reporting. Without a DSN it stays off, and the other functions of this module do nothing. */
export function initCrashReporting(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    // The native SDKs send crashes, with their own network and UI breadcrumbs, without calling `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}

/** Records a request by its route pattern, which holds no ID, slug or query. */
export function recordRequest({ method, path }: Endpoint): void {
  Sentry.addBreadcrumb({ category: REQUEST_BREADCRUMB_CATEGORY, message: `${method.toUpperCase()} ${path}` });
}
