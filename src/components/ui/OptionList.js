import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among options: [{ id, name, summary, picture? }]. */
export function OptionList({ label, options, selectedId, onSelect }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <OptionRow
          key={option.id}
          option={option}
          isSelected={option.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

function OptionRow({ option, isSelected, onSelect }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={option.name}
      aria-checked={isSelected}
      accessibilityHint={option.summary}
      onPress={() => onSelect(option.id)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {option.picture}
      <View style={styles.labels}>
        <Text preset="bodyStrong">{option.name}</Text>
        <Text preset="caption" color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {option.summary}
        </Text>
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  options: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  selectedOption: { backgroundColor: colors.primarySurface },
  labels: { flex: 1 },
}));
