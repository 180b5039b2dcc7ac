import { join } from 'node:path';
import { createApiServer } from './app';
import { startDrainingListener } from './runtime/drainingListener';
import { runService } from './runtime/lifecycle';
import { startMetricsServer } from './runtime/metricsServer';
import { collectStateMetrics } from './services/operations/stateMetrics';

const APPS_DIRECTORY = join(import.meta.dirname, '../..');

await runService(async (context, settings) => {
  const app = createApiServer(context, {
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    crashReportOrigin: settings.CRASH_REPORT_ORIGIN,
    webAppDirectory: join(APPS_DIRECTORY, 'mobile/dist'),
    consoleDirectory: join(APPS_DIRECTORY, 'console/dist'),
  });
  await startMetricsServer(context, settings, collectStateMetrics);
  return startDrainingListener(context, settings, app);
});
