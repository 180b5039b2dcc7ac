import type { Route } from './route';

export const profileRoutes: Route[] = [];
