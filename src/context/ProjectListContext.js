import { createContext, use, useState } from 'react';

import { useProjectCounts, useProjectList } from '../hooks/queries/useProjectList';

const EMPTY_FILTER = { status: null, searchText: '' };

const ProjectListContext = createContext(null);

/** The filter and its queries. As a context, a keystroke reaches the list's header without its rows. */
export function ProjectListProvider({ children }) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const counts = useProjectCounts();
  const list = useProjectList(filter);
  const isLogEmpty = counts.isSuccess && Object.values(counts.data).every((count) => count === 0);

  function loadNextPage() {
    if (list.hasNextPage && !list.isError) list.fetchNextPage({ cancelRefetch: false });
  }

  function reloadProjects() {
    counts.refetch();
    list.refetch();
  }

  // A filter that outlived the last project would hide the next one saved.
  if (isLogEmpty && filter !== EMPTY_FILTER) setFilter(EMPTY_FILTER);

  const state = {
    projects: list.isError ? undefined : list.data,
    countByStatus: counts.data,
    filter,
    isLogEmpty,
    isFiltered: filter.status !== null || filter.searchText !== '',
    hasFailed: list.isError || counts.isError,
    setFilter,
    clearFilter: () => setFilter(EMPTY_FILTER),
    loadNextPage,
    reloadProjects,
  };
  return <ProjectListContext value={state}>{children}</ProjectListContext>;
}

export function useProjectListState() {
  return use(ProjectListContext);
}
