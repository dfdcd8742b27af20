import { createContext, use } from 'react';

export const SettingsContext = createContext(null);

/** Reads a context, because a query observer in each of its many callers slows every render. */
export function useSettings() {
  return use(SettingsContext);
}
