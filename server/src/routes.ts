import type { Route } from './http/route.ts';
import { timeRoutes } from './modules/time/time.routes.ts';

export const routes: Route[] = [
  // A literal path must precede a parameterized path that also matches it.
  ...timeRoutes,
];
