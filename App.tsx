import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorFallback } from './src/components/ui/state/ErrorFallback';
import { UiProviders } from './src/components/ui/UiProviders';
import { LanguageProvider } from './src/context/LanguageProvider';
import { RuntimeContext } from './src/context/RuntimeContext';
import { useStartup } from './src/hooks/useStartup';
import { createI18n } from './src/i18n/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupFailureScreen } from './src/screens/account/StartupFailureScreen';
import type { Services } from './src/services/device/types';
import { ThemeProvider } from './src/theme/ThemeProvider';
import { useAppFonts } from './src/theme/useAppFonts';

interface AppProps {
  services: Services;
}

void SplashScreen.preventAutoHideAsync();

function AppContent({ services }: AppProps): ReactElement | null {
  const runtime = useStartup(services);
  const areFontsLoaded = useAppFonts();
  const isReady = runtime !== null && areFontsLoaded;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <LanguageProvider>
          <ErrorBoundary
            FallbackComponent={ErrorFallback}
            onError={(error) => services.logger.logError('Rendering failed', error)}
          >
            <UiProviders>
              <RootNavigator />
            </UiProviders>
          </ErrorBoundary>
        </LanguageProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

export function App({ services }: AppProps): ReactElement {
  // The language preference is in the database, so a failure to open it is shown in the system's.
  const [systemI18n] = useState(() => createI18n(services.deviceInfo.getLanguageCode()));

  return (
    <ThemeProvider>
      <I18nextProvider i18n={systemI18n}>
        <ErrorBoundary
          FallbackComponent={StartupFailureScreen}
          onError={(error) => services.logger.logError('Start-up failed', error)}
        >
          <AppContent services={services} />
        </ErrorBoundary>
      </I18nextProvider>
    </ThemeProvider>
  );
}
