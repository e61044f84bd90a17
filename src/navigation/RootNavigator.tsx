import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { OverlayProvider } from '../components/ui';
import { useTheme, type Theme } from '../theme';
import { fieldScreens } from './fieldScreens';
import { filesScreens } from './filesScreens';
import { moreScreens } from './moreScreens';
import { paymentsScreens } from './paymentsScreens';
import { recordsScreens } from './recordsScreens';
import { RootStack } from './RootStack';
import { renderStackScreen } from './ScreenErrorBoundary';
import { TabNavigator } from './TabNavigator';
import { workflowScreens } from './workflowScreens';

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
          {recordsScreens}
          {filesScreens}
          {fieldScreens}
          {workflowScreens}
          {paymentsScreens}
          {moreScreens}
        </RootStack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
