import { useElementSize } from './useElementSize';
import { useSearchList } from './useSearchList';

/** Extends useSearchList with the positions of glossary rows, which start below the header. */
export function useGlossaryList() {
  const { scrollToOffset, ...searchList } = useSearchList();
  const [headerSize, measureHeader] = useElementSize();
  const headerHeight = headerSize?.height ?? 0;

  return {
    ...searchList,
    measureHeader,
    getItemLayout: (rows, index) => ({
      index,
      offset: headerHeight + rows[index].offset,
      length: rows[index].length,
    }),
    scrollToTop: () => scrollToOffset(0),
    scrollToRow: (row) => scrollToOffset(headerHeight + row.offset),
  };
}
