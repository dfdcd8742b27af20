import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StartupGate } from './components/layout/StartupGate';
import { createQueryClient } from './config/createQueryClient';
import { AdaptersContext } from './context/AdaptersContext';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ adapters }) {
  const [cache] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={cache}>
            <StartupGate>
              <RootNavigator />
            </StartupGate>
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
