import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '../../hooks/useElementSize';
import { BasketDrawing } from '../drawing/BasketDrawing';
import { SquaredGrid } from '../drawing/SquaredGrid';
import { Card } from '../ui/Card';

const MIN_HEIGHT = 112;

/** Takes the height that its siblings leave. It redraws after the figures have been painted. */
export const ProgressDrawing = memo(function ProgressDrawing({ design, stageId, roundCount }) {
  const [size, measureElement] = useElementSize();
  const progress = useMemo(() => ({ stageId, roundCount }), [stageId, roundCount]);
  const deferredProgress = useDeferredValue(progress);

  return (
    <Card isFlush style={styles.card}>
      <SquaredGrid />
      <View testID="weaving-drawing-area" onLayout={measureElement} style={StyleSheet.absoluteFill}>
        {size && <BasketDrawing design={design} progress={deferredProgress} {...size} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, minHeight: MIN_HEIGHT },
});
