import { buildBorderPaths } from './borderPaths';
import { buildHandlePaths } from './handlePaths';
import { layOutPanels } from './panels';
import { createScene } from './scene';
import { buildShadowPaths } from './shadowPaths';
import { buildExteriorPaths, buildInteriorPaths } from './wallPaths';

/**
 * Returns [{ d, fillTone?, strokeTone?, strokeWidth?, opacity? }] in painting order.
 * canvas is { width, height, insets?, progress? }. A tone is an index into a material's tone ramp.
 */
export function buildBasketPaths(design, canvas) {
  const scene = createScene(design, canvas);
  const panels = layOutPanels(scene);
  const exteriorPaths = buildExteriorPaths(scene, panels);
  const borderPaths = buildBorderPaths(scene);
  return [
    ...buildShadowPaths(scene),
    ...buildInteriorPaths(scene, panels),
    // Bare stakes at the front pass in front of the far edge of the weaving.
    ...(scene.shape.border
      ? [...exteriorPaths, ...borderPaths]
      : [...borderPaths, ...exteriorPaths]),
    ...buildHandlePaths(scene),
  ].filter(({ d }) => d !== '');
}
