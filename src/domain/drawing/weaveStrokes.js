// A panel is one weave on part of a surface:
// { surface, range, pattern, startMm, endMm, rowCount, columnCount, getBrightness, ... }.
import { getNoise, sampleRange } from './sampling';
import { getNormalAngle, getRuling, getRulingVertex } from './surface';

const UNBOUNDED_RANGE = { start: -Infinity, end: Infinity };
const MAX_CURVE_ANGLE = 1;
const MIN_VISIBLE_LENGTH = 0.3;
// Below this ratio of its thickness, both edges of a stroke share one vertex.
const MAX_TIP_TAPER_RATIO = 0.001;
// The outline supplies the rest of a rod's thickness.
const FILL_RATIO = 0.86;
// How far, in points, the middle of a stroke stands out from the wall.
const RELIEF = 1;
// The rods of a slew converge by this ratio towards the ends of a stroke.
const STACK_TAPER = 0.45;
const ROD_COLUMNS = { length: 7, stagger: 3 };
const SPIRAL = { shade: 0.26, rowsPerColumn: 2, phasePerRow: 0.55 };
const BRIGHTNESS_NOISE = { rod: 0.17, stroke: 0.07 };
const BUCKLE = { amplitude: 0.5, waveCount: 6, phasePerRow: 0.3 };
const GAPS = { thicknessRatio: 0.72, rowNoise: 0.28 };

/** The number of quadratic curves that follow a bend of turnAngle radians closely. */
export function countCurves(turnAngle) {
  return 1 + Math.floor(turnAngle / MAX_CURVE_ANGLE);
}

function measureTurn(startAngle, endAngle) {
  // Reduces turn to the range 0 to π, since normalAngle wraps at the end of the surface.
  return Math.acos(Math.cos(endAngle - startAngle));
}

// Samples the part of a column's stroke that lies in the range. offset runs from -1 to 1 along it.
function sampleColumn({ surface, range, pattern, columnCount, isClosed }, columnIndex) {
  const limits = isClosed ? UNBOUNDED_RANGE : range;
  const halfLength = pattern.length / 2;
  const centre = columnIndex + Math.round(pattern.length) / 2;
  const start = Math.max((centre - halfLength) / columnCount, limits.start);
  const end = Math.min((centre + halfLength) / columnCount, limits.end);
  if ((end - start) * columnCount < MIN_VISIBLE_LENGTH) return null;

  // The sharper half decides, because a square corner can lie within either half.
  const middleAngle = getNormalAngle(surface, (start + end) / 2);
  const halfTurn = Math.max(
    measureTurn(getNormalAngle(surface, start), middleAngle),
    measureTurn(middleAngle, getNormalAngle(surface, end)),
  );
  const curveCount = countCurves(2 * halfTurn);
  return sampleRange({ start, end }, 2 * curveCount, (position) => {
    const offset = (position * columnCount - centre) / halfLength;
    const taperRatio = 1 - offset * offset;
    const ruling = getRuling(surface, position);
    ruling.x -= RELIEF * taperRatio * Math.cos(ruling.normalAngle);
    const stackRatio = 1 - STACK_TAPER * offset * offset;
    return { ruling, offset, taperRatio, stackRatio, isTip: taperRatio < MAX_TIP_TAPER_RATIO };
  });
}

function getRowDisplacement(panel, columnIndex, rowIndex) {
  if (panel.isBuckled) {
    const fade = Math.sin((Math.PI * rowIndex) / panel.rowCount);
    const phase = (2 * Math.PI * BUCKLE.waveCount * columnIndex) / panel.columnCount;
    return BUCKLE.amplitude * fade * Math.sin(phase + rowIndex * BUCKLE.phasePerRow);
  }
  return GAPS.rowNoise * getNoise(columnIndex, rowIndex);
}

// A rod keeps its shade for several strokes. In sets, the rods form bands that climb the wall.
function getRodShade(pattern, columnIndex, row) {
  if (pattern.isSpiral) {
    return SPIRAL.shade * Math.sin((row - SPIRAL.rowsPerColumn * columnIndex) * SPIRAL.phasePerRow);
  }
  const rodIndex = Math.floor((columnIndex + ROD_COLUMNS.stagger * row) / ROD_COLUMNS.length);
  return BRIGHTNESS_NOISE.rod * getNoise(rodIndex, row);
}

function traceRod(samples, centreMm, riseMm, stackOffsetMm, radiusMm, brightness) {
  const upperEdge = new Array(samples.length);
  const lowerEdge = new Array(samples.length);
  for (let index = 0; index < samples.length; index += 1) {
    const { ruling, offset, taperRatio, stackRatio, isTip } = samples[index];
    const halfWidthMm = radiusMm * taperRatio;
    const axisMm = Math.max(centreMm + riseMm * offset + stackOffsetMm * stackRatio, halfWidthMm);
    const upperVertex = getRulingVertex(ruling, axisMm + halfWidthMm);
    upperEdge[index] = upperVertex;
    lowerEdge[index] = isTip ? upperVertex : getRulingVertex(ruling, axisMm - halfWidthMm);
  }
  return { upperEdge, lowerEdge, brightness };
}

// One stroke for each row that passes in front of the column. rodOffset selects a rod of a slew.
function addColumnRods(rods, panel, { columnIndex, samples, rodOffset }) {
  const { pattern, rowCount, firstRowIndex, startMm, endMm, brightnessPerMm } = panel;
  const { period, isSlantAlternating } = pattern;
  const rowMm = (endMm - startMm) / rowCount;
  const thickness = pattern.thickness * (panel.hasGaps ? GAPS.thicknessRatio : 1);
  const radiusMm = (thickness * FILL_RATIO * rowMm) / 2;
  const slantMm = (pattern.slant * rowMm) / 2;
  const stackOffsetMm = rodOffset * rowMm;
  const isDisplaced = panel.isBuckled || panel.hasGaps;
  const { ruling } = samples[(samples.length - 1) / 2];
  const columnBrightness = panel.getBrightness(ruling.normalAngle);
  for (let rowIndex = firstRowIndex; rowIndex < rowCount; rowIndex += 1) {
    if ((columnIndex + rowIndex) % period !== 0) continue;
    const displacement = isDisplaced ? getRowDisplacement(panel, columnIndex, rowIndex) : 0;
    const centreMm = startMm + (rowIndex + 0.5 + displacement) * rowMm;
    const riseMm = isSlantAlternating && rowIndex % 2 === 1 ? -slantMm : slantMm;
    const brightness =
      columnBrightness +
      brightnessPerMm * centreMm +
      getRodShade(pattern, columnIndex, rowIndex + rodOffset) +
      BRIGHTNESS_NOISE.stroke * getNoise(rowIndex, columnIndex);
    rods.push(traceRod(samples, centreMm, riseMm, stackOffsetMm, radiusMm, brightness));
  }
}

/** Returns { upperEdge, lowerEdge, brightness } for each stroke of the panels. */
export function buildPanelRods(panels) {
  const rods = [];
  for (const panel of panels) {
    const { range, pattern, columnCount, isClosed } = panel;
    const firstIndex = isClosed ? 0 : Math.floor(range.start * columnCount - pattern.length);
    for (let columnIndex = firstIndex; columnIndex < range.end * columnCount; columnIndex += 1) {
      const samples = sampleColumn(panel, columnIndex);
      if (!samples) continue;
      for (const rodOffset of pattern.rodOffsets) {
        addColumnRods(rods, panel, { columnIndex, samples, rodOffset });
      }
    }
  }
  return rods;
}
