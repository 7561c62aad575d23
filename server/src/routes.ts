import type { Route } from './http/route.ts';
import { attemptAdminRoutes } from './modules/attempts/attempts.admin.routes.ts';
import { attemptRoutes } from './modules/attempts/attempts.routes.ts';
import { auditAdminRoutes } from './modules/audit/audit.admin.routes.ts';
import { accountRoutes } from './modules/auth/account.routes.ts';
import { authRoutes } from './modules/auth/auth.routes.ts';
import { certificateRoutes } from './modules/certificates/certificates.routes.ts';
import { enrolmentRoutes } from './modules/enrolments/enrolments.routes.ts';
import { examAdminRoutes } from './modules/exams/exams.admin.routes.ts';
import { examRoutes } from './modules/exams/exams.routes.ts';
import { sessionAdminRoutes } from './modules/exams/sessions.admin.routes.ts';
import { monitorAdminRoutes } from './modules/monitor/monitor.admin.routes.ts';
import { noticeAdminRoutes } from './modules/notices/notices.admin.routes.ts';
import { noticeRoutes } from './modules/notices/notices.routes.ts';
import { overviewAdminRoutes } from './modules/overview/overview.admin.routes.ts';
import { paperAdminRoutes } from './modules/papers/papers.admin.routes.ts';
import { paperRoutes } from './modules/papers/papers.routes.ts';
import { privacyAdminRoutes } from './modules/privacy/privacy.admin.routes.ts';
import { privacyRoutes } from './modules/privacy/privacy.routes.ts';
import { proctoringAdminRoutes } from './modules/proctoring/proctoring.admin.routes.ts';
import { proctoringRoutes } from './modules/proctoring/proctoring.routes.ts';
import { pushRoutes } from './modules/push/push.routes.ts';
import { resultAdminRoutes } from './modules/results/results.admin.routes.ts';
import { resultRoutes } from './modules/results/results.routes.ts';
import { staffAdminRoutes } from './modules/staff/staff.admin.routes.ts';
import { staffAuthRoutes } from './modules/staff/staffAuth.admin.routes.ts';
import { studentAdminRoutes } from './modules/students/students.admin.routes.ts';
import { studentRoutes } from './modules/students/students.routes.ts';
import { timeRoutes } from './modules/time/time.routes.ts';

/**
 * Express tries the routes in order, so those of a running exam come first.
 * A literal path must precede a parameterized path that also matches it.
 */
export const routes: Route[] = [
  ...attemptRoutes,
  ...proctoringRoutes,
  ...paperRoutes,
  ...resultRoutes,
  ...timeRoutes,
  ...examRoutes,
  ...enrolmentRoutes,
  ...examAdminRoutes,
  ...sessionAdminRoutes,
  ...attemptAdminRoutes,
  ...monitorAdminRoutes,
  ...overviewAdminRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...studentRoutes,
  ...privacyRoutes,
  ...staffAuthRoutes,
  ...staffAdminRoutes,
  ...studentAdminRoutes,
  ...privacyAdminRoutes,
  ...auditAdminRoutes,
  ...paperAdminRoutes,
  ...proctoringAdminRoutes,
  ...resultAdminRoutes,
  ...certificateRoutes,
  ...noticeRoutes,
  ...noticeAdminRoutes,
  ...pushRoutes,
];
