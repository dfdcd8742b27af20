import { memo, use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { textPresets } from '../../styles/typography';
import { MaxFontScaleContext } from './LimitedFontScale';

const QUANTITY_PATTERN = /([\d¼½¾]) (mm|in|ft|kg|lb|h|days?)\b/g;

/** Inserts a no-break space, so that a line never ends between a number and its unit. */
function joinQuantities(children) {
  return typeof children === 'string' ? children.replace(QUANTITY_PATTERN, '$1\u00a0$2') : children;
}

/** preset is a key of textPresets; color is a palette key. selectable text copies unchanged. */
export const Text = memo(function Text({
  preset = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  children,
  ...props
}) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[styles[preset], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    >
      {props.selectable ? children : joinQuantities(children)}
    </NativeText>
  );
});

const styles = StyleSheet.create({ ...textPresets, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([key, color]) => [key, { color }])),
);
