import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, size = 24, onPress, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
