import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii } from '../../styles/metrics';

const TRACK_HEIGHT = 6;
const MIN_CURRENT_FRACTION = 0.12;

/** Decorative: the text beside it states the progress. */
export function ProgressTrack({ fraction, isCurrent }) {
  const styles = useStyles();
  const visibleFraction = isCurrent ? Math.max(fraction, MIN_CURRENT_FRACTION) : fraction;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${visibleFraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  fill: { height: TRACK_HEIGHT, backgroundColor: colors.primary },
}));
