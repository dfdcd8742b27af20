import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';
import { LimitedFontScale } from '../ui/LimitedFontScale';

const SIDE_PANEL_WIDTH = 340;

/**
 * A panel below the photo, or beside it in landscape. children scroll; controls stay at the bottom,
 * so that a longer caption does not move them. While isEditing, controls are hidden and the panel
 * may take the photo's whole height, which keeps the caption field above the keyboard.
 */
export function PhotoViewerLayout({ photo, controls, isEditing, children }) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const bottomPanelStyle = isEditing ? styles.editingPanel : styles.bottomPanel;
  return (
    <View style={[styles.container, isLandscape && styles.row]}>
      {photo}
      <View style={isLandscape ? styles.sidePanel : bottomPanelStyle}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[contentColumnStyle, styles.content]}
        >
          {children}
        </ScrollView>
        {!isEditing && (
          <View style={[contentColumnStyle, styles.controls]}>
            <LimitedFontScale>{controls}</LimitedFontScale>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '50%', justifyContent: 'flex-end' },
  bottomPanel: { maxHeight: '60%' },
  editingPanel: { maxHeight: '100%' },
  scrollView: { flexGrow: 0, marginVertical: spacing.sm },
  content: { gap: spacing.sm, paddingVertical: spacing.xs },
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
});
