import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStableCallback } from '../../hooks/useStableCallback';
import { sizes, spacing } from '../../styles/metrics';
import { buildControlOutline } from '../../styles/sharedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export function SearchField({ label, value, onChangeText, ...props }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const clearText = useStableCallback(() => onChangeText(''));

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
      <SearchIcons isClearable={value !== ''} onClear={clearText} />
    </View>
  );
}

const SearchIcons = memo(function SearchIcons({ isClearable, onClear }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.icon}>
        <Icon name="search" color="textSecondary" />
      </View>
      {isClearable && (
        <IconButton
          icon="close"
          label="Clear search"
          size={20}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </>
  );
});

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
