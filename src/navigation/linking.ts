import {
  findFocusedRoute,
  getPathFromState,
  type LinkingOptions,
  type PathConfigMap,
} from '@react-navigation/native';
import type { EntryRouteName } from './entryRoute';
import type { RootStackParamList } from './types';

const SCREEN_PATHS: PathConfigMap<RootStackParamList> = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset-password',
  ProfileSetup: 'profile-setup',
  PendingDeletion: 'pending-deletion',
  Tabs: {
    screens: {
      Home: '',
      Exams: 'exams',
      Practice: 'practice',
      Results: 'results',
      Settings: 'settings',
    },
  },
  ExamDetail: 'exams/:examId',
  SampleQuestions: 'practice/samples/:paperId',
  MockStart: 'practice/mocks/:paperId',
  Mistakes: 'practice/mistakes',
  PreExam: 'get-ready/:enrolmentId',
  DeviceCheck: 'device-check',
  Player: 'attempts/:attemptId',
  Submitted: 'attempts/:attemptId/submitted',
  Analysis: 'results/:attemptId',
  QuestionReview: 'results/:attemptId/review',
  Certificate: 'results/:attemptId/certificate',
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
};

/** These routes' params hold personal data, which must stay out of the browser's history. */
const PRIVATE_ROUTE_PATHS: Partial<Record<string, string>> = {
  VerifyCode: '/sign-up',
  ResetPassword: '/reset-password',
};

/** A linked screen opens above `entryRouteName`, so that its back button works. */
export function createLinking(
  entryRouteName: EntryRouteName,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['padak://', 'https://*'],
    config: { initialRouteName: entryRouteName, screens: SCREEN_PATHS },
    getPathFromState: (state, config) =>
      PRIVATE_ROUTE_PATHS[findFocusedRoute(state)?.name ?? ''] ??
      getPathFromState(state, config),
  };
}
