import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** role is 'radio' within a ChipGroup and 'checkbox' for a toggle. */
export function Chip({ label, icon, isSelected, role = 'radio', onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <Text preset="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
