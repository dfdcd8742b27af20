import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { useElementSize } from './useElementSize';

/** Scrolls away the summary panel above a list's search field, so that rows clear the keyboard. */
export function useSearchScroll() {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [listSize, measureList] = useElementSize();
  const [summarySize, measureSummary] = useElementSize();
  const summaryHeight = summarySize?.height ?? 0;

  function scrollToOffset(offset) {
    listRef.current.scrollToOffset({ offset, animated: false });
  }

  return {
    listRef,
    measureList,
    measureSummary,
    // Keeps the scroll offset valid for any row count, so that the search field does not move.
    minContentHeight: (listSize?.height ?? 0) + summaryHeight,
    scrollToOffset,
    scrollToSearch: () => scrollToOffset(summaryHeight),
  };
}
