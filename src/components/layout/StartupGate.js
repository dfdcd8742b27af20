import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_ASSETS } from '../../config/fontAssets';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { BenchDesignProvider } from '../../context/BenchDesignContext';
import { SettingsContext } from '../../context/SettingsContext';
import { ERROR_CODES } from '../../domain/errors';
import { useStartupState } from '../../hooks/queries/useStartupState';
import { useStoredSettings } from '../../hooks/queries/useStoredSettings';
import { ErrorState } from '../ui/ErrorState';
import { ToastProvider } from '../ui/ToastProvider';
import { Screen } from './Screen';

const STARTUP_ERROR_MESSAGES = {
  [ERROR_CODES.newerDatabase]:
    'They were saved by a newer version of Withy. Update the app to open them. Nothing has been deleted.',
  [ERROR_CODES.diskFull]:
    'This phone is out of space. Free some and try again. Nothing has been deleted.',
};
const DEFAULT_ERROR_MESSAGE =
  'Nothing has been deleted. Try again, or restart the phone. Removing the app would remove your baskets too.';

/** Keeps the splash screen until fonts and stored state are loaded, then provides that state. */
export function StartupGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { data: startupState, error, isFetched, refetch } = useStartupState();
  const isReady = isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!startupState) return <StartupFailure error={error} onRetry={refetch} />;
  return (
    <StoredStateProviders initialDesign={startupState.design}>{children}</StoredStateProviders>
  );
}

function StartupFailure({ error, onRetry }) {
  return (
    <AppearanceProvider preference="system">
      <Screen>
        <ErrorState
          title="Your baskets could not be opened"
          message={STARTUP_ERROR_MESSAGES[error?.code] ?? DEFAULT_ERROR_MESSAGE}
          onRetry={onRetry}
        />
      </Screen>
    </AppearanceProvider>
  );
}

function StoredStateProviders({ initialDesign, children }) {
  const settings = useStoredSettings();
  return (
    <SettingsContext value={settings}>
      <AppearanceProvider preference={settings.appearance}>
        <ToastProvider>
          <BenchDesignProvider initialDesign={initialDesign}>{children}</BenchDesignProvider>
        </ToastProvider>
      </AppearanceProvider>
    </SettingsContext>
  );
}
