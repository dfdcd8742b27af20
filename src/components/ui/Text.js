import { Text as NativeText, StyleSheet } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { MAX_FONT_SCALE } from '../../hooks/useFontScale';
import { textPresets } from '../../styles/typography';

/** preset is a key of textPresets; color is a palette key. */
export function Text({ preset = 'body', color = 'textPrimary', isCentered, style, ...props }) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[preset], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textPresets, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([key, color]) => [key, { color }])),
);
