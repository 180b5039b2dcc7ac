import { commonErrors } from '@deckle/shared';
import { z } from 'zod';
import { ApiError } from '../lib/apiError';
import { checkReadiness } from '../services/health';
import { definePublicRoute } from './route';

const PROBE = { method: 'get', access: 'public', response: z.object({ status: z.literal('ok') }) } as const;
const HEALTHY = { status: 'ok' } as const;

export const healthRoutes = [
  definePublicRoute({ ...PROBE, path: '/health/live', summary: 'Check that the process answers' }, async () => HEALTHY),
  definePublicRoute(
    { ...PROBE, path: '/health/ready', summary: 'Check MySQL and media storage; 503 if either fails' },
    async ({ context }) => {
      if (!(await checkReadiness(context))) throw new ApiError(commonErrors.unavailable);
      return HEALTHY;
    },
  ),
];
