import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { loadStartupState } from '../../services/startupService';
import { cacheKeys } from './cacheKeys';

export function useStartupState() {
  const adapters = useAdapters();
  const cache = useQueryClient();
  return useQuery({
    queryKey: cacheKeys.startup,
    queryFn: async () => {
      const startupState = await loadStartupState(adapters);
      cache.setQueryData(cacheKeys.settings, startupState.settings);
      return startupState;
    },
    // 'static' excludes the query from invalidation: start-up runs once.
    staleTime: 'static',
  });
}
