import { memo } from 'react';

import { PROJECT_STATUSES } from '../../domain/projectStatus';
import { ChipGroup } from '../ui/ChipGroup';
import { SearchField } from '../ui/SearchField';

const STATUS_OPTIONS = [{ id: null, name: 'All' }, ...PROJECT_STATUSES];

/** onChange is the state setter of filter. */
export function ProjectFilters({ filter, onChange, onFocusSearch }) {
  return (
    <>
      <SearchField
        label="Search names and notes"
        value={filter.searchText}
        onChangeText={(searchText) => onChange((previous) => ({ ...previous, searchText }))}
        onFocus={onFocusSearch}
      />
      <StatusChips selectedStatus={filter.status} onChange={onChange} />
    </>
  );
}

const StatusChips = memo(function StatusChips({ selectedStatus, onChange }) {
  return (
    <ChipGroup
      isScrollable
      label="Show by status"
      options={STATUS_OPTIONS}
      selectedId={selectedStatus}
      onSelect={(status) => onChange((previous) => ({ ...previous, status }))}
    />
  );
});
