import type { ComponentType, ReactElement } from 'react';
import { DeviceCheckScreen } from '../screens/attempt/DeviceCheckScreen';
import { MockStartScreen } from '../screens/attempt/MockStartScreen';
import { PlayerScreen } from '../screens/attempt/PlayerScreen';
import { PreExamScreen } from '../screens/attempt/PreExamScreen';
import { SubmittedScreen } from '../screens/attempt/SubmittedScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { ExamDetailScreen } from '../screens/exams/ExamDetailScreen';
import { NoticeDetailScreen } from '../screens/notices/NoticeDetailScreen';
import { NoticeListScreen } from '../screens/notices/NoticeListScreen';
import { MistakePracticeScreen } from '../screens/practice/MistakePracticeScreen';
import { MistakesScreen } from '../screens/practice/MistakesScreen';
import { SampleQuestionsScreen } from '../screens/practice/SampleQuestionsScreen';
import { AnalysisScreen } from '../screens/results/AnalysisScreen';
import { CertificateVerificationScreen } from '../screens/results/CertificateVerificationScreen';
import { LeaderboardScreen } from '../screens/results/LeaderboardScreen';
import { QuestionPracticeScreen } from '../screens/results/QuestionPracticeScreen';
import { QuestionReviewScreen } from '../screens/results/QuestionReviewScreen';
import { AddStudentScreen } from '../screens/settings/AddStudentScreen';
import { ChangeIdentifierScreen } from '../screens/settings/ChangeIdentifierScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteDataScreen } from '../screens/settings/DeleteDataScreen';
import { DeletionStatusScreen } from '../screens/settings/DeletionStatusScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { HelpScreen } from '../screens/settings/HelpScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { PendingDeletionScreen } from '../screens/settings/PendingDeletionScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RequestDeletionScreen } from '../screens/settings/RequestDeletionScreen';
import { TermsScreen } from '../screens/settings/TermsScreen';
import type { RootScreenProps, StackScreenName } from './types';

const SCREENS: {
  [Name in StackScreenName]: ComponentType<RootScreenProps<Name>>;
} = {
  AddStudent: AddStudentScreen,
  Analysis: AnalysisScreen,
  CertificateVerification: CertificateVerificationScreen,
  ChangeIdentifier: ChangeIdentifierScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteData: DeleteDataScreen,
  DeletionStatus: DeletionStatusScreen,
  DeviceCheck: DeviceCheckScreen,
  EditProfile: EditProfileScreen,
  ExamDetail: ExamDetailScreen,
  Help: HelpScreen,
  Leaderboard: LeaderboardScreen,
  Licences: LicencesScreen,
  MistakePractice: MistakePracticeScreen,
  Mistakes: MistakesScreen,
  MockStart: MockStartScreen,
  NoticeDetail: NoticeDetailScreen,
  NoticeList: NoticeListScreen,
  PendingDeletion: PendingDeletionScreen,
  Player: PlayerScreen,
  PreExam: PreExamScreen,
  Privacy: PrivacyScreen,
  ProfileSetup: ProfileSetupScreen,
  QuestionPractice: QuestionPracticeScreen,
  QuestionReview: QuestionReviewScreen,
  RequestDeletion: RequestDeletionScreen,
  ResetPassword: ResetPasswordScreen,
  SampleQuestions: SampleQuestionsScreen,
  SignUp: SignUpScreen,
  Submitted: SubmittedScreen,
  Terms: TermsScreen,
  VerifyCode: VerifyCodeScreen,
};

/** Renders the screen that `route.name` names. */
export function StackScreen<Name extends StackScreenName>(
  props: RootScreenProps<Name>,
): ReactElement {
  const name: Name = props.route.name;
  const NamedScreen: ComponentType<RootScreenProps<Name>> = SCREENS[name];
  return <NamedScreen {...props} />;
}
