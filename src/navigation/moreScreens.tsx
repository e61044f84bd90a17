import { DiagnosticsScreen } from '../screens/more/DiagnosticsScreen';
import { ProfileScreen } from '../screens/more/ProfileScreen';
import { SyncStatusScreen } from '../screens/syncStatus/SyncStatusScreen';
import { RootStack } from './RootStack';

export const moreScreens = (
  <>
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="Diagnostics" component={DiagnosticsScreen} />
  </>
);
