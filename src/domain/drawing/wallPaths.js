import { buildBaseSticks, buildSlathSticks, createBaseOutline } from './base';
import { buildRodPaths, createPath, createRodPath, TONES } from './shading';
import { buildStakes, listStakeIndexes } from './stakes';
import { createSurfaceQuad, createSurfaceStrip } from './surface';
import { buildPanelRods } from './weaveStrokes';

const OUTER_TONES = { full: [5, 6, 7, 8, 9], thumbnail: [7, 9], stake: 7, bareStake: 9 };
const INNER_TONES = { full: [4, 5, 6, 7, 8], thumbnail: [5], stake: 5, bareStake: 7, slath: 8 };
const OUTLINE_RATIO = 0.18;
const STAKE_OUTLINE_WIDTH = 0.5;
const BORDER_SHADOW = { depthRatio: 1.9, opacity: 0.42 };
// Widths are in stake spaces. The two layers overlap, which softens their edges.
const GROOVES = { widths: [0.62, 0.3], paint: { fillTone: 2, opacity: 0.17 } };
// The background shows through a wall with gaps.
const BACKING_PAINTS = { solid: { fillTone: TONES.gap }, gaps: { fillTone: 5, opacity: 0.4 } };

function buildWeavePaths(scene, panels, tones) {
  if (panels.length === 0) return [];
  const rods = buildPanelRods(panels);
  const mainPanel = panels.reduce((main, panel) => (panel.rowCount > main.rowCount ? panel : main));
  return buildRodPaths(rods, tones, mainPanel.rodThickness * OUTLINE_RATIO, scene.isThumbnail);
}

function buildStickPaths({ isThumbnail, shape }, subpaths, tone) {
  return isThumbnail && shape.border ? [] : [createRodPath(subpaths, tone, STAKE_OUTLINE_WIDTH)];
}

function getStakeTone({ shape }, tones) {
  return shape.border ? tones.stake : tones.bareStake;
}

// The dark area that shows between the rods.
function buildBacking({ wall, shape }, range, startMm) {
  const isVisible = range && shape.wallHeightMm > 0;
  return isVisible ? [createSurfaceStrip(wall, range, shape.wallHeightMm, startMm)] : [];
}

// Weavers dip between stakes, which gives the siding its vertical ribs.
function buildGroovePaths({ wall, shape, outerRange }, stakeCount) {
  const { pattern, roundCount, startMm, endMm } = shape.bands.siding;
  if (roundCount === 0 || !pattern.hasGrooves || shape.hasGaps) return [];
  const centres = listStakeIndexes(outerRange, stakeCount)
    .slice(1)
    .map((index) => index - 0.5);
  return GROOVES.widths.map((width) => {
    const quads = centres.map((centre) => {
      const range = {
        start: (centre - width / 2) / stakeCount,
        end: (centre + width / 2) / stakeCount,
      };
      return createSurfaceQuad(wall, range, startMm, endMm);
    });
    return createPath(quads, GROOVES.paint);
  });
}

function buildBorderShadowPaths({ wall, outerRange, innerRange, shape, ropeRadius, scale }) {
  if (!shape.border) return [];
  const depthMm = (BORDER_SHADOW.depthRatio * ropeRadius) / (scale * shape.slantRatio);
  const startMm = Math.max(shape.wallHeightMm - depthMm, 0);
  const strips = [createSurfaceStrip(wall, outerRange, startMm, shape.wallHeightMm)];
  // The edges are swapped so that both strips wind the same way and their overlap stays filled.
  if (innerRange) strips.push(createSurfaceStrip(wall, innerRange, shape.wallHeightMm, startMm));
  return [createPath(strips, { fillTone: TONES.gap, opacity: BORDER_SHADOW.opacity })];
}

/** The base and the inside of the back wall never overlap, so they share their paths. */
export function buildInteriorPaths(scene, { inner, base, stakeCount }) {
  const { wall, innerRange } = scene;
  const isBaseVisible = base.length > 0;
  const visibleStartMm = Math.max(inner[0]?.visibleStartMm ?? 0, 0);
  const backing = [
    ...(isBaseVisible ? [createBaseOutline(wall)] : []),
    ...buildBacking(scene, innerRange, visibleStartMm),
  ];
  const sticks = [
    ...base.flatMap((panel) => buildBaseSticks(scene, panel)),
    ...buildStakes(scene, innerRange, stakeCount),
  ];
  return [
    createPath(backing, BACKING_PAINTS.solid),
    ...buildStickPaths(scene, sticks, getStakeTone(scene, INNER_TONES)),
    ...buildWeavePaths(scene, [...base, ...inner], INNER_TONES),
    ...buildStickPaths(scene, isBaseVisible ? buildSlathSticks(scene) : [], INNER_TONES.slath),
  ];
}

export function buildExteriorPaths(scene, { outer, stakeCount }) {
  const { shape, outerRange, isThumbnail } = scene;
  if (!outerRange) return [];
  const stakes = buildStakes(scene, outerRange, stakeCount);
  const paint = shape.hasGaps && !isThumbnail ? BACKING_PAINTS.gaps : BACKING_PAINTS.solid;
  const paths = [
    createPath(buildBacking(scene, outerRange, 0), paint),
    createRodPath(stakes, getStakeTone(scene, OUTER_TONES), STAKE_OUTLINE_WIDTH),
    ...buildWeavePaths(scene, outer, OUTER_TONES),
  ];
  if (isThumbnail) return paths;
  return [...paths, ...buildGroovePaths(scene, stakeCount), ...buildBorderShadowPaths(scene)];
}
