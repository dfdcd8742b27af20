import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';
import { useElementSize } from '../../hooks/useElementSize';

const CELL_SIZE = 16;

// One path instead of a Pattern, which is slow in react-native-svg.
function buildGridPath({ width, height }) {
  const commands = [];
  for (let x = CELL_SIZE; x < width; x += CELL_SIZE) commands.push(`M${x} 0V${height}`);
  for (let y = CELL_SIZE; y < height; y += CELL_SIZE) commands.push(`M0 ${y}H${width}`);
  return commands.join('');
}

/** Fills its parent. */
export const SquaredGrid = memo(function SquaredGrid() {
  const { colors } = useAppearance();
  const [size, measureElement] = useElementSize();
  return (
    <View aria-hidden onLayout={measureElement} style={styles.grid}>
      {size && (
        <Svg width={size.width} height={size.height}>
          <Path d={buildGridPath(size)} fill="none" stroke={colors.gridLine} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
