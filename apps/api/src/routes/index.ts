import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { bookRoutes, organisationRoutes } from './books';
import { cardRoutes } from './cards';
import { exchangeRoutes } from './exchange';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { memoRoutes } from './memos';
import { createOpenApiRoute } from './openApi';
import { profileRoutes } from './profile';
import { reviewRoutes } from './review';
import type { Route } from './route';
import { staffRoutes } from './staff';
import { syncRoutes } from './sync';

const DOCUMENTED_ROUTES = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...cardRoutes,
  ...mediaRoutes,
  ...memoRoutes,
  ...syncRoutes,
  ...organisationRoutes,
  ...bookRoutes,
  ...exchangeRoutes,
  ...profileRoutes,
  ...staffRoutes,
  ...reviewRoutes,
];

export const ROUTES: Route[] = [...DOCUMENTED_ROUTES, createOpenApiRoute(DOCUMENTED_ROUTES)];
