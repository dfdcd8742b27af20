import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { DIAGRAM_COLORS } from '../../styles/diagramColors';
import { spacing } from '../../styles/metrics';
import { fontFamilies } from '../../styles/typography';
import { SquaredGrid } from '../drawing/SquaredGrid';

// Centres a label on its y coordinate: alignmentBaseline differs between platforms.
const BASELINE_OFFSET_RATIO = 0.34;

const LABEL_VARIANTS = {
  note: { fontFamily: fontFamilies.annotation, fontSize: 19, color: 'note' },
  number: { fontFamily: fontFamilies.title, fontSize: 15, color: 'text' },
  tag: { fontFamily: fontFamilies.title, fontSize: 14.5, color: 'text' },
  workingTag: { fontFamily: fontFamilies.title, fontSize: 14.5, color: 'onWorking' },
};

// On iOS a reused Path keeps its strokeDasharray when the prop is removed, so a dashed path never
// shares a key with a solid one. Remove this once react-native-svg resets a nil value in
// apple/Utils/RNSVGFabricConversions.h.
function getPathKey({ strokeDasharray }, index) {
  return strokeDasharray ? `dashed-${index}` : index;
}

/** Draws a scene across the full width of a Card. description is for screen readers. */
export function DiagramCanvas({ scene, description }) {
  const styles = useStyles();
  const palette = DIAGRAM_COLORS[useAppearance().scheme];
  const { width, height, shapes, labels } = scene;
  return (
    <View accessible role="img" aria-label={description} style={styles.canvas}>
      <SquaredGrid />
      <View aria-hidden style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {shapes.map(({ fill, stroke, ...pathProps }, index) => (
            <Path
              key={getPathKey(pathProps, index)}
              fill={palette[fill] ?? 'none'}
              stroke={palette[stroke] ?? 'none'}
              strokeLinejoin="round"
              {...pathProps}
            />
          ))}
          {labels.map(({ text, x, y, variant, anchor = 'middle' }, index) => {
            const { color, ...font } = LABEL_VARIANTS[variant];
            return (
              <SvgText
                key={index}
                x={x}
                y={y + font.fontSize * BASELINE_OFFSET_RATIO}
                textAnchor={anchor}
                fill={palette[color]}
                {...font}
              >
                {text}
              </SvgText>
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: {
    marginHorizontal: -spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
