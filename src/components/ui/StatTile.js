import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { radii, spacing } from '../../styles/metrics';
import { Text } from './Text';

export function StatTile({ label, value, unit }) {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const unitSuffix = unit ? ` ${unit}` : '';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${unitSuffix}`}
      style={[styles.tile, isNarrowWindow ? styles.narrowTile : !unit && styles.countTile]}
    >
      <Text preset="caption" color="onPanelSecondary">
        {label}
      </Text>
      <Text preset={isNarrowWindow ? 'heading' : 'title'} color="onPanel">
        {value}
        <Text preset="caption" color="onPanel">
          {unitSuffix}
        </Text>
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '25%',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.panelDivider,
    backgroundColor: colors.panelTile,
  },
  // Makes three counts equal in width. A value with a unit can need more than a third.
  countTile: { minWidth: '30%' },
  narrowTile: { paddingHorizontal: spacing.sm },
}));
