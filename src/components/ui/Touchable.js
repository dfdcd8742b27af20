import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../styles/metrics';
import { dispatchPress } from './doubleTapGuard';

/** Base of every control: a role, the minimum touch target, and pressed and disabled feedback. */
export function Touchable({ role = 'button', isDisabled = false, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={(event) => dispatchPress(event, props['aria-label'], onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
