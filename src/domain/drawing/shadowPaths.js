import { FULL_RANGE } from './outline';
import { createCurve, createVertex } from './pathData';
import { createPath, TONES } from './shading';
import { sampleRulings } from './surface';

// Stacked translucent shapes avoid a blur filter. A spread of 1 reaches across the scene's margin.
const LAYERS = {
  full: [
    { spread: 1, opacity: 0.08 },
    { spread: 0.5, opacity: 0.16 },
  ],
  thumbnail: [{ spread: 0.9, opacity: 0.16 }],
};
// The light comes from the left, so the shadow shifts to the right.
const EXTENT = { horizontal: 0.65, vertical: 0.5, shift: 0.35 };

export function buildShadowPaths({ wall, margin, isThumbnail }) {
  const rulings = sampleRulings(wall, FULL_RANGE);
  return (isThumbnail ? LAYERS.thumbnail : LAYERS.full).map(({ spread, opacity }) => {
    const distance = spread * margin;
    const vertices = rulings.map(({ x, y, normalAngle }) =>
      createVertex(
        x + distance * (EXTENT.shift - EXTENT.horizontal * Math.cos(normalAngle)),
        y + distance * EXTENT.vertical * Math.sin(normalAngle),
      ),
    );
    return createPath([createCurve(vertices)], { fillTone: TONES.shadow, opacity });
  });
}
