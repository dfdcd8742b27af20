import { useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { calculateStrokeLayout } from '../../domain/diagrams/strokeLayout';
import { buildStrokeModel } from '../../domain/diagrams/strokeModel';
import { buildStrokeScene } from '../../domain/diagrams/strokeScene';
import { spacing } from '../../styles/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LimitedFontScale } from '../ui/LimitedFontScale';
import { Text } from '../ui/Text';
import { DiagramCanvas } from './DiagramCanvas';
import { StepCaption } from './StepCaption';

const STEP_BUTTON_HEIGHT = 60;

export function StrokeDiagram({ technique, title }) {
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

  const repeatAction = { label: 'Skip the start', onPress: () => showStep(firstRepeatIndex) };
  return (
    <Card title={title} action={firstRepeatIndex > 1 ? repeatAction : undefined}>
      <DiagramCanvas
        scene={scene}
        description={`${technique.name} on numbered stakes, from the side and from above`}
      />
      <LimitedFontScale>
        <Text preset="overline" color="textSecondary" style={styles.counter}>
          {`Step ${stepIndex + 1} of ${steps.length} · ${steps[stepIndex].isRepeat ? 'The repeat' : 'The start'}`}
        </Text>
      </LimitedFontScale>
      <StepCaption steps={steps} stepIndex={stepIndex} />
      <View style={styles.buttons}>
        <LimitedFontScale>
          <Button
            label="Previous"
            variant="secondary"
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
            style={styles.button}
          />
          <Button
            label={isLastStep ? 'Again' : 'Next'}
            onPress={() => showStep(isLastStep ? firstRepeatIndex : stepIndex + 1)}
            style={styles.button}
          />
        </LimitedFontScale>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  counter: { marginBottom: -spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  // ButtonRow sizes buttons by their labels, so they would shift when Next becomes Again.
  button: { flex: 1, minHeight: STEP_BUTTON_HEIGHT, paddingHorizontal: spacing.xs },
});
