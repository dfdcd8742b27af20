import { useState } from 'react';

import { Screen } from '../components/layout/Screen';
import { NewProjectButton } from '../components/projects/NewProjectButton';
import { ProjectFilters } from '../components/projects/ProjectFilters';
import { ProjectList } from '../components/projects/ProjectList';
import { ProjectListPlaceholder } from '../components/projects/ProjectListPlaceholder';
import { ProjectListSummary } from '../components/projects/ProjectListSummary';
import { useProjectCounts, useProjectList } from '../hooks/queries/useProjectList';
import { useSearchScroll } from '../hooks/useSearchScroll';

const EMPTY_FILTER = { status: null, searchText: '' };

export function ProjectsScreen() {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const scroll = useSearchScroll();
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

  return (
    <Screen isScrollable={false}>
      <ProjectList
        projects={list.isError ? undefined : list.data}
        isSearching={filter.searchText !== ''}
        listRef={scroll.listRef}
        minContentHeight={isLogEmpty ? 0 : scroll.minContentHeight}
        header={
          <>
            <ProjectListSummary
              countByStatus={counts.data}
              hasTiles={!isLogEmpty}
              onLayout={scroll.measureSummary}
            />
            {!isLogEmpty && (
              <ProjectFilters
                filter={filter}
                onChange={setFilter}
                onFocusSearch={scroll.scrollToSearch}
              />
            )}
          </>
        }
        placeholder={
          <ProjectListPlaceholder
            hasFailed={list.isError || counts.isError}
            isLogEmpty={isLogEmpty}
            isFiltered={filter.status !== null || filter.searchText !== ''}
            onRetry={reloadProjects}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
        onLayout={scroll.measureList}
        onEndReached={loadNextPage}
      />
      <NewProjectButton />
    </Screen>
  );
}
