import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/metrics';
import { buildControlOutline } from '../../styles/sharedStyles';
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
    ...buildControlOutline(colors),
    paddingLeft: sizes.touchTarget - spacing.xs,
    backgroundColor: colors.surface,
  },
  clearableInput: { paddingRight: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
