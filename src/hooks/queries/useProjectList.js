import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { countProjectsByStatus, listProjects } from '../../services/projectService';
import { cacheKeys } from './cacheKeys';

const PAGE_SIZE = 20;

function flattenPages({ pages }) {
  return pages.flat();
}

/**
 * False under two or more pushed screens, where a write such as a counted round must not reload
 * every page. Under one, the list stays current, because a back swipe reveals it.
 */
function useShouldRefreshList() {
  const stack = useNavigation().getParent();
  const subscribe = useCallback((listener) => stack.addListener('state', listener), [stack]);
  return useSyncExternalStore(subscribe, () => stack.getState().index <= 1);
}

/** filter is { status, searchText }. data is the projects of the pages loaded so far. */
export function useProjectList(filter) {
  const adapters = useAdapters();
  return useInfiniteQuery({
    queryKey: cacheKeys.projectList(filter),
    queryFn: ({ pageParam: offset }) =>
      listProjects(adapters, { ...filter, limit: PAGE_SIZE, offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PAGE_SIZE ? lastOffset + PAGE_SIZE : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A cached filter would render its rows with the keystroke, and delay the typed character.
    gcTime: 0,
    enabled: useShouldRefreshList(),
  });
}

export function useProjectCounts() {
  const adapters = useAdapters();
  return useQuery({
    queryKey: cacheKeys.projectCounts,
    queryFn: () => countProjectsByStatus(adapters),
    enabled: useShouldRefreshList(),
  });
}
