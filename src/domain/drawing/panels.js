import { createBasePanel } from './basePaths';
import { measureBounds } from './sampling';
import { getIllumination } from './shading';
import { getRuling, getRulingPoint } from './surface';

// Keeps the path text under 40 KB.
const MAX_STROKE_COUNT = 640;
const COARSENING_STEP = 1.06;
const MIN_COLUMN_PITCH = 5;
const MIN_COLUMN_COUNT = 8;
const THUMBNAIL_PITCH_RATIOS = { row: 0.85, column: 1.5 };
const OUTER_BRIGHTNESS = { ambient: 0.08, direct: 0.72 };
const INNER_BRIGHTNESS = { ambient: 0.25, direct: 0.45, depth: 0.4 };

function listWallPanels(scene, range, visibleStartMm, getBrightness) {
  if (!range) return [];
  const { bands, isBuckled, hasGaps } = scene.shape;
  const { dx, dy } = getRuling(scene.wall, (range.start + range.end) / 2);
  return Object.values(bands)
    .filter((band) => band.roundCount > 0 && band.endMm > visibleStartMm)
    .map((band) => ({
      ...band,
      surface: scene.wall,
      range,
      visibleStartMm,
      pointsPerMm: Math.hypot(dx, dy),
      columnRatio: 1,
      isBuckled: isBuckled && band === bands.siding,
      hasGaps: hasGaps && band === bands.siding,
      getBrightness,
    }));
}

function getOuterBrightness(normalAngle) {
  return OUTER_BRIGHTNESS.ambient + OUTER_BRIGHTNESS.direct * getIllumination(normalAngle);
}

// How far down the inside of the back wall can be seen over the front wall.
function measureVisibleDepth({ wall, shape, innerRange }) {
  if (!innerRange) return Infinity;
  const opening = measureBounds(wall.map((ruling) => getRulingPoint(ruling, shape.wallHeightMm)));
  const { dy } = getRuling(wall, (innerRange.start + innerRange.end) / 2);
  return (opening.bottom - opening.top) / Math.abs(dy);
}

function listPanels(scene) {
  const { wallHeightMm } = scene.shape;
  const depthMm = measureVisibleDepth(scene);
  const getInnerBrightness = (normalAngle, heightMm) =>
    INNER_BRIGHTNESS.ambient +
    INNER_BRIGHTNESS.direct * getIllumination(normalAngle + Math.PI) -
    (INNER_BRIGHTNESS.depth * (wallHeightMm - heightMm)) / depthMm;
  return [
    listWallPanels(scene, scene.outerRange, 0, getOuterBrightness),
    listWallPanels(scene, scene.innerRange, wallHeightMm - depthMm, getInnerBrightness),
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

function estimateStrokeCount({ range, pattern, columnCount, rowCount, firstRowIndex }) {
  const strokesPerRow = (range.end - range.start) * columnCount + 1.5 * pattern.length;
  return ((rowCount - firstRowIndex) * strokesPerRow * pattern.rodOffsets.length) / pattern.period;
}

// Draws fewer stakes and rows than the design has where they would be illegible or over budget.
export function layOutPanels(scene) {
  const { shape, scale, isThumbnail } = scene;
  const panelGroups = listPanels(scene);
  const ratios = isThumbnail ? THUMBNAIL_PITCH_RATIOS : { row: 1, column: 1 };
  const perimeter =
    shape.perimeterMm * scale * (1 + (shape.wideningPerMm * shape.stakeHeightMm) / 2);
  for (let coarseness = 1; ; coarseness *= COARSENING_STEP) {
    const legibleCount = Math.floor(perimeter / (MIN_COLUMN_PITCH * ratios.column * coarseness));
    const stakeCount = Math.min(shape.stakeCount, Math.max(legibleCount, MIN_COLUMN_COUNT));
    const [outer, inner, base] = panelGroups.map((panels) =>
      panels.map((panel) => dividePanel(panel, stakeCount, ratios.row * coarseness)),
    );
    const strokeCount = [...outer, ...inner, ...base].reduce(
      (total, panel) => total + estimateStrokeCount(panel),
      0,
    );
    if (!(strokeCount > MAX_STROKE_COUNT)) return { outer, inner, base, stakeCount };
  }
}
