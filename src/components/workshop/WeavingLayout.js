import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortLandscape } from '../../hooks/useIsShortLandscape';
import { sizes, spacing } from '../../styles/metrics';

/** Only children scroll. The controls sit under them, or beside them on a phone in landscape. */
export function WeavingLayout({ header, tabs, controls, children }) {
  const hasTwoColumns = useIsShortLandscape();
  return (
    <View style={styles.column}>
      {header}
      {tabs}
      <View style={[styles.body, hasTwoColumns && styles.row]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={hasTwoColumns && styles.fill}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row' },
  content: { flexGrow: 1, gap: spacing.md },
});
