import { useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { calculateStrokeLayout } from '../../domain/diagrams/strokeLayout';
import { buildStrokeModel } from '../../domain/diagrams/strokeModel';
import { buildStrokeScene } from '../../domain/diagrams/strokeScene';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { DiagramCanvas } from './DiagramCanvas';
import { StepCaption } from './StepCaption';

const STEP_BUTTON_HEIGHT = 60;

export function StrokeDiagram({ technique }) {
  const isLargeText = useIsLargeText();
  const [stepIndex, setStepIndex] = useState(0);
  const model = useMemo(() => buildStrokeModel(technique), [technique]);
  const layout = useMemo(() => calculateStrokeLayout(model), [model]);
  const scene = buildStrokeScene(model, layout, stepIndex);

  const { steps } = model;
  const firstRepeatIndex = steps.findIndex(({ isRepeat }) => isRepeat);
  const isLastStep = stepIndex === steps.length - 1;

  function showStep(index) {
    setStepIndex(index);
    AccessibilityInfo.announceForAccessibility(steps[index].caption);
  }

  const buttonStyle = [styles.button, !isLargeText && styles.equalWidth];
  const repeatAction = { label: 'Go to repeat', onPress: () => showStep(firstRepeatIndex) };
  return (
    <Card title={technique.name} action={firstRepeatIndex > 1 ? repeatAction : undefined}>
      <DiagramCanvas
        scene={scene}
        description={`${technique.name} on numbered stakes, from the side and from above`}
      />
      <Text preset="overline" color="textSecondary" style={styles.counter}>
        {`Step ${stepIndex + 1} of ${steps.length} · ${steps[stepIndex].isRepeat ? 'Repeat' : 'Start'}`}
      </Text>
      <StepCaption steps={steps} stepIndex={stepIndex} />
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        <Button
          label="Previous"
          variant="secondary"
          isDisabled={stepIndex === 0}
          onPress={() => showStep(stepIndex - 1)}
          style={buttonStyle}
        />
        <Button
          label={isLastStep ? 'Again' : 'Next'}
          onPress={() => showStep(isLastStep ? firstRepeatIndex : stepIndex + 1)}
          style={buttonStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: { marginBottom: -spacing.sm },
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: { minHeight: STEP_BUTTON_HEIGHT },
  // ButtonRow sizes buttons by their labels, so they would shift when Next becomes Again.
  equalWidth: { flex: 1 },
});
