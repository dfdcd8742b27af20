import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { countProjectsByStatus, listProjects } from '../../services/projectService';
import { cacheKeys } from './cacheKeys';

const PAGE_SIZE = 20;

function flattenPages({ pages }) {
  return pages.flat();
}

// Both queries run only while their screen has focus, so that a write on another screen, such as
// a counted round, does not reload every page.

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
    enabled: useIsFocused(),
  });
}

export function useProjectCounts() {
  const adapters = useAdapters();
  return useQuery({
    queryKey: cacheKeys.projectCounts,
    queryFn: () => countProjectsByStatus(adapters),
    enabled: useIsFocused(),
  });
}
