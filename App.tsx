import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider, useServices } from './src/context/RuntimeContext';
import { useIsInForeground } from './src/hooks/useIsInForeground';
import { useSettings } from './src/hooks/useSettings';
import { I18nProvider } from './src/i18n';
import { RouteErrorBoundary } from './src/navigation/RouteErrorBoundary';
import { SessionRouter } from './src/navigation/SessionRouter';
import type { Services } from './src/services';
import { ThemeProvider } from './src/theme';

function ThemedApp(): ReactElement {
  const { settings } = useSettings();
  const { locale, setSystemColorScheme } = useServices();
  const isInForeground = useIsInForeground();

  // iOS applies the scheme to open windows, and a background launch has none.
  useEffect(() => {
    if (isInForeground) {
      setSystemColorScheme(settings.appearance === 'system' ? 'unspecified' : settings.appearance);
    }
  }, [isInForeground, settings.appearance, setSystemColorScheme]);

  return (
    <ThemeProvider appearance={settings.appearance}>
      <I18nProvider language={settings.language} locale={locale}>
        <RouteErrorBoundary>
          <SessionRouter />
        </RouteErrorBoundary>
      </I18nProvider>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeProvider services={services}>
          <ThemedApp />
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
