import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { LimitedFontScale } from './LimitedFontScale';
import { Text } from './Text';

const MAX_DISPLAY_TITLE_LENGTH = 40;

/** The dark panel that opens a screen. children are StatTiles; decoration fills the top corner. */
export function SummaryPanel({ overline, title, subtitle, decoration, children }) {
  const styles = useStyles();
  const titlePreset = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  return (
    <View style={styles.panel}>
      <View aria-hidden style={styles.decoration}>
        {decoration}
      </View>
      <View style={styles.headings}>
        <Text preset="overline" color="onPanelSecondary">
          {overline}
        </Text>
        <Text preset={titlePreset} color="onPanel" role="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? <Text color="onPanelSecondary">{subtitle}</Text> : null}
      </View>
      {children ? (
        <View style={styles.tiles}>
          <LimitedFontScale>{children}</LimitedFontScale>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  decoration: { position: 'absolute', top: -spacing.xl, right: -spacing.lg, opacity: 0.3 },
  headings: { gap: spacing.xxs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
