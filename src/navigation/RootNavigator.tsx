import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { OverlayProvider } from '../components/ui';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { ConflictResolverScreen } from '../screens/conflicts/ConflictResolverScreen';
import { DocumentDetailScreen } from '../screens/documents/DocumentDetailScreen';
import { FileViewerScreen } from '../screens/fileViewer/FileViewerScreen';
import { RecordMapScreen } from '../screens/map/RecordMapScreen';
import { DiagnosticsScreen } from '../screens/more/DiagnosticsScreen';
import { ProfileScreen } from '../screens/more/ProfileScreen';
import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { RecordDetailScreen } from '../screens/recordDetail/RecordDetailScreen';
import { RecordFormScreen } from '../screens/recordForm/RecordFormScreen';
import { StorageScreen } from '../screens/storage/StorageScreen';
import { SyncStatusScreen } from '../screens/syncStatus/SyncStatusScreen';
import { TaskDetailScreen } from '../screens/taskDetail/TaskDetailScreen';
import { AssetTransferScreen } from '../screens/transfer/AssetTransferScreen';
import { StoppedTransferScreen } from '../screens/transfer/StoppedTransferScreen';
import { useTheme, type Theme } from '../theme';
import { edgeSwipeOptions, formScreenOptions, RootStack } from './RootStack';
import { renderStackScreen } from './RouteErrorBoundary';
import { TabNavigator } from './TabNavigator';

function buildNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <OverlayProvider>
        <RootStack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={renderStackScreen}
        >
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="RecordDetail" component={RecordDetailScreen} />
          <RootStack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
          <RootStack.Screen name="Storage" component={StorageScreen} />
          <RootStack.Screen name="TaskDetail" component={TaskDetailScreen} />
          <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <RootStack.Screen name="Profile" component={ProfileScreen} />
          <RootStack.Screen name="Diagnostics" component={DiagnosticsScreen} />
          <RootStack.Group screenOptions={edgeSwipeOptions}>
            <RootStack.Screen name="FileViewer" component={FileViewerScreen} />
            <RootStack.Screen name="RecordMap" component={RecordMapScreen} />
          </RootStack.Group>
          <RootStack.Group screenOptions={formScreenOptions}>
            <RootStack.Screen name="RecordForm" component={RecordFormScreen} />
            <RootStack.Screen name="ConflictResolver" component={ConflictResolverScreen} />
            <RootStack.Screen name="Camera" component={CameraScreen} />
            <RootStack.Screen name="AssetTransfer" component={AssetTransferScreen} />
            <RootStack.Screen name="StoppedTransfer" component={StoppedTransferScreen} />
            <RootStack.Screen name="Payment" component={PaymentScreen} />
          </RootStack.Group>
        </RootStack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
