import { memo } from 'react';
import { Text, View } from 'react-native';
import { Path } from 'react-native-svg';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { describeBasketDrawing } from '../../domain/descriptions/drawing';
import { areDesignsEqual } from '../../domain/design';
import { LABEL_METRICS, layOutDimensions } from '../../domain/drawing/dimensionLines';
import { fontFamilies } from '../../styles/typography';
import { BasketSvg } from './BasketSvg';

function arePropsEqual(previous, next) {
  return (
    areDesignsEqual(previous.design, next.design) &&
    ['width', 'height', 'units'].every((name) => previous[name] === next[name]) &&
    previous.progress?.stageId === next.progress?.stageId &&
    previous.progress?.roundCount === next.progress?.roundCount
  );
}

/** units adds dimension lines. progress ({ stageId, roundCount }) draws the basket part-woven. */
export const BasketDrawing = memo(function BasketDrawing({ design, units, ...canvas }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const { width, height, progress } = canvas;
  const dimensions = units && !progress ? layOutDimensions(design, canvas, units) : null;

  return (
    <View
      accessible
      role="img"
      aria-label={describeBasketDrawing(design, { units, progress })}
      style={{ width, height }}
    >
      <BasketSvg design={design} insets={dimensions?.insets} {...canvas}>
        {dimensions && <Path d={dimensions.d} fill="none" stroke={colors.controlBorder} />}
      </BasketSvg>
      {dimensions?.labels.map(({ text, frame }, index) => (
        // The frame is part of the drawing's geometry, so the text cannot scale independently.
        <Text key={index} aria-hidden allowFontScaling={false} style={[styles.label, frame]}>
          {text}
        </Text>
      ))}
    </View>
  );
}, arePropsEqual);

const useStyles = createStylesHook((colors) => ({
  label: {
    ...LABEL_METRICS,
    position: 'absolute',
    fontFamily: fontFamilies.annotation,
    color: colors.textSecondary,
    textAlign: 'center',
  },
}));
