import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../styles/metrics';

/** Only children scroll. The controls sit under them, or beside them in landscape. */
export function WeavingLayout({ header, tabs, controls, children }) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.fill, !isLandscape && styles.column]}>
      {header}
      {tabs}
      <View style={[styles.body, isLandscape && styles.row]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={isLandscape && styles.sideControls}>{controls}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
  body: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: { flexDirection: 'row' },
  content: { flexGrow: 1, gap: spacing.md },
  sideControls: { flex: 1, justifyContent: 'flex-end', maxWidth: sizes.dialogMaxWidth },
});
