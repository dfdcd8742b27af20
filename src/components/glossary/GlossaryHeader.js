import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { spacing } from '../../styles/metrics';
import { BasketParts } from '../drawing/BasketParts';
import { SquaredGrid } from '../drawing/SquaredGrid';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { GlossaryChips } from './GlossaryChips';
import { GlossarySearchField } from './GlossarySearchField';
import { GlossarySummary } from './GlossarySummary';

// In a shorter window, the chips and the keyboard together leave no room for results.
const MIN_HEIGHT_FOR_CHIPS_WITH_KEYBOARD = 700;

export function GlossaryHeader({
  filter,
  favourites,
  fieldProps,
  shouldShowParts,
  onChangeFilter,
  onOpenTerm,
  onSummaryLayout,
}) {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const shouldShowChips = !isKeyboardVisible || height >= MIN_HEIGHT_FOR_CHIPS_WITH_KEYBOARD;
  const { query, ...chipFilter } = filter;

  return (
    <View style={styles.header}>
      <View onLayout={onSummaryLayout} style={styles.summary}>
        <GlossarySummary favouriteCount={favourites.isSuccess ? favourites.termIds.length : '–'} />
        {favourites.isError && (
          <Banner
            tone="danger"
            message="Your favourites could not be read."
            action={{ label: 'Try again', onPress: favourites.refetch }}
          />
        )}
      </View>
      <GlossarySearchField
        query={query}
        onChange={(text) => onChangeFilter({ query: text })}
        {...fieldProps}
      />
      {shouldShowChips && <GlossaryChips {...chipFilter} onChange={onChangeFilter} />}
      {/* Hidden, not unmounted: clearing the search would otherwise rebuild the drawing. */}
      <Card style={[styles.parts, !shouldShowParts && styles.hidden]}>
        <SquaredGrid />
        <Text preset="heading" role="heading">
          Parts of a basket
        </Text>
        <BasketParts onSelectTerm={onOpenTerm} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  summary: { gap: spacing.md, paddingTop: spacing.lg },
  parts: { gap: 0, padding: spacing.md, overflow: 'hidden' },
  hidden: { display: 'none' },
});
