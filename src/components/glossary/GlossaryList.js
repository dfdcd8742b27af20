import { useCallback, useMemo } from 'react';
import { FlatList, Keyboard, View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { buildGlossaryRows } from '../../domain/glossaryRows';
import { useSetFavourite } from '../../hooks/queries/useFavourites';
import { useFontScale } from '../../hooks/useFontScale';
import { radii, spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { Text } from '../ui/Text';
import { LetterRow, TermRow, calculateRowHeights } from './GlossaryRows';
import { LetterIndex } from './LetterIndex';

// In screen heights. Every mounted row can change on a keystroke, so a search mounts fewer.
const BROWSE_WINDOW_SIZE = 3;
const SEARCH_WINDOW_SIZE = 1.5;
const INITIAL_ROW_COUNT = 6;

// Keying terms by index lets a keystroke update the mounted rows instead of replacing them.
function getRowKey({ letter }, index) {
  return letter ?? String(index);
}

function useRowRenderer(favouriteTermIds, onOpenTerm) {
  const setFavourite = useSetFavourite();
  return useCallback(
    ({ item: { letter, term, length } }) =>
      letter ? (
        <LetterRow letter={letter} height={length} />
      ) : (
        <TermRow
          term={term}
          height={length}
          isFavourite={favouriteTermIds.includes(term.id)}
          onOpen={onOpenTerm}
          onSetFavourite={setFavourite}
        />
      ),
    [favouriteTermIds, onOpenTerm, setFavourite],
  );
}

/** scroll comes from useGlossaryScroll. hasLetters adds sticky letters and the jump index. */
export function GlossaryList({
  terms,
  title,
  hasLetters,
  favouriteTermIds,
  scroll,
  header,
  emptyState,
  onOpenTerm,
}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const renderRow = useRowRenderer(favouriteTermIds, onOpenTerm);
  const { listRef, measureList, measureHeader, minContentHeight, getItemLayout } = scroll;
  const rows = useMemo(
    () => buildGlossaryRows(terms, { hasLetters, ...calculateRowHeights(fontScale) }),
    [terms, hasLetters, fontScale],
  );
  const letterRows = rows.filter(({ letter }) => letter);

  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        // Without strictMode, FlatList wraps renderItem anew and re-renders every cell.
        strictMode
        keyExtractor={getRowKey}
        getItemLayout={getItemLayout}
        // Index 0 is the list header.
        stickyHeaderIndices={letterRows.map((row) => rows.indexOf(row) + 1)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={hasLetters ? BROWSE_WINDOW_SIZE : SEARCH_WINDOW_SIZE}
        // Android's default detaches off-screen views, which would blur the search field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        onLayout={measureList}
        contentContainerStyle={[
          contentColumnStyle,
          styles.content,
          { minHeight: minContentHeight },
        ]}
        ListHeaderComponent={
          <View onLayout={measureHeader}>
            {header}
            {rows.length > 0 && <PageHeading title={title} />}
          </View>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={rows.length > 0 ? <View style={[styles.edge, styles.bottom]} /> : null}
      />
      {letterRows.length > 1 && (
        <LetterIndex
          letterRows={letterRows}
          onSelectRow={scroll.scrollToRow}
          onSelectTop={scroll.scrollToTop}
        />
      )}
    </>
  );
}

function PageHeading({ title }) {
  const styles = useStyles();
  return (
    <View style={[styles.edge, styles.top]}>
      <Text preset="annotation" color="textSecondary">
        {title}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  edge: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  top: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  bottom: {
    height: radii.lg,
    borderTopWidth: 0,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
}));
