import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Chip } from './Chip';

/** One choice among options ([{ id, name }]). Wraps, or scrolls edge to edge if isScrollable. */
export function ChipGroup({ label, options, selectedId, onSelect, isScrollable = false }) {
  const group = (
    <View role="radiogroup" aria-label={label} style={isScrollable ? styles.line : styles.wrapped}>
      {options.map(({ id, name }) => (
        <Chip key={name} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
    </View>
  );
  if (!isScrollable) return group;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  line: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
