import { createContext, use } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { MAX_FONT_SCALE } from '../../hooks/useFontScale';
import { sizes } from '../../styles/metrics';
import { fontFamilies, textPresets } from '../../styles/typography';

/** Lets a Sheet supply its own keyboard-aware input to every field inside it. */
export const TextInputContext = createContext({ Input: NativeTextInput });

export function TextInput({ style, ...props }) {
  const { Input } = use(TextInputContext);
  const { colors } = useAppearance();
  const styles = useStyles();
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionColor={colors.primaryMuted}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: sizes.touchTarget,
    color: colors.textPrimary,
    fontFamily: fontFamilies.body,
    fontSize: textPresets.button.fontSize,
    outlineColor: colors.primary,
  },
}));
