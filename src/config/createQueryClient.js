import { QueryClient } from '@tanstack/react-query';

/** All data is local: queries ignore connectivity, never retry, and go stale only on a write. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
