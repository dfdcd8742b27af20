import { createBasePanel } from './base';
import { sampleRange } from './sampling';
import { getIllumination } from './shading';
import { getRuling } from './surface';
import { countCurves } from './weaveStrokes';

// Keeps the path text under 40 KB at Bench size.
const MAX_STROKE_COUNT = 555;
// The path text of other parts, in strokes.
const STROKE_COSTS = { stake: 2, handle: 70, plait: 40 };
// The extra path text of a stroke that turns a corner.
const CORNER_COST_RATIO = 0.8;
const COARSENING_STEP = 1.06;
const MAX_COARSENESS = 20;
// In points. Crowded stakes are drawn closer, at the cost of fewer rows.
const MIN_COLUMN_PITCHES = { normal: 8.5, buckled: 5 };
const MIN_COLUMN_COUNT = 8;
const THUMBNAIL_PITCH_RATIOS = { row: 0.8, column: 1.15 };
const OUTER_BRIGHTNESS = { ambient: 0.1, direct: 0.72 };
const INNER_BRIGHTNESS = { ambient: 0.16, direct: 0.45, depth: 0.45 };

// The top band stretches to meet the border, which may be drawn thinner than scale.
function listDrawnBands({ shape, ropeRadius, scale }) {
  const { bands, slantRatio, wallHeightMm } = shape;
  const borderStartMm = wallHeightMm - ropeRadius / (scale * slantRatio);
  const wovenBands = Object.values(bands).filter((band) => band.roundCount > 0);
  return wovenBands.map((band, index) => {
    const endMm = index < wovenBands.length - 1 ? band.endMm : Math.max(band.endMm, borderStartMm);
    const stretchRatio = (slantRatio * (endMm - band.startMm)) / (band.endMm - band.startMm);
    return {
      ...band,
      endMm,
      roundCount: Math.round(band.roundCount * stretchRatio),
      isBuckled: shape.isBuckled && band === bands.siding,
      hasGaps: shape.hasGaps && band === bands.siding,
    };
  });
}

function listWallPanels(scene, range, visibleStartMm, lighting) {
  if (!range) return [];
  const { dx, dy } = getRuling(scene.wall, (range.start + range.end) / 2);
  return listDrawnBands(scene)
    .filter((band) => band.endMm > visibleStartMm)
    .map((band) => ({
      ...band,
      surface: scene.wall,
      range,
      visibleStartMm,
      pointsPerMm: Math.hypot(dx, dy),
      columnRatio: 1,
      cornerCount: scene.shape.isRectangular ? 4 : 0,
      ...lighting,
    }));
}

function createOuterLighting() {
  const { ambient, direct } = OUTER_BRIGHTNESS;
  return {
    getBrightness: (normalAngle) => ambient + direct * getIllumination(normalAngle),
    brightnessPerMm: 0,
  };
}

// The inside darkens from the rim downwards. getBrightness is for a height of 0.
function createInnerLighting(wallHeightMm, depthMm) {
  const { ambient, direct, depth } = INNER_BRIGHTNESS;
  const brightnessPerMm = depth / depthMm;
  return {
    getBrightness: (normalAngle) =>
      ambient + direct * getIllumination(normalAngle + Math.PI) - brightnessPerMm * wallHeightMm,
    brightnessPerMm,
  };
}

// How far down the inside of the back wall can be seen over the front wall.
function measureVisibleDepth({ wall, rimBounds, innerRange }) {
  if (!innerRange) return Infinity;
  // Samples the quarter points of innerRange, because a flared wall foreshortens unevenly.
  const slopes = sampleRange(innerRange, 4, (position) => Math.abs(getRuling(wall, position).dy));
  return (rimBounds.bottom - rimBounds.top) / Math.min(...slopes.slice(1, -1));
}

function listPanels(scene) {
  const { wallHeightMm } = scene.shape;
  const depthMm = measureVisibleDepth(scene);
  const innerLighting = createInnerLighting(wallHeightMm, depthMm);
  return [
    listWallPanels(scene, scene.outerRange, 0, createOuterLighting()),
    listWallPanels(scene, scene.innerRange, wallHeightMm - depthMm, innerLighting),
    depthMm > wallHeightMm ? [createBasePanel(scene, wallHeightMm / depthMm)] : [],
  ];
}

function dividePanel(panel, stakeCount, rowCoarseness) {
  const { pattern, startMm, endMm } = panel;
  const length = (endMm - startMm) * panel.pointsPerMm;
  const legibleRowCount = Math.round(length / (pattern.minRowPitch * rowCoarseness));
  const rowCount = Math.max(Math.min(panel.roundCount, legibleRowCount), 1);
  const hiddenRatio = Math.max(panel.visibleStartMm - startMm, 0) / (endMm - startMm);
  return {
    ...panel,
    rowCount,
    firstRowIndex: Math.floor(hiddenRatio * rowCount),
    columnCount: Math.max(Math.round(stakeCount * panel.columnRatio), MIN_COLUMN_COUNT),
    rodThickness: (pattern.thickness * length) / rowCount,
  };
}

// A stroke that bends far is drawn as several, and those at the ends of the range cost more text.
function estimateStrokeCount(panel) {
  const { surface, range, pattern, columnCount, cornerCount = 0, rowCount, firstRowIndex } = panel;
  const totalTurn = surface[surface.length - 1].normalAngle - surface[0].normalAngle;
  const curveCount = countCurves((totalTurn * pattern.length) / columnCount);
  const strokesPerRound =
    columnCount * curveCount + cornerCount * pattern.length * CORNER_COST_RATIO;
  const strokesPerRow = (range.end - range.start) * strokesPerRound + pattern.length + 1;
  return ((rowCount - firstRowIndex) * strokesPerRow * pattern.rodOffsets.length) / pattern.period;
}

function calculateStrokeBudget({ handleId, border }) {
  return (
    MAX_STROKE_COUNT -
    (handleId === 'none' ? 0 : STROKE_COSTS.handle) -
    (border?.kind === 'plait' ? STROKE_COSTS.plait : 0)
  );
}

/** Draws fewer stakes and rows than the design has where they would be illegible or over budget. */
export function layOutPanels(scene) {
  const { shape, scale, isThumbnail } = scene;
  const panelGroups = listPanels(scene);
  const ratios = isThumbnail ? THUMBNAIL_PITCH_RATIOS : { row: 1, column: 1 };
  const perimeter =
    shape.perimeterMm * scale * (1 + (shape.wideningPerMm * shape.stakeHeightMm) / 2);
  const columnPitch = shape.isBuckled ? MIN_COLUMN_PITCHES.buckled : MIN_COLUMN_PITCHES.normal;
  const maxStrokeCount = calculateStrokeBudget(shape);
  for (let coarseness = 1; ; coarseness *= COARSENING_STEP) {
    const legibleCount = Math.floor(perimeter / (columnPitch * ratios.column * coarseness));
    const stakeCount = Math.min(shape.stakeCount, Math.max(legibleCount, MIN_COLUMN_COUNT));
    const [outer, inner, base] = panelGroups.map((panels) =>
      panels.map((panel) => dividePanel(panel, stakeCount, ratios.row * coarseness)),
    );
    const strokeCount = [...outer, ...inner, ...base].reduce(
      (total, panel) => total + estimateStrokeCount(panel),
      stakeCount * STROKE_COSTS.stake,
    );
    if (strokeCount <= maxStrokeCount || coarseness > MAX_COARSENESS) {
      return { outer, inner, base, stakeCount };
    }
  }
}
