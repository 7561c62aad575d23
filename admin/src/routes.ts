import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { NotFoundPage, RouteErrorPage } from './components/MessagePages';
import { SignedInLayout } from './shell/SignedInLayout';
import { StartupErrorPage, StartupLoader } from './shell/startupPages';

/** A route whose page, the export `name` of a module, loads on the first visit. */
function definePage<Name extends string>(
  path: string,
  name: Name,
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
): RouteObject {
  return {
    path,
    lazy: async () => ({ Component: (await importModule())[name] }),
  };
}

const publicPages = [
  definePage('sign-in', 'SignInPage', () => import('./pages/auth/SignInPage')),
  definePage(
    'reset-password',
    'ResetPasswordPage',
    () => import('./pages/auth/ResetPasswordPage'),
  ),
  definePage(
    'accept-invitation',
    'AcceptInvitationPage',
    () => import('./pages/auth/AcceptInvitationPage'),
  ),
];

// shell/sections.ts lists the roles that may open each of these.
const staffPages = [
  definePage(
    'papers',
    'PaperListPage',
    () => import('./pages/papers/PaperListPage'),
  ),
  definePage(
    'papers/import',
    'QuestionImportPage',
    () => import('./pages/papers/QuestionImportPage'),
  ),
  definePage(
    'papers/:paperId',
    'PaperEditorPage',
    () => import('./pages/papers/PaperEditorPage'),
  ),
  definePage(
    'overview',
    'OverviewPage',
    () => import('./pages/overview/OverviewPage'),
  ),
  definePage(
    'exams',
    'ExamListPage',
    () => import('./pages/exams/ExamListPage'),
  ),
  definePage(
    'exams/:examId',
    'ExamPage',
    () => import('./pages/exams/ExamPage'),
  ),
  definePage(
    'sessions',
    'SessionListPage',
    () => import('./pages/sessions/SessionListPage'),
  ),
  definePage(
    'sessions/new',
    'NewSessionsPage',
    () => import('./pages/sessions/NewSessionsPage'),
  ),
  definePage(
    'sessions/:sessionId',
    'SessionPage',
    () => import('./pages/sessions/SessionPage'),
  ),
  definePage(
    'monitor',
    'MonitorListPage',
    () => import('./pages/monitor/MonitorListPage'),
  ),
  definePage(
    'monitor/:sessionId',
    'MonitorPage',
    () => import('./pages/monitor/MonitorPage'),
  ),
  definePage(
    'proctoring',
    'ReviewSessionListPage',
    () => import('./pages/proctoring/ReviewSessionListPage'),
  ),
  definePage(
    'proctoring/:sessionId',
    'ReviewPage',
    () => import('./pages/proctoring/ReviewPage'),
  ),
  definePage(
    'results',
    'ResultListPage',
    () => import('./pages/results/ResultListPage'),
  ),
  definePage(
    'results/:sessionId',
    'ResultsPage',
    () => import('./pages/results/ResultsPage'),
  ),
  definePage(
    'notices',
    'NoticeListPage',
    () => import('./pages/notices/NoticeListPage'),
  ),
  definePage(
    'notices/new',
    'NewNoticePage',
    () => import('./pages/notices/NewNoticePage'),
  ),
  definePage(
    'notices/:noticeId',
    'NoticePage',
    () => import('./pages/notices/NoticePage'),
  ),
  definePage(
    'students',
    'StudentListPage',
    () => import('./pages/students/StudentListPage'),
  ),
  definePage(
    'students/:studentId',
    'StudentPage',
    () => import('./pages/students/StudentPage'),
  ),
  definePage(
    'deletion-requests',
    'DeletionRequestListPage',
    () => import('./pages/deletions/DeletionRequestListPage'),
  ),
  definePage(
    'staff',
    'StaffListPage',
    () => import('./pages/staff/StaffListPage'),
  ),
  definePage(
    'audit-log',
    'AuditLogPage',
    () => import('./pages/audit/AuditLogPage'),
  ),
];

export const routes: RouteObject[] = [
  {
    HydrateFallback: StartupLoader,
    ErrorBoundary: StartupErrorPage,
    children: [
      ...publicPages,
      {
        path: '/',
        Component: SignedInLayout,
        children: [
          {
            ErrorBoundary: RouteErrorPage,
            children: [...staffPages, { path: '*', Component: NotFoundPage }],
          },
        ],
      },
    ],
  },
];
