import { startTransition, useOptimistic } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/metrics';
import { buildControlOutline } from '../../styles/sharedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** Shows typed text at once. The results render in a transition, which a keystroke interrupts. */
export function SearchField({ label, value, onChangeText, ...props }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [text, setText] = useOptimistic(value);

  function changeText(nextText) {
    startTransition(() => {
      setText(nextText);
      onChangeText(nextText);
    });
  }

  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, text !== '' && styles.clearableInput]}
        {...props}
      />
      <View style={styles.icon}>
        <Icon name="search" color="textSecondary" />
      </View>
      {text !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          size={20}
          onPress={() => changeText('')}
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
