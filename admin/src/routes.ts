import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { NotFoundPage, RouteErrorPage } from './components/MessagePages';
import { SignedInLayout, StartupLoader } from './shell/SignedInLayout';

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
const staffPages: RouteObject[] = [];

export const routes: RouteObject[] = [
  {
    HydrateFallback: StartupLoader,
    ErrorBoundary: RouteErrorPage,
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
