import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { layOutPartLabels, PARTS_DESIGN } from '../../domain/drawing/partLabels';
import { clampToRange } from '../../domain/numbers';
import { useElementSize } from '../../hooks/useElementSize';
import { sizes } from '../../styles/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BasketSvg } from './BasketSvg';

const PART_NAMES = {
  base: 'Base',
  upsett: 'Upsett',
  stake: 'Stakes',
  siding: 'Siding',
  'top-wale': 'Top wale',
  border: 'Border',
  handle: 'Handle',
};
const WIDTH_RANGE = { min: 256, max: 380 };
const HEIGHT_RATIO = 0.66;
const MIN_HEIGHT = 4 * sizes.touchTarget;
const LABEL_WIDTH = 68;
// Larger labels would leave no room for the basket between them.
const FONT_SCALE_RANGE = { min: 1, max: 1.3 };

export const BasketParts = memo(function BasketParts({ onSelectTerm }) {
  const { colors } = useAppearance();
  const { fontScale } = useWindowDimensions();
  const [size, measureElement] = useElementSize();
  const width = clampToRange(size?.width ?? 0, WIDTH_RANGE);
  const canvas = { width, height: Math.max(Math.round(width * HEIGHT_RATIO), MIN_HEIGHT) };
  const labelWidth = LABEL_WIDTH * clampToRange(fontScale, FONT_SCALE_RANGE);
  const { insets, labels, d } = layOutPartLabels(canvas, labelWidth);

  return (
    <View onLayout={measureElement} style={styles.container}>
      <View style={canvas}>
        <View aria-hidden>
          <BasketSvg design={PARTS_DESIGN} insets={insets} {...canvas}>
            <Path d={d} fill="none" stroke={colors.surface} strokeWidth={2.5} />
            <Path d={d} fill="none" stroke={colors.primary} />
            {labels.map(({ termId, anchor: { x, y } }) => (
              <Circle
                key={termId}
                cx={x}
                cy={y}
                r={3}
                fill={colors.primary}
                stroke={colors.surface}
              />
            ))}
          </BasketSvg>
        </View>
        {labels.map(({ termId, side, frame }) => (
          <Touchable
            key={termId}
            onPress={() => onSelectTerm(termId)}
            style={[styles.label, frame]}
          >
            <Text
              preset="annotation"
              color="primary"
              maxFontSizeMultiplier={FONT_SCALE_RANGE.max}
              style={[styles.name, styles[side]]}
            >
              {PART_NAMES[termId]}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  label: { position: 'absolute', justifyContent: 'center' },
  name: { textDecorationLine: 'underline' },
  left: { textAlign: 'right' },
  right: { textAlign: 'left' },
});
