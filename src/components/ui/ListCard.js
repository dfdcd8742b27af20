import { View } from 'react-native';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { buildCardSurface } from '../../styles/sharedStyles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const LIST_CARD_PICTURE_SIZE = 72;
const EDGE_WIDTH = 5;

/** A list row with a coloured left edge (edgeColor is a palette key), a picture and a title. */
export function ListCard({ title, label, picture, edgeColor, onPress, style, children }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.card, style]}>
      <View style={[styles.edge, { backgroundColor: colors[edgeColor] }]} />
      <View style={styles.picture}>{picture}</View>
      <View style={styles.details}>
        <Text preset="heading" numberOfLines={2}>
          {title}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    ...buildCardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
  picture: {
    width: LIST_CARD_PICTURE_SIZE,
    height: LIST_CARD_PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  details: { flex: 1, gap: spacing.xxs },
}));
