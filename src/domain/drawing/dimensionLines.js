import { formatBaseSize, formatRimSize } from '../descriptions/design';
import { calculateSidingHeight } from '../dimensions';
import { formatLength } from '../length';
import { clampToRange } from '../numbers';
import { createLine, joinSubpaths } from './pathData';
import { measureBounds } from './sampling';
import { createScene } from './scene';
import { getStakeWidth } from './stakes';
import { getRulingPoint } from './surface';

export const LABEL_METRICS = { fontSize: 17, lineHeight: 18 };

// Advance widths of the annotation font at LABEL_METRICS.fontSize, rounded up.
const CHARACTER_WIDTHS = { m: 10, i: 4, '.': 4, ' ': 4.5, '¼': 14, '½': 14, '¾': 14 };
const DIGIT_WIDTH = 8;
const LABEL_PADDING = 5;
const TICK_RADIUS = 3.5;
const LINE_OFFSET = 11;
const RIM_LABEL_GAP = 2;
const MIN_LINE_LENGTH = 10;
const BOTTOM_INSET = 18;

function measureText(text) {
  return [...text].reduce(
    (width, character) => width + (CHARACTER_WIDTHS[character] ?? DIGIT_WIDTH),
    0,
  );
}

function createLabel(text) {
  const lines = text.split('\n');
  return {
    text,
    width: Math.ceil(Math.max(...lines.map(measureText))) + 2 * LABEL_PADDING,
    height: lines.length * LABEL_METRICS.lineHeight,
  };
}

function positionLabel({ text, width, height }, left, centreY, maxBottom) {
  const top = clampToRange(centreY - height / 2, { min: 0, max: maxBottom - height });
  return { text, frame: { left, top, width, height } };
}

function measureSilhouette(scene) {
  const { wall, rimBounds, borderRadius } = scene;
  const baseBounds = measureBounds(wall);
  const stakeRadius = getStakeWidth(scene) / 2;
  return measureBounds([
    { x: baseBounds.left - stakeRadius, y: baseBounds.top },
    { x: baseBounds.right + stakeRadius, y: baseBounds.bottom },
    { x: rimBounds.left - borderRadius, y: rimBounds.top - borderRadius },
    { x: rimBounds.right + borderRadius, y: rimBounds.bottom + borderRadius },
  ]);
}

// The label interrupts the line, or precedes a line that is too short for it.
function layOutBaseDimension(scene, label, canvas) {
  const { left, right } = measureBounds(scene.wall);
  const y = measureSilhouette(scene).bottom + LINE_OFFSET;
  const armLength = (right - left - label.width) / 2;
  const isInline = armLength >= MIN_LINE_LENGTH || left < label.width;
  const ticks = [left, right].map((x) => createLine(x, y - TICK_RADIUS, x, y + TICK_RADIUS));
  const lines = isInline
    ? [createLine(left, y, left + armLength, y), createLine(right - armLength, y, right, y)]
    : [createLine(left, y, right, y)];
  const isTooShort = isInline ? armLength < 0 : right - left < MIN_LINE_LENGTH;
  return {
    lines: isTooShort ? [] : [...ticks, ...lines],
    label: positionLabel(label, isInline ? left + armLength : left - label.width, y, canvas.height),
  };
}

function layOutSidingDimension(scene, label, maxBottom) {
  const { wall, shape } = scene;
  const edge = wall.reduce((rightmost, ruling) => (ruling.x > rightmost.x ? ruling : rightmost));
  const { startMm, endMm } = shape.bands.siding;
  const [bottom, top] = [startMm, endMm].map((heightMm) => getRulingPoint(edge, heightMm).y);
  const x = measureSilhouette(scene).right + LINE_OFFSET;
  const ticks = [top, bottom].map((y) => createLine(x - TICK_RADIUS, y, x + TICK_RADIUS, y));
  return {
    lines: [...ticks, createLine(x, top, x, bottom)],
    label: positionLabel(label, x + TICK_RADIUS, (top + bottom) / 2, maxBottom),
  };
}

function positionRimLabel(scene, label, maxBottom) {
  const { top, bottom } = scene.rimBounds;
  const left = measureSilhouette(scene).left - RIM_LABEL_GAP - label.width;
  return positionLabel(label, left, (top + bottom) / 2, maxBottom);
}

/** Returns the lines, their labels, and the insets with which to draw the basket between them. */
export function layOutDimensions(design, canvas, units) {
  const sidingLabel = createLabel(`siding\n${formatLength(calculateSidingHeight(design), units)}`);
  const rimLabel = createLabel(`rim\n${formatRimSize(design, units).replace('× ', '×\n')}`);
  const hasFlare = design.flareMm !== 0;
  const insets = {
    left: hasFlare ? rimLabel.width + RIM_LABEL_GAP : 0,
    right: LINE_OFFSET + TICK_RADIUS + sidingLabel.width,
    bottom: BOTTOM_INSET,
  };
  const scene = createScene(design, { ...canvas, insets });
  const base = layOutBaseDimension(scene, createLabel(formatBaseSize(design, units)), canvas);
  const maxBottom = base.label.frame.top;
  const siding = layOutSidingDimension(scene, sidingLabel, maxBottom);
  const rimLabels = hasFlare ? [positionRimLabel(scene, rimLabel, maxBottom)] : [];
  return {
    insets,
    d: joinSubpaths([...base.lines, ...siding.lines]),
    labels: [base.label, siding.label, ...rimLabels],
  };
}
