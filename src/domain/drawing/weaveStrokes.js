// A panel is one weave on part of a surface:
// { surface, range, pattern, startMm, endMm, rowCount, columnCount, getBrightness, ... }.
import { createStrip } from './pathData';
import { getNoise, sampleRange } from './sampling';
import { getRuling, getRulingVertex } from './surface';

const MAX_CURVE_ANGLE = 1;
const MIN_VISIBLE_LENGTH = 0.3;
// The outline supplies the rest of a rod's thickness.
const FILL_RATIO = 0.86;
// How far, in points, the middle of a stroke stands out from the wall.
const RELIEF = 1;
const STACK_TAPER = 0.45;
const COLUMNS_PER_ROD = 7;
const BRIGHTNESS_NOISE = { rod: 0.17, stroke: 0.07 };
const BUCKLE = { amplitude: 0.55, waveCount: 7, phasePerRow: 0.3 };
const GAPS = { thicknessRatio: 0.6, rowNoise: 0.28 };

// Samples the part of a column's stroke that lies in the range. offset runs from -1 to 1 along it.
function sampleColumn({ surface, range, pattern, columnCount }, columnIndex) {
  const halfLength = pattern.length / 2;
  const centre = columnIndex + Math.round(pattern.length) / 2;
  const start = Math.max((centre - halfLength) / columnCount, range.start);
  const end = Math.min((centre + halfLength) / columnCount, range.end);
  if ((end - start) * columnCount < MIN_VISIBLE_LENGTH) return null;

  const turn = getRuling(surface, end).normalAngle - getRuling(surface, start).normalAngle;
  const curveCount = 1 + Math.floor(Math.acos(Math.cos(turn)) / MAX_CURVE_ANGLE);
  return sampleRange({ start, end }, 2 * curveCount, (position) => {
    const offset = (position * columnCount - centre) / halfLength;
    const fullness = 1 - offset * offset;
    const ruling = getRuling(surface, position);
    ruling.x -= RELIEF * fullness * Math.cos(ruling.normalAngle);
    return { ruling, offset, fullness };
  });
}

function getRowDisplacement(panel, columnIndex, rowIndex) {
  if (panel.isBuckled) {
    const fade = Math.sin((Math.PI * (rowIndex + 0.5)) / panel.rowCount);
    const phase = (2 * Math.PI * BUCKLE.waveCount * columnIndex) / panel.columnCount;
    return BUCKLE.amplitude * fade * Math.sin(phase + rowIndex * BUCKLE.phasePerRow);
  }
  return panel.hasGaps ? GAPS.rowNoise * getNoise(columnIndex, rowIndex) : 0;
}

function traceStroke(samples, centreMm, riseMm, stackOffsetMm, radiusMm) {
  const upperEdge = [];
  const lowerEdge = [];
  for (let index = 0; index < samples.length; index += 1) {
    const { ruling, offset, fullness } = samples[index];
    const axisMm = centreMm + riseMm * offset + stackOffsetMm * (1 - STACK_TAPER * offset * offset);
    upperEdge.push(getRulingVertex(ruling, axisMm + radiusMm * fullness));
    lowerEdge.push(getRulingVertex(ruling, axisMm - radiusMm * fullness));
  }
  return createStrip(upperEdge, lowerEdge.reverse());
}

function buildColumnRods(panel, columnIndex, samples) {
  const { pattern, rowCount, startMm, endMm } = panel;
  const rowMm = (endMm - startMm) / rowCount;
  const thickness = pattern.thickness * (panel.hasGaps ? GAPS.thicknessRatio : 1);
  const radiusMm = (thickness * FILL_RATIO * rowMm) / 2;
  const { ruling } = samples[(samples.length - 1) / 2];
  const rods = [];
  for (let rowIndex = panel.firstRowIndex; rowIndex < rowCount; rowIndex += 1) {
    if ((columnIndex + rowIndex) % pattern.period !== 0) continue;
    const row = rowIndex + 0.5 + getRowDisplacement(panel, columnIndex, rowIndex);
    const centreMm = startMm + row * rowMm;
    const direction = pattern.isSlantAlternating && rowIndex % 2 === 1 ? -1 : 1;
    const riseMm = (direction * pattern.slant * rowMm) / 2;
    const rodIndex = Math.floor((columnIndex + 3 * rowIndex) / COLUMNS_PER_ROD);
    for (const rodOffset of pattern.rodOffsets) {
      rods.push({
        subpath: traceStroke(samples, centreMm, riseMm, rodOffset * rowMm, radiusMm),
        brightness:
          panel.getBrightness(ruling.normalAngle, centreMm) +
          BRIGHTNESS_NOISE.rod * getNoise(rodIndex, rowIndex + rodOffset) +
          BRIGHTNESS_NOISE.stroke * getNoise(rowIndex, columnIndex),
      });
    }
  }
  return rods;
}

export function buildPanelRods(panel) {
  const { range, pattern, columnCount } = panel;
  const firstIndex = Math.floor(range.start * columnCount - pattern.length);
  const rods = [];
  for (let index = firstIndex; index < range.end * columnCount; index += 1) {
    const samples = sampleColumn(panel, index);
    if (samples) rods.push(...buildColumnRods(panel, index, samples));
  }
  return rods;
}
