import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import { useElementSize } from './useElementSize';

/** Scroll positions of the glossary list, whose header starts with the summary panel. */
export function useGlossaryScroll() {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const [listSize, measureList] = useElementSize();
  const [headerSize, measureHeader] = useElementSize();
  const [summarySize, measureSummary] = useElementSize();
  const headerHeight = headerSize?.height ?? 0;
  const summaryHeight = summarySize?.height ?? 0;

  function scrollToOffset(offset) {
    listRef.current.scrollToOffset({ offset, animated: false });
  }

  return {
    listRef,
    measureList,
    measureHeader,
    measureSummary,
    // However few rows match, the summary can stay scrolled away and the search field keeps still.
    minContentHeight: (listSize?.height ?? 0) + summaryHeight,
    getItemLayout: (rows, index) => ({
      index,
      offset: headerHeight + rows[index].offset,
      length: rows[index].length,
    }),
    scrollToTop: () => scrollToOffset(0),
    scrollToSearch: () => scrollToOffset(summaryHeight),
    scrollToRow: (row) => scrollToOffset(headerHeight + row.offset),
  };
}
