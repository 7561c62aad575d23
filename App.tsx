import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KeyboardProvider } from './src/components/KeyboardContainers';
import { RuntimeProvider } from './src/components/RuntimeProvider';
import { SystemAppearance } from './src/components/SystemAppearance';
import { ToastHost } from './src/components/ToastHost';
import { i18n } from './src/i18n';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/platform/Services';
import { ThemeProvider } from './src/theme';

export default function App({
  services,
}: {
  services: Services;
}): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <SystemAppearance />
            <ErrorBoundary>
              <RuntimeProvider services={services}>
                {/* A second boundary keeps uploads running after a screen fails. */}
                <ErrorBoundary>
                  <AppNavigation />
                </ErrorBoundary>
              </RuntimeProvider>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
