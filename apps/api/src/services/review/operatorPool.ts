import type { CardLanguage } from '@deckle/shared';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../lib/time';
import { listOperatorActivity } from '../../models/staffSessions';
import type { ServiceContext } from '../context';

export const ACTIVITY_WINDOW_MS = 2 * MINUTE_MS;
export const AVAILABILITY_WINDOW_MS = 7 * DAY_MS;

/** An enabled operator who signed in within `AVAILABILITY_WINDOW_MS`. */
export interface AvailableOperator {
  id: string;
  languages: CardLanguage[];
  /** Made a request within `ACTIVITY_WINDOW_MS`, and has not signed out since. */
  isActive: boolean;
}

/** Returns the available operators, or those of them who read `language`. */
export async function listAvailableOperators(
  context: ServiceContext,
  language?: CardLanguage,
): Promise<AvailableOperator[]> {
  const now = context.getNow();
  const activityCutoff = addMilliseconds(now, -ACTIVITY_WINDOW_MS);
  return (await listOperatorActivity(context, addMilliseconds(now, -AVAILABILITY_WINDOW_MS)))
    .filter(({ languages }) => !language || languages.includes(language))
    .map(({ lastRequestAt, ...operator }) => ({
      ...operator,
      isActive: lastRequestAt !== null && lastRequestAt > activityCutoff,
    }));
}
