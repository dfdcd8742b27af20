import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { getSettings, updateSettings } from '../../services/settingsService';
import { cacheKeys } from './cacheKeys';
import { useOptimisticMutation } from './useOptimisticMutation';

export const SettingsContext = createContext(null);

/** Reads a context, because a query observer in each of its many callers slows every render. */
export function useSettings() {
  return use(SettingsContext);
}

/** Always defined: start-up fills the query before any screen renders. */
export function useStoredSettings() {
  const adapters = useAdapters();
  return useQuery({ queryKey: cacheKeys.settings, queryFn: () => getSettings(adapters) }).data;
}

export function useUpdateSettings() {
  const adapters = useAdapters();
  return useOptimisticMutation({
    queryKey: cacheKeys.settings,
    write: (changes) => updateSettings(adapters, changes),
    applyChange: (settings, changes) => ({ ...settings, ...changes }),
  });
}
