import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';

/** A labelled group of Chips. Wraps, or scrolls edge to edge if isScrollable. */
export function ChipRow({ role, label, isScrollable, children }) {
  const group = (
    <View role={role} aria-label={label} style={isScrollable ? styles.line : styles.wrapped}>
      {children}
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
