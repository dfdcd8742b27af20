import { buildBaseSticks, buildSlathSticks, createBaseOutline } from './basePaths';
import { createPath, createRodPath, groupRodsByTone, TONES } from './shading';
import { buildStakes, getStakeWidth } from './stakes';
import { createSurfaceStrip } from './surface';
import { buildPanelRods } from './weaveStrokes';

const OUTER_TONES = { full: [5, 6, 7, 8, 9], thumbnail: [5, 7, 8] };
const INNER_TONES = { full: [3, 4, 5, 6, 7, 8], thumbnail: [5] };
const OUTLINE_RATIO = 0.2;
const STAKE_OUTLINE_WIDTH = 0.6;
const BORDER_SHADOW = { depthRatio: 1.7, opacity: 0.35 };

function buildWeavePaths(scene, panels, tones) {
  if (panels.length === 0) return [];
  const mainPanel = panels.reduce((main, panel) => (panel.rowCount > main.rowCount ? panel : main));
  return groupRodsByTone(
    panels.flatMap(buildPanelRods),
    scene.isThumbnail ? tones.thumbnail : tones.full,
    mainPanel.rodThickness * OUTLINE_RATIO,
  );
}

function buildStakePaths(scene, subpaths, tone) {
  const isHidden = scene.isThumbnail && scene.shape.border;
  return isHidden ? [] : [createRodPath(subpaths, tone, STAKE_OUTLINE_WIDTH)];
}

function buildBacking({ wall, shape }, range) {
  const isVisible = range && shape.wallHeightMm > 0;
  return isVisible ? [createSurfaceStrip(wall, range, shape.wallHeightMm, 0)] : [];
}

function buildBorderShadowPaths({ wall, outerRange, shape, rimRadius, scale, isThumbnail }) {
  if (!outerRange || !shape.border || isThumbnail) return [];
  const startMm = Math.max(shape.wallHeightMm - (BORDER_SHADOW.depthRatio * rimRadius) / scale, 0);
  const strip = createSurfaceStrip(wall, outerRange, startMm, shape.wallHeightMm);
  return [createPath([strip], { fillTone: TONES.shadow, opacity: BORDER_SHADOW.opacity })];
}

// The base and the inside of the back wall never overlap, so they share their paths.
export function buildInteriorPaths(scene, { inner, base, stakeCount }) {
  const backing = [createBaseOutline(scene.wall), ...buildBacking(scene, scene.innerRange)];
  const stakes = [
    ...base.flatMap((panel) => buildBaseSticks(scene, panel, getStakeWidth(scene))),
    ...buildStakes(scene, scene.innerRange, stakeCount),
  ];
  const stakeTone = scene.shape.border ? TONES.shaded : TONES.middle;
  return [
    createPath(backing, { fillTone: TONES.gap }),
    ...buildStakePaths(scene, stakes, stakeTone),
    ...buildWeavePaths(scene, [...base, ...inner], INNER_TONES),
    ...buildStakePaths(scene, base.length > 0 ? buildSlathSticks(scene) : [], stakeTone + 2),
  ];
}

export function buildExteriorPaths(scene, { outer, stakeCount }) {
  const stakes = buildStakes(scene, scene.outerRange, stakeCount);
  return [
    createPath(buildBacking(scene, scene.outerRange), { fillTone: TONES.gap }),
    ...buildStakePaths(scene, stakes, scene.shape.border ? TONES.middle + 1 : TONES.lit),
    ...buildWeavePaths(scene, outer, OUTER_TONES),
    ...buildBorderShadowPaths(scene),
  ];
}
