import { memo } from 'react';

import { PROJECT_STATUSES } from '../../domain/projectStatus';
import { ChipGroup } from '../ui/ChipGroup';

const STATUS_OPTIONS = [{ id: null, name: 'All' }, ...PROJECT_STATUSES];

export const StatusFilter = memo(function StatusFilter({ status, onChange }) {
  return (
    <ChipGroup
      isScrollable
      label="Show by status"
      options={STATUS_OPTIONS}
      selectedId={status}
      onSelect={onChange}
    />
  );
});
