import { layOutPanels } from './panels';
import { buildBorderPaths, buildHandlePaths } from './rimPaths';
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
  return [
    ...buildShadowPaths(scene),
    ...buildInteriorPaths(scene, panels),
    ...buildExteriorPaths(scene, panels),
    ...buildBorderPaths(scene),
    ...buildHandlePaths(scene),
  ].filter(({ d }) => d !== '');
}
