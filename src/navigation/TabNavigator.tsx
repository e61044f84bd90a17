import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSyncToasts } from '../components/sync/useSyncToasts';
import { useResumePayment } from '../hooks/useResumePayment';
import { useCurrentUser, useUserName } from '../hooks/useUsers';
import { AgendasScreen } from '../screens/agendas/AgendasScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { RecordListScreen } from '../screens/recordList/RecordListScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { TasksScreen } from '../screens/tasks/TasksScreen';
import type { AgendasStackParamList, TabParamList } from '../types/navigation';
import { renderStackScreen, renderTabScreen } from './RouteErrorBoundary';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const AgendasStack = createNativeStackNavigator<AgendasStackParamList>();

/** A stack inside the tab, so that the record list keeps the tab bar. */
function AgendasNavigator(): ReactElement {
  return (
    <AgendasStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackScreen}>
      <AgendasStack.Screen name="Agendas" component={AgendasScreen} />
      <AgendasStack.Screen name="RecordList" component={RecordListScreen} />
    </AgendasStack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  useSyncToasts();
  useResumePayment();
  // Keeps these queries loaded, so that no screen opens without the user's rights or the names.
  useCurrentUser();
  useUserName();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabScreen}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="AgendasTab" component={AgendasNavigator} />
      <Tabs.Screen name="Tasks" component={TasksScreen} />
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
