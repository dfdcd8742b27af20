import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, sizes, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchField({ label, value, onChangeText, ...props }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, value !== '' && styles.clearableInput]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" color="textSecondary" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          size={20}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    paddingLeft: sizes.touchTarget - spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  clearableInput: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
