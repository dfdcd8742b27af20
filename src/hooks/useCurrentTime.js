import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns a Date that is refreshed every minute, and when the app returns to the foreground. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = () => setNow(new Date());
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshTime();
    });
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  return now;
}
