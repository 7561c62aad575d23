import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import type { EntryRouteName } from './entryRoute';
import type { RootStackParamList } from './types';

const TAB_PATHS = {
  Home: '',
  Exams: 'exams',
  Practice: 'practice',
  Results: 'results',
  Settings: 'settings',
};

const SCREEN_PATHS: PathConfigMap<RootStackParamList> = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset-password',
  ProfileSetup: 'profile-setup',
  PendingDeletion: 'pending-deletion',
  Tabs: { screens: TAB_PATHS },
  ExamDetail: 'exams/:examId',
  SampleQuestions: 'practice/samples/:paperId',
  MockStart: 'practice/mocks/:paperId',
  Mistakes: 'practice/mistakes',
  MistakePractice: 'practice/mistakes/questions',
  PreExam: 'get-ready/:enrolmentId',
  DeviceCheck: 'device-check',
  Player: 'attempts/:attemptId',
  Submitted: 'attempts/:attemptId/submitted',
  Analysis: 'results/:attemptId',
  QuestionReview: 'results/:attemptId/review',
  QuestionPractice: 'results/:attemptId/practice/:questionNumbers',
  CertificateVerification: 'verify/:code',
  Leaderboard: 'leaderboards/:sessionId',
  NoticeList: 'notices',
  NoticeDetail: 'notices/:noticeId',
  EditProfile: 'settings/profile',
  AddStudent: 'settings/add-child',
  ChangePassword: 'settings/password',
  ChangeIdentifier: 'settings/identifier',
  RequestDeletion: 'settings/deletion',
  DeleteData: 'delete-data',
  DeletionStatus: 'deletion-status',
  Help: 'help',
  Privacy: 'privacy',
  Terms: 'terms',
  Licences: 'licences',
};

/** These routes' params hold personal data, which must stay out of the browser's history. */
const PRIVATE_ROUTE_PATHS: Partial<Record<string, string>> = {
  VerifyCode: '/sign-up',
  ResetPassword: '/reset-password',
};

/** Puts the tab named by the first segment of `path` under the linked screen. */
const getStateWithParentTab: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const [entryRoute, linkedRoute] = state?.routes ?? [];
  const [firstSegment] = path.split('/').filter(Boolean);
  const [tabName] =
    Object.entries(TAB_PATHS).find(([, tabPath]) => tabPath === firstSegment) ??
    [];
  if (entryRoute?.name !== 'Tabs' || !linkedRoute || !tabName) {
    return state;
  }
  return {
    ...state,
    routes: [
      { ...entryRoute, state: { routes: [{ name: tabName }] } },
      linkedRoute,
    ],
  };
};

/** A linked screen opens above `entryRouteName`, so that its back button works. */
export function createLinking(
  entryRouteName: EntryRouteName,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['padak://', 'https://*'],
    config: { initialRouteName: entryRouteName, screens: SCREEN_PATHS },
    getStateFromPath: getStateWithParentTab,
    getPathFromState: (state, config) =>
      PRIVATE_ROUTE_PATHS[findFocusedRoute(state)?.name ?? ''] ??
      getPathFromState(state, config),
  };
}
