import { startTransition, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { PROJECT_STATUSES } from '../../domain/projectStatus';
import { ChipGroup } from '../ui/ChipGroup';
import { SearchField } from '../ui/SearchField';

const SEARCH_DELAY_MS = 200;
const STATUS_OPTIONS = [{ id: null, name: 'All' }, ...PROJECT_STATUSES];

/** onChange receives a partial filter. Remounting with a new key resets the search field. */
export function ProjectFilters({ filter, onChange, onFocusSearch }) {
  return (
    <>
      <DebouncedSearchField
        initialText={filter.searchText}
        onSearch={(searchText) => startTransition(() => onChange({ searchText }))}
        onFocus={onFocusSearch}
      />
      <ChipGroup
        isScrollable
        label="Show by status"
        options={STATUS_OPTIONS}
        selectedId={filter.status}
        onSelect={(status) => onChange({ status })}
      />
    </>
  );
}

/** Holds the text itself, so that a keystroke does not re-render the list. */
function DebouncedSearchField({ initialText, onSearch, onFocus }) {
  const [text, setText] = useState(initialText);
  const scheduleSearch = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);

  function changeText(nextText) {
    setText(nextText);
    scheduleSearch(nextText.trim());
  }

  return (
    <SearchField
      label="Search names and notes"
      value={text}
      onChangeText={changeText}
      onFocus={onFocus}
    />
  );
}
