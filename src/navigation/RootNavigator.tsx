import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../components/animation';
import { useAccount } from '../hooks/useAccount';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { selectEntryRouteName } from './entryRoute';
import { LazyStackScreen } from './LazyStackScreen';
import { renderBrandLayout, renderRailLayout } from './screenLayouts';
import { StudentTabs } from './StudentTabs';
import type { RootStackParamList, StackScreenName } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SIGNED_OUT_SCREENS: StackScreenName[] = [
  'SignUp',
  'VerifyCode',
  'ResetPassword',
];

const STUDENT_SCREENS: StackScreenName[] = [
  'ExamDetail',
  'SampleQuestions',
  'MockStart',
  'DeviceCheck',
  'Analysis',
  'QuestionReview',
  'Leaderboard',
  'QuestionPractice',
  'MistakePractice',
  'Mistakes',
  'NoticeList',
  'NoticeDetail',
  'EditProfile',
  'AddStudent',
  'ChangePassword',
  'ChangeIdentifier',
  'RequestDeletion',
];

const PUBLIC_SCREENS: StackScreenName[] = [
  'CertificateVerification',
  'DeleteData',
  'DeletionStatus',
  'Help',
  'Privacy',
  'Terms',
  'Licences',
];

function renderScreen(name: StackScreenName): ReactElement {
  return <Stack.Screen key={name} name={name} component={LazyStackScreen} />;
}

export function RootNavigator(): ReactElement {
  const entryRouteName = useAccount(selectEntryRouteName);
  const studentId = useAccount(state => state.activeStudent?.id);
  const animation = useReducedMotion() ? 'none' : 'default';
  // A changed key closes a group's open screens, so that no sibling inherits them.
  const navigationKey = `${entryRouteName}:${studentId}`;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Group screenLayout={renderBrandLayout}>
        {entryRouteName === 'SignIn' && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            {SIGNED_OUT_SCREENS.map(renderScreen)}
          </Stack.Group>
        )}
        {entryRouteName === 'ProfileSetup' && renderScreen('ProfileSetup')}
        {entryRouteName === 'PendingDeletion' &&
          renderScreen('PendingDeletion')}
      </Stack.Group>
      {entryRouteName === 'Tabs' && (
        <Stack.Group navigationKey={navigationKey}>
          <Stack.Group screenLayout={renderRailLayout}>
            <Stack.Screen name="Tabs" component={StudentTabs} />
            {STUDENT_SCREENS.map(renderScreen)}
          </Stack.Group>
          {renderScreen('PreExam')}
          <Stack.Group
            screenOptions={{ gestureEnabled: false, animation: 'none' }}
          >
            {renderScreen('Player')}
          </Stack.Group>
          {renderScreen('Submitted')}
        </Stack.Group>
      )}
      <Stack.Group
        navigationKey={navigationKey}
        screenLayout={
          entryRouteName === 'Tabs' ? renderRailLayout : renderBrandLayout
        }
      >
        {PUBLIC_SCREENS.map(renderScreen)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
