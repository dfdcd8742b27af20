import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

const WRITE_DELAY_MS = 400;

/** Debounces write, and flushes it when the app leaves the foreground, where it may be killed. */
export function useDebouncedWrite(write, debounceOptions) {
  const debouncedWrite = useDebouncedCallback(write, WRITE_DELAY_MS, debounceOptions);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') debouncedWrite.flush();
    });
    return () => subscription.remove();
  }, [debouncedWrite]);

  return debouncedWrite;
}
