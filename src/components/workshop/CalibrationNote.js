import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { useSettings } from '../../context/SettingsContext';
import { calculateBenchResults } from '../../domain/benchResults';
import { describeCalibration } from '../../domain/descriptions/actuals';
import { useCalibration } from '../../hooks/queries/useCalibration';
import { spacing } from '../../styles/metrics';
import { Text } from '../ui/Text';

/** preferredMeasure is 'height' or 'rods'. The other is shown if only it has been recorded. */
export function CalibrationNote({ design, preferredMeasure, style }) {
  const styles = useStyles();
  const { units } = useSettings();
  const calibration = useCalibration(design);
  if (!calibration?.height && !calibration?.rods) return null;

  const sentences = describeCalibration(calibration, calculateBenchResults(design), units);
  return (
    <View style={[styles.note, style]}>
      <Text preset="footnote" color="primary" isCentered>
        {sentences[preferredMeasure] ?? sentences.height ?? sentences.rods}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primarySurface,
  },
}));
