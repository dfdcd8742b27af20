import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { getSettings, updateSettings } from '../../services/settingsService';
import { cacheKeys } from './cacheKeys';
import { useOptimisticMutation } from './useOptimisticMutation';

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
