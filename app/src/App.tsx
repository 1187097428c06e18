import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatabaseLoader } from './features/startup/DatabaseLoader';
import { ErrorBoundary } from './features/startup/ErrorBoundary';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { layout } from './ui/layout';
import { OverlayProvider } from './ui/OverlayProvider';
import { ThemeContext, THEMES } from './ui/theme';

export function App({ services }: { services: Services }): ReactNode {
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={systemTheme}>
          <GestureHandlerRootView
            style={[layout.fill, { backgroundColor: systemTheme.colors.background }]}
          >
            <SafeAreaProvider initialMetrics={services.initialWindowMetrics}>
              <DatabaseLoader>
                <ErrorBoundary onError={services.reportError}>
                  <OverlayProvider>
                    <RootNavigator />
                  </OverlayProvider>
                </ErrorBoundary>
              </DatabaseLoader>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
