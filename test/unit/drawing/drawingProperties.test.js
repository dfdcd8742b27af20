import * as fc from 'fast-check';

import { buildBasketPaths } from '../../../src/domain/drawing/basketPaths';
import { layOutDimensions } from '../../../src/domain/drawing/dimensionLines';
import { assertProperty } from '../../helpers/assertProperty';
import { buildDesign } from '../../helpers/buildDesign';
import { mixedDesignArbitrary } from '../../helpers/designArbitrary';
import { measurePathBounds } from '../../helpers/pathBounds';

const BENCH_CANVAS = { width: 356, height: 215 };
const RUN_COUNT = 30;
// The Svg, its group, the dimension path and three labels complete the 40 elements.
const MAX_PATH_COUNT = 34;
const FINITE_PATH_PATTERN = /^m[mlqz\d. -]+$/;
const EXTREME_DESIGNS = [
  { diameterMm: 80, rounds: 400 },
  { diameterMm: 800, rounds: 1 },
  { stakes: 8 },
  { stakes: 96, borderId: 'plait', handleId: 'side-pair' },
  { diameterMm: 80, rounds: 1, flareMm: 400 },
  { diameterMm: 80, rounds: 1, flareMm: -40, upsettRoundCount: 0, topWaleRoundCount: 0 },
].map((overrides) => buildDesign(overrides));

const progressArbitrary = fc.record({
  stageId: fc.constantFrom('base', 'stakes', 'upsett', 'siding', 'topWale', 'border', 'finish'),
  roundCount: fc.nat(999),
});

function assertForDesigns(arbitrary, extremeCaseValue, assertDesign) {
  EXTREME_DESIGNS.forEach((design) => assertDesign(design, extremeCaseValue));
  assertProperty(fc.tuple(mixedDesignArbitrary, arbitrary), (values) => assertDesign(...values), {
    runCount: RUN_COUNT,
  });
}

function joinPathText(paths) {
  return paths.map(({ d }) => d).join('');
}

function isInsideCanvas({ left, top, right, bottom }, { width, height }) {
  return left >= 0 && top >= 0 && right <= width && bottom <= height;
}

function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

it('takes at most 40 elements and 40 KB of path text at Bench size', () => {
  assertForDesigns(fc.constantFrom('mm', 'in'), 'mm', (design, units) => {
    const dimensions = layOutDimensions(design, BENCH_CANVAS, units);
    const paths = buildBasketPaths(design, { ...BENCH_CANVAS, insets: dimensions.insets });

    expect(paths.length).toBeLessThanOrEqual(MAX_PATH_COUNT);
    expect(joinPathText([...paths, dimensions]).length).toBeLessThanOrEqual(40_000);
  });
});

it('takes at most nine paths as a thumbnail', () => {
  assertForDesigns(fc.integer({ min: 40, max: 88 }), 88, (design, size) => {
    expect(buildBasketPaths(design, { width: size, height: size }).length).toBeLessThanOrEqual(9);
  });
});

it('writes only finite numbers for any canvas, including an empty one', () => {
  const canvasArbitrary = fc.record(
    { width: fc.nat(900), height: fc.nat(900), progress: progressArbitrary },
    { requiredKeys: ['width', 'height'] },
  );

  assertForDesigns(canvasArbitrary, { width: 0, height: 0 }, (design, canvas) => {
    const paths = buildBasketPaths(design, canvas);

    expect(joinPathText(paths)).toMatch(FINITE_PATH_PATTERN);
    expect(paths.every(({ strokeWidth = 0 }) => Number.isFinite(strokeWidth))).toBe(true);
  });
});

it('stays inside the canvas at any progress', () => {
  assertForDesigns(progressArbitrary, undefined, (design, progress) => {
    const bounds = measurePathBounds(buildBasketPaths(design, { ...BENCH_CANVAS, progress }));

    expect(isInsideCanvas(bounds, BENCH_CANVAS)).toBe(true);
  });
});

it.each(['mm', 'in'])('keeps labels in %s inside the canvas and clear of everything', (units) => {
  const canvasArbitrary = fc.record({
    width: fc.integer({ min: 280, max: 640 }),
    height: fc.integer({ min: 96, max: 400 }),
  });

  assertForDesigns(canvasArbitrary, { width: 280, height: 96 }, (design, canvas) => {
    const { labels, insets } = layOutDimensions(design, canvas, units);
    const paths = buildBasketPaths(design, { ...canvas, insets });
    const basketBounds = measurePathBounds(paths.filter(({ strokeTone }) => strokeTone));
    const labelBounds = labels.map(({ frame: { left, top, width, height } }) => ({
      left,
      top,
      right: left + width,
      bottom: top + height,
    }));

    labelBounds.forEach((bounds, index) => {
      const otherBounds = [basketBounds, ...labelBounds.slice(index + 1)];
      expect(isInsideCanvas(bounds, canvas)).toBe(true);
      expect(otherBounds.filter((other) => hasOverlap(bounds, other))).toEqual([]);
    });
  });
});
