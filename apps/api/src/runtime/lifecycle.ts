import { readSettings, serviceSettings, type ServiceSettings } from '../config';
import { exitOnError } from '../lib/operationalError';
import { reportError, type ServiceContext } from '../services/context';
import { createProductionContext } from './productionContext';

export interface RunningService {
  /** Resolves when the work in progress has ended. */
  stop(): Promise<void>;
}

type ServiceStarter = (context: ServiceContext, settings: ServiceSettings) => Promise<RunningService>;

async function runUntilSignal(startService: ServiceStarter): Promise<void> {
  const signal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const settings = readSettings(serviceSettings);
  const context = await createProductionContext(settings);
  const service = await startService(context, settings);
  // Node would print the error's message and properties, which can quote personal data.
  process.on('uncaughtException', (error) => {
    reportError(context, error, 'Uncaught exception');
    process.exit(1);
  });
  context.logger.info('Started');
  context.logger.info({ signal: await signal }, 'Draining');
  await service.stop();
  context.logger.info('Stopped');
}

/** Starts a service, drains it on SIGTERM or SIGINT, and exits. */
export async function runService(startService: ServiceStarter): Promise<never> {
  await runUntilSignal(startService).catch(exitOnError);
  process.exit(0);
}
