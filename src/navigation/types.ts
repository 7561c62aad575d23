import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Exams: undefined;
  Practice: { examId?: string } | undefined;
  Results: undefined;
  Settings: undefined;
};

/** Params appear in web URLs, except for the routes in linking.ts's PRIVATE_ROUTE_PATHS. */
export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  VerifyCode: {
    challengeId: string;
    identifier: string;
    resendAfterSeconds: number;
  };
  ResetPassword: { identifier?: string } | undefined;
  ProfileSetup: undefined;
  PendingDeletion: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ExamDetail: { examId: string };
  SampleQuestions: { paperId: string };
  MockStart: { paperId: string };
  PreExam: { enrolmentId: string };
  DeviceCheck: undefined;
  Player: { attemptId: string };
  Submitted: { attemptId: string };

  Analysis: { attemptId: string };
  QuestionReview: { attemptId: string; questionId?: string };
  Leaderboard: { sessionId: string };
  /** `questionNumbers` are 1-based and joined by hyphens: `4-9-12`. */
  QuestionPractice: { attemptId: string; questionNumbers: string };
  Mistakes: { examId?: string } | undefined;
  MistakePractice: { examId?: string; attemptId?: string } | undefined;

  NoticeList: undefined;
  NoticeDetail: { noticeId: string };

  EditProfile: undefined;
  AddStudent: undefined;
  ChangePassword: undefined;
  ChangeIdentifier: undefined;
  RequestDeletion: undefined;

  CertificateVerification: { code: string };
  DeleteData: undefined;
  DeletionStatus: undefined;
  Help: undefined;
  Privacy: undefined;
  Terms: undefined;
  Licences: undefined;
};

export type ScreenName =
  Exclude<keyof RootStackParamList, 'Tabs'> | keyof TabParamList;

/** Every screen of the root stack except those that the app usually opens on. */
export type StackScreenName = Exclude<
  keyof RootStackParamList,
  'SignIn' | 'Tabs'
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
