import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../../styles/sharedStyles';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 58;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

/** The raised round button in a list screen's corner. children use the onPrimary colour. */
export function FloatingButton({ label, onPress, children }) {
  const styles = useStyles();
  return (
    <View style={[contentColumnStyle, styles.overlay]}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
        {children}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    bottom: spacing.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.raisedShadow}`,
  },
}));
