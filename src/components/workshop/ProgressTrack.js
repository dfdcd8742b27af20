import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii } from '../../styles/metrics';

const TRACK_HEIGHT = 2;
const FILL_HEIGHT = 6;
const MIN_CURRENT_FRACTION = 0.2;

/** Decorative: the text beside it states the progress. */
export function ProgressTrack({ fraction, isCurrent }) {
  const styles = useStyles();
  const visibleFraction = isCurrent ? Math.max(fraction, MIN_CURRENT_FRACTION) : fraction;
  return (
    <View style={styles.track}>
      <View style={styles.line} />
      <View style={[styles.fill, { width: `${visibleFraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { justifyContent: 'center' },
  line: {
    position: 'absolute',
    width: '100%',
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  fill: { height: FILL_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
