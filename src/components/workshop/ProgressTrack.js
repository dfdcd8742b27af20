import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii } from '../../styles/metrics';

const TRACK_HEIGHT = 6;

/** Decorative: the text beside it states the progress. */
export function ProgressTrack({ fraction, isCurrent }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isCurrent && styles.currentTrack]}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  currentTrack: { backgroundColor: colors.primaryMuted },
  fill: { height: TRACK_HEIGHT, backgroundColor: colors.primary },
}));
