import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { countCharacters, truncateText } from '../../domain/text';
import { spacing } from '../../styles/metrics';
import { buildControlOutline } from '../../styles/sharedStyles';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';
import { TextInput } from './TextInput';

const MULTILINE_MIN_HEIGHT = 112;
const MULTILINE_MAX_HEIGHT = 200;

/**
 * A labelled input. maxLength counts graphemes, so it never splits an emoji. isFullHeight starts a
 * multiline input at the height that it would otherwise grow to.
 */
export function TextField({
  label,
  value,
  onChangeText,
  maxLength,
  error,
  isFullHeight = false,
  ...props
}) {
  const styles = useStyles();
  const [isOverLimit, setIsOverLimit] = useState(false);

  function changeText(text) {
    const isTooLong = maxLength !== undefined && countCharacters(text) > maxLength;
    setIsOverLimit(isTooLong);
    if (!isTooLong) onChangeText(text);
    // Truncating after an insertion in the middle would delete the end of the existing text.
    else if (text.startsWith(value)) onChangeText(truncateText(text, maxLength));
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text preset="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {maxLength !== undefined && (
          <Text preset="caption" color="textSecondary">
            {`${countCharacters(value)} / ${maxLength}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={changeText}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFullHeight && styles.fullHeight,
          Boolean(error) && styles.invalid,
        ]}
        {...props}
      />
      <FieldMessage message={error} />
      {isOverLimit && <FieldMessage tone="info" message={`Only ${maxLength} characters fit.`} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    ...buildControlOutline(colors),
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    maxHeight: MULTILINE_MAX_HEIGHT,
    textAlignVertical: 'top',
  },
  fullHeight: { minHeight: MULTILINE_MAX_HEIGHT },
  invalid: { borderColor: colors.danger },
}));
