import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const SCALED_STYLE_KEYS = ['fontSize', 'lineHeight', 'letterSpacing'];

function applyFontScale({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? fontScale) : 1;
  const flatStyle = StyleSheet.flatten(style) ?? {};
  const keys = SCALED_STYLE_KEYS.filter((key) => flatStyle[key] !== undefined);
  return [style, Object.fromEntries(keys.map((key) => [key, flatStyle[key] * scale]))];
}

/** Simulates the system text size, which react-native-web fixes at 1. */
export function installFontScale(fontScale) {
  const overrideDimensions = () => Object.assign(Dimensions.get('window'), { fontScale });
  overrideDimensions();
  // A resize replaces the dimensions object. This listener runs before the app's.
  Dimensions.addEventListener('change', overrideDimensions);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: applyFontScale(props, fontScale) }, ref);
  }
}
