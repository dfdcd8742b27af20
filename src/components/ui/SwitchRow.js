import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const TRACK_WIDTH = 52;

/** The whole row is the switch: the platform's own is smaller than the minimum touch target. */
export function SwitchRow({ label, description, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text preset="bodyStrong">{label}</Text>
        <Text preset="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.background,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
