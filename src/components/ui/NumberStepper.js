import { memo } from 'react';
import { View } from 'react-native';

import { formatWithUnit } from '../../config/numberFormats';
import { createStylesHook } from '../../context/AppearanceContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { useSteppedValue } from '../../hooks/useSteppedValue';
import { useTypedValue } from '../../hooks/useTypedValue';
import { spacing } from '../../styles/metrics';
import { buildControlOutline } from '../../styles/sharedStyles';
import { textPresets } from '../../styles/typography';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { RangeSlider } from './RangeSlider';
import { Text } from './Text';
import { TextInput } from './TextInput';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const INPUT_WIDTHS = { count: 48, quantity: 64 };
const MIN_LABEL_WIDTH = 88;
const STEP_BUTTON_WIDTH = 56;

function useStepperLayout({ hasUnit, hasSlider }) {
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  // Otherwise the buttons would wrap alone, away from their value.
  const isLabelAbove = useIsNarrowWindow() && !hasSlider && (hasUnit || isLargeText);
  return {
    inputWidth: INPUT_WIDTHS[hasUnit ? 'quantity' : 'count'] * fontScale,
    labelBasis: isLabelAbove ? '100%' : MIN_LABEL_WIDTH * fontScale,
  };
}

/** A number with − and +, tap-to-type and, if hasSlider, a slider. format is from NUMBER_FORMATS. */
export function NumberStepper({
  label,
  hint,
  value,
  range,
  format,
  hasSlider,
  markedRange,
  onChange,
}) {
  const styles = useStyles();
  const { inputWidth, labelBasis } = useStepperLayout({ hasUnit: Boolean(format.unit), hasSlider });
  const { stepValue, slideValue } = useSteppedValue({ value, range, onChange });
  const { inputProps, notice } = useTypedValue({ value, range, format, onChange });
  const buttonProps = { fieldName: label.toLowerCase(), isWide: hasSlider, onStep: stepValue };

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`Adjust ${label.toLowerCase()}`}
          aria-valuenow={Math.round(value)}
          aria-valuetext={[formatWithUnit(value, format), hint].filter(Boolean).join('. ')}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={[styles.labels, { flexBasis: labelBasis }]}
        >
          <Text preset="bodyStrong" style={hasSlider ? styles.text : styles.fullWidth}>
            {label}
          </Text>
          {hint ? (
            <Text preset="caption" color="textSecondary" style={styles.text}>
              {hint}
            </Text>
          ) : null}
        </View>
        <View style={styles.value}>
          <TextInput
            aria-label={label}
            selectTextOnFocus
            autoCorrect={false}
            returnKeyType="done"
            style={[styles.input, { width: inputWidth }]}
            {...inputProps}
          />
          {format.unit ? <Text preset="caption">{format.unit}</Text> : null}
        </View>
        <View style={[styles.controls, hasSlider && styles.fullWidth]}>
          <StepButton direction={-1} {...buttonProps} />
          {hasSlider && (
            <RangeSlider
              label={label}
              value={value}
              range={range}
              markedRange={markedRange}
              onChange={slideValue}
            />
          )}
          <StepButton direction={1} {...buttonProps} />
        </View>
      </View>
      <FieldMessage {...notice} />
    </View>
  );
}

/** Stays enabled at a limit, so that pressing it there plays the firm tick. */
const StepButton = memo(function StepButton({ direction, fieldName, isWide, onStep }) {
  const styles = useStyles();
  const pressProps = useRepeatingPress(() => onStep(direction));
  return (
    <IconButton
      icon={direction > 0 ? 'add' : 'subtract'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${fieldName}`}
      style={[styles.stepButton, isWide && styles.wideStepButton]}
      {...pressProps}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  labels: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // The negative margins keep the touch target without making the row taller. They are not on
  // value, because Yoga ignores margins when it centres a child of a wrapping row.
  input: {
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    padding: 0,
    textAlign: 'right',
    fontFamily: textPresets.title.fontFamily,
    fontSize: textPresets.title.fontSize,
  },
  controls: { flexDirection: 'row', gap: spacing.xs },
  fullWidth: { width: '100%' },
  stepButton: { ...buildControlOutline(colors), backgroundColor: colors.background },
  wideStepButton: { width: STEP_BUTTON_WIDTH },
}));
