import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An outlined action on a toned surface. color is a palette key. */
export function PillButton({ label, color, onPress, ...props }) {
  const { colors } = useAppearance();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target} {...props}>
      <View style={[styles.outline, { borderColor: colors[color] }]}>
        <Text preset="label" color={color} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: spacing.xs },
  outline: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
