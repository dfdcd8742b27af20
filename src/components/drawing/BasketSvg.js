import Svg, { Path } from 'react-native-svg';

import { buildBasketPaths } from '../../domain/drawing/basketPaths';
import { WILLOW_TONES } from '../../styles/willowTones';

/** children are SVG elements to draw over the basket. */
export function BasketSvg({ design, width, height, insets, progress, viewBox, children }) {
  const tones = WILLOW_TONES[design.materialId];
  const paths = buildBasketPaths(design, { width, height, insets, progress });
  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      {paths.map(({ d, fillTone, strokeTone, strokeWidth, opacity }, index) => (
        <Path
          key={index}
          d={d}
          fill={tones[fillTone] ?? 'none'}
          stroke={tones[strokeTone] ?? 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
          fillOpacity={opacity}
          strokeOpacity={opacity}
        />
      ))}
      {children}
    </Svg>
  );
}
