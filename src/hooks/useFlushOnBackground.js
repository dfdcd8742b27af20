import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs a pending debounced call when the app leaves the foreground, where it may be killed. */
export function useFlushOnBackground(debouncedCallback) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') debouncedCallback.flush();
    });
    return () => subscription.remove();
  }, [debouncedCallback]);
}
