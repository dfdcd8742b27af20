import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../styles/metrics';
import { Deferred } from './Deferred';

function countSteps(value, { min, step }) {
  return Math.round((value - min) / step);
}

function calculateSpanStyle(span, { min, max }) {
  const toPercentage = (length) => `${(100 * length) / (max - min)}%`;
  return { left: toPercentage(span.min - min), width: toPercentage(span.max - span.min) };
}

/**
 * Fills the track up to value, or highlights markedRange if one is passed (null marks nothing).
 * Hidden from screen readers, which adjust the value through the NumberStepper's label.
 */
export function RangeSlider({ label, value, range, markedRange, onChange }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        {markedRange === undefined && (
          <View style={[styles.fill, calculateSpanStyle({ min: range.min, max: value }, range)]} />
        )}
        {markedRange ? (
          <View style={[styles.mark, calculateSpanStyle(markedRange, range)]} />
        ) : null}
      </View>
      <Deferred>
        {/* Counts steps, so that its limits stay the same when both ends of range move. */}
        <Slider
          testID={`${label} slider`}
          tapToSeek
          value={countSteps(value, range)}
          maximumValue={countSteps(range.max, range)}
          step={1}
          onValueChange={(stepCount) => onChange(range.min + stepCount * range.step)}
          minimumTrackTintColor={colors.transparent}
          maximumTrackTintColor={colors.transparent}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </Deferred>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, justifyContent: 'center' },
  // The style reaches only a wrapper. As a row, it stretches Android's thumb-high SeekBar.
  slider: { height: sizes.touchTarget, ...Platform.select({ android: { flexDirection: 'row' } }) },
  track: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: spacing.xxs,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  fill: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.primary },
  mark: {
    minWidth: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryMuted,
  },
}));
