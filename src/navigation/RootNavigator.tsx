import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAccount } from '../hooks/useAccount';
import { DeviceCheckScreen } from '../screens/attempt/DeviceCheckScreen';
import { MockStartScreen } from '../screens/attempt/MockStartScreen';
import { PlayerScreen } from '../screens/attempt/PlayerScreen';
import { PreExamScreen } from '../screens/attempt/PreExamScreen';
import { SubmittedScreen } from '../screens/attempt/SubmittedScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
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
import { PendingDeletionScreen } from '../screens/settings/PendingDeletionScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RequestDeletionScreen } from '../screens/settings/RequestDeletionScreen';
import { TermsScreen } from '../screens/settings/TermsScreen';
import { selectEntryRouteName } from './entryRoute';
import { renderRailLayout } from './RailLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const entryRouteName = useAccount(selectEntryRouteName);
  const studentId = useAccount(state => state.activeStudent?.id);
  const animation = useReducedMotion() ? 'none' : 'default';
  // A changed key closes a group's open screens, so that no sibling inherits them.
  const navigationKey = `${entryRouteName}:${studentId}`;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      {entryRouteName === 'SignIn' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
      {entryRouteName === 'ProfileSetup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {entryRouteName === 'PendingDeletion' && (
        <Stack.Screen
          name="PendingDeletion"
          component={PendingDeletionScreen}
        />
      )}
      {entryRouteName === 'Tabs' && (
        <Stack.Group navigationKey={navigationKey}>
          <Stack.Group screenLayout={renderRailLayout}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ExamDetail" component={ExamDetailScreen} />
            <Stack.Screen
              name="SampleQuestions"
              component={SampleQuestionsScreen}
            />
            <Stack.Screen name="MockStart" component={MockStartScreen} />
            <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
            <Stack.Screen name="Analysis" component={AnalysisScreen} />
            <Stack.Screen
              name="QuestionReview"
              component={QuestionReviewScreen}
            />
            <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
            <Stack.Screen
              name="QuestionPractice"
              component={QuestionPracticeScreen}
            />
            <Stack.Screen
              name="MistakePractice"
              component={MistakePracticeScreen}
            />
            <Stack.Screen name="Mistakes" component={MistakesScreen} />
            <Stack.Screen name="NoticeList" component={NoticeListScreen} />
            <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="AddStudent" component={AddStudentScreen} />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScreen}
            />
            <Stack.Screen
              name="ChangeIdentifier"
              component={ChangeIdentifierScreen}
            />
            <Stack.Screen
              name="RequestDeletion"
              component={RequestDeletionScreen}
            />
          </Stack.Group>
          <Stack.Screen name="PreExam" component={PreExamScreen} />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            options={{ gestureEnabled: false, animation: 'none' }}
          />
          <Stack.Screen name="Submitted" component={SubmittedScreen} />
        </Stack.Group>
      )}
      <Stack.Group
        navigationKey={navigationKey}
        screenLayout={entryRouteName === 'Tabs' ? renderRailLayout : undefined}
      >
        <Stack.Screen
          name="CertificateVerification"
          component={CertificateVerificationScreen}
        />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        <Stack.Screen name="DeletionStatus" component={DeletionStatusScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
