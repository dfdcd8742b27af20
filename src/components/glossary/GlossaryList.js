import { useCallback, useMemo } from 'react';
import { FlatList, View } from 'react-native';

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

// Keying by termIndex lets a keystroke update the mounted rows instead of replacing them.
function getRowKey({ letter, termIndex }) {
  return letter ?? String(termIndex);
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

/** searchList comes from useGlossaryList. hasLetters adds sticky letters and the jump index. */
export function GlossaryList({
  terms,
  title,
  hasLetters,
  favouriteTermIds,
  searchList,
  header,
  emptyState,
  onOpenTerm,
}) {
  const styles = useStyles();
  const fontScale = useFontScale();
  const renderRow = useRowRenderer(favouriteTermIds, onOpenTerm);
  const { listProps, measureHeader, minContentHeight, getItemLayout } = searchList;
  const rows = useMemo(
    () => buildGlossaryRows(terms, { hasLetters, ...calculateRowHeights(fontScale) }),
    [terms, hasLetters, fontScale],
  );
  const letterRows = rows.filter(({ letter }) => letter);

  return (
    <>
      <FlatList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemLayout={getItemLayout}
        // Index 0 is the list header.
        stickyHeaderIndices={letterRows.map((row) => rows.indexOf(row) + 1)}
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
          onSelectRow={searchList.scrollToRow}
          onSelectTop={searchList.scrollToTop}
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
