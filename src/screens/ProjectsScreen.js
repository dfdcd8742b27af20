import { useDeferredValue, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { Screen } from '../components/layout/Screen';
import { NewProjectButton } from '../components/projects/NewProjectButton';
import { ProjectList } from '../components/projects/ProjectList';
import { ProjectListPlaceholder } from '../components/projects/ProjectListPlaceholder';
import { ProjectsSummary } from '../components/projects/ProjectsSummary';
import { StatusFilter } from '../components/projects/StatusFilter';
import { ErrorState } from '../components/ui/ErrorState';
import { SearchField } from '../components/ui/SearchField';
import { useProjectCounts, useProjectList } from '../hooks/queries/useProjectList';

const SEARCH_DELAY_MS = 200;
const NO_PROJECTS = [];

export function ProjectsScreen() {
  const [status, setStatus] = useState(null);
  const [inputText, setInputText] = useState('');
  const [searchText] = useDebounce(inputText.trim(), SEARCH_DELAY_MS);
  const counts = useProjectCounts();
  const list = useProjectList({ status, searchText });
  const loadedProjects = list.data ?? NO_PROJECTS;
  // Deferred, so that a keystroke interrupts the rendering of the previous search's rows.
  const projects = useDeferredValue(loadedProjects);
  const isLoading = list.isPending || list.isFetching || projects !== loadedProjects;
  const isLogEmpty = counts.isSuccess && Object.values(counts.data).every((count) => count === 0);

  function clearFilter() {
    setStatus(null);
    setInputText('');
  }

  function loadNextPage() {
    if (list.hasNextPage && !list.isError) list.fetchNextPage({ cancelRefetch: false });
  }

  function reloadProjects() {
    counts.refetch();
    list.refetch();
  }

  return (
    <Screen isScrollable={false}>
      <ProjectList
        projects={list.isError ? NO_PROJECTS : projects}
        header={
          <>
            <ProjectsSummary countByStatus={counts.data} />
            {!isLogEmpty && (
              <>
                <SearchField
                  label="Search names and notes"
                  value={inputText}
                  onChangeText={setInputText}
                />
                <StatusFilter status={status} onChange={setStatus} />
              </>
            )}
          </>
        }
        placeholder={
          list.isError ? (
            <ErrorState title="Your baskets could not be read" onRetry={reloadProjects} />
          ) : (
            <ProjectListPlaceholder
              isLoading={isLoading}
              isFiltered={!isLogEmpty && (status !== null || searchText !== '')}
              onClearFilter={clearFilter}
            />
          )
        }
        onEndReached={loadNextPage}
      />
      <NewProjectButton />
    </Screen>
  );
}
