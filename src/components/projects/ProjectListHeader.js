import { memo } from 'react';

import { useProjectListState } from '../../context/ProjectListContext';
import { PROJECT_STATUSES } from '../../domain/projectStatus';
import { ChipGroup } from '../ui/ChipGroup';
import { SearchField } from '../ui/SearchField';
import { ProjectListSummary } from './ProjectListSummary';

const STATUS_OPTIONS = [{ id: null, name: 'All' }, ...PROJECT_STATUSES];

export function ProjectListHeader({ fieldProps, onSummaryLayout }) {
  const { projects, filter, setFilter, countByStatus, isLogEmpty, isFiltered, hasFailed } =
    useProjectListState();
  const isLogUnreadable = hasFailed && !projects;
  const hasFilters = isFiltered || !(isLogEmpty || isLogUnreadable);

  return (
    <>
      <ProjectListSummary
        countByStatus={countByStatus}
        hasTiles={hasFilters}
        onLayout={onSummaryLayout}
      />
      {hasFilters && (
        <>
          <SearchField
            label="Search names and notes"
            value={filter.searchText}
            onChangeText={(searchText) => setFilter((previous) => ({ ...previous, searchText }))}
            {...fieldProps}
          />
          <StatusChips selectedStatus={filter.status} setFilter={setFilter} />
        </>
      )}
    </>
  );
}

const StatusChips = memo(function StatusChips({ selectedStatus, setFilter }) {
  return (
    <ChipGroup
      isScrollable
      label="Show by status"
      options={STATUS_OPTIONS}
      selectedId={selectedStatus}
      onSelect={(status) => setFilter((previous) => ({ ...previous, status }))}
    />
  );
});
