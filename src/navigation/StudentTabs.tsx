import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import {
  Activity,
  useCallback,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { TabBarHeightContext } from '../components/screenLayout';
import { ExamCatalogueScreen } from '../screens/exams/ExamCatalogueScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PracticeScreen } from '../screens/practice/PracticeScreen';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useBreakpoint } from '../theme';
import { FloatingTabBar, TAB_BAR_CLEARANCE } from './FloatingTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function StudentTabs(): ReactElement {
  const { isWide } = useBreakpoint();
  const isPlayerOpen = useNavigationState(state =>
    state.routes.some(route => route.name === 'Player'),
  );
  // Under the player, a tab keeps its state but runs no countdown and no refetch.
  const renderTabLayout = useCallback(
    ({ children }: PropsWithChildren) => (
      <Activity mode={isPlayerOpen ? 'hidden' : 'visible'}>{children}</Activity>
    ),
    [isPlayerOpen],
  );

  return (
    <TabBarHeightContext value={isWide ? 0 : TAB_BAR_CLEARANCE}>
      <Tab.Navigator
        tabBar={isWide ? () => null : renderTabBar}
        screenLayout={renderTabLayout}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Exams" component={ExamCatalogueScreen} />
        <Tab.Screen name="Practice" component={PracticeScreen} />
        <Tab.Screen name="Results" component={ResultsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
