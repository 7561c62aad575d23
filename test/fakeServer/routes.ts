import { accountRoutes } from './accountRoutes';
import { attemptRoutes } from './attemptRoutes';
import { authRoutes } from './authRoutes';
import { examRoutes } from './examRoutes';
import { noticeRoutes } from './noticeRoutes';
import { paperRoutes } from './paperRoutes';
import { privacyRoutes } from './privacyRoutes';
import { proctoringRoutes } from './proctoringRoutes';
import { resultRoutes } from './resultRoutes';
import { defineFakeRoute, type FakeRoute } from './route';
import { studentRoutes } from './studentRoutes';

export const routes: FakeRoute[] = [
  defineFakeRoute('get', '/time', 'public', ({ now }) => ({ serverTime: now })),
  ...accountRoutes,
  ...attemptRoutes,
  ...authRoutes,
  ...examRoutes,
  ...noticeRoutes,
  ...paperRoutes,
  ...privacyRoutes,
  ...proctoringRoutes,
  ...resultRoutes,
  ...studentRoutes,
];
