import { startTransition, useOptimistic } from 'react';

import { ensureSearchIndex } from '../../domain/glossarySearch';
import { SearchField } from '../ui/SearchField';

/** Shows typed text at once. The results render in a transition, which a keystroke interrupts. */
export function GlossarySearchField({ query, onChange, onFocus, onBlur }) {
  const [text, setText] = useOptimistic(query);

  function changeText(nextText) {
    startTransition(() => {
      setText(nextText);
      onChange(nextText);
    });
  }

  function startSearch() {
    onFocus();
    ensureSearchIndex();
  }

  return (
    <SearchField
      label="Search the glossary"
      value={text}
      onChangeText={changeText}
      onFocus={startSearch}
      onBlur={onBlur}
    />
  );
}
