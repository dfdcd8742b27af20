import { FULL_RANGE } from './outline';
import { createCurve, createVertex } from './pathData';
import { createPath, TONES } from './shading';
import { sampleRulings } from './surface';

// Stacked translucent shapes stand in for a blur, which react-native-svg renders slowly.
// spread is in multiples of the scene's margin.
const LAYERS = {
  full: [
    { spread: 1, opacity: 0.06 },
    { spread: 0.65, opacity: 0.09 },
    { spread: 0.3, opacity: 0.16 },
  ],
  thumbnail: [{ spread: 0.7, opacity: 0.16 }],
};
const WIDTH_RATIO = 1.5;
const SHIFT_RATIO = 1;

export function buildShadowPaths({ wall, margin, isThumbnail }) {
  const rulings = sampleRulings(wall, FULL_RANGE);
  return (isThumbnail ? LAYERS.thumbnail : LAYERS.full).map(({ spread, opacity }) => {
    const distance = spread * margin;
    const vertices = rulings.map(({ x, y, normalAngle }) =>
      createVertex(
        x + (distance * (SHIFT_RATIO - WIDTH_RATIO * Math.cos(normalAngle))) / 2.5,
        y + (distance * Math.sin(normalAngle)) / 2,
      ),
    );
    return createPath([createCurve(vertices)], { fillTone: TONES.shadow, opacity });
  });
}
