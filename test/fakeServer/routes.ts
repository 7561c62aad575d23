import { attemptRoutes } from './attemptRoutes';
import { authRoutes } from './authRoutes';
import { examRoutes } from './examRoutes';
import { paperRoutes } from './paperRoutes';
import { proctoringRoutes } from './proctoringRoutes';
import { defineFakeRoute, type FakeRoute } from './route';
import { studentRoutes } from './studentRoutes';

export const routes: FakeRoute[] = [
  defineFakeRoute('get', '/time', 'public', ({ now }) => ({ serverTime: now })),
  ...attemptRoutes,
  ...authRoutes,
  ...examRoutes,
  ...paperRoutes,
  ...proctoringRoutes,
  ...studentRoutes,
];
