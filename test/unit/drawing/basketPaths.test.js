import { BORDERS } from '../../../src/content/borders';
import { MATERIALS, STRUCTURES } from '../../../src/content/library';
import { FORMS, HANDLES } from '../../../src/domain/design';
import { buildBasketPaths } from '../../../src/domain/drawing/basketPaths';
import { layOutPanels } from '../../../src/domain/drawing/panels';
import { createScene } from '../../../src/domain/drawing/scene';
import { WILLOW_TONES } from '../../../src/styles/willowTones';
import { buildDesign } from '../../helpers/buildDesign';
import { measurePathBounds } from '../../helpers/pathBounds';

const CANVAS = { width: 356, height: 215 };

function buildPaths(overrides) {
  return buildBasketPaths(buildDesign(overrides), CANVAS);
}

function buildScene(overrides, progress) {
  return createScene(buildDesign(overrides), { ...CANVAS, progress });
}

it('returns equal paths for equal designs', () => {
  expect(buildPaths({})).toEqual(buildPaths({}));
});

it.each([
  ['form', FORMS],
  ['structureId', STRUCTURES],
  ['borderId', BORDERS],
  ['handleId', HANDLES],
])('draws each %s differently', (field, options) => {
  const drawings = options.map(({ id }) => JSON.stringify(buildPaths({ [field]: id })));

  expect(new Set(drawings).size).toBe(options.length);
});

it('draws randing differently when isWovenInSets is true', () => {
  const randing = { structureId: 'randing' };

  expect(buildPaths({ ...randing, isWovenInSets: true })).not.toEqual(buildPaths(randing));
});

it('ignores isWovenInSets for pairing', () => {
  expect(buildPaths({ isWovenInSets: true })).toEqual(buildPaths({}));
});

it.each(MATERIALS)('has a colour for every tone of $id', ({ id }) => {
  const colors = buildPaths({ materialId: id })
    .flatMap(({ fillTone, strokeTone }) => [fillTone, strokeTone])
    .filter((tone) => tone !== undefined)
    .map((tone) => WILLOW_TONES[id][tone]);

  expect(colors).not.toContain(undefined);
});

it('draws 80 mm by 400 rounds at least 12 times as tall as it is wide', () => {
  const { width, height } = measurePathBounds(
    buildPaths({ diameterMm: 80, rounds: 400 }).filter(({ strokeTone }) => strokeTone),
  );

  expect(height / width).toBeGreaterThan(12);
});

it('draws 800 mm by 1 round at least twice as wide as it is tall', () => {
  const { width, height } = measurePathBounds(buildPaths({ diameterMm: 800, rounds: 1 }));

  expect(width / height).toBeGreaterThan(2);
});

it.each(['round', 'square'])('shows the outside of half of a straight %s wall', (form) => {
  const { outerRange } = buildScene({ form });

  expect(outerRange.end - outerRange.start).toBeCloseTo(0.5);
});

it('shows only the inside of a nearly flat wall', () => {
  expect(buildScene({ rounds: 1, flareMm: 400 }).outerRange).toBeNull();
});

it('draws all 24 stakes of the default design', () => {
  expect(layOutPanels(buildScene({})).stakeCount).toBe(24);
});

it('draws one row for each of 10 rounds', () => {
  const scene = buildScene({ rounds: 10, upsettRoundCount: 0, topWaleRoundCount: 0 });

  expect(layOutPanels(scene).outer).toMatchObject([{ rowCount: 10 }]);
});

it.each([
  [14, { hasGaps: true, isBuckled: false }],
  [24, { hasGaps: false, isBuckled: false }],
  [44, { hasGaps: false, isBuckled: true }],
])('distorts the siding of %i stakes as %j', (stakes, expected) => {
  const [, siding] = layOutPanels(buildScene({ stakes })).outer;

  expect(siding).toMatchObject(expected);
});

it('draws the base only when the wall does not hide it', () => {
  expect(layOutPanels(buildScene({ form: 'tray', rounds: 3 })).base).toHaveLength(1);
  expect(layOutPanels(buildScene({})).base).toHaveLength(0);
});

it.each([
  ['base', 0, 0],
  ['stakes', 0, 0],
  ['upsett', 2, 16.8],
  ['siding', 10, 99.6],
  ['siding', 50, 363.6],
  ['topWale', 1, 306],
])('at stage %s with roundCount %i has a wall of %d mm', (stageId, roundCount, expected) => {
  expect(buildScene({}, { stageId, roundCount }).shape.wallHeightMm).toBeCloseTo(expected);
});

it('keeps one scale from the bare stakes to 10 rounds past the plan', () => {
  const { scale } = buildScene({}, { stageId: 'stakes', roundCount: 0 });

  expect(buildScene({}, { stageId: 'siding', roundCount: 50 }).scale).toBe(scale);
});

it('adds the handles at the handle stage', () => {
  const design = { handleId: 'side-pair' };

  expect(buildScene(design, { stageId: 'border', roundCount: 0 }).arches).toHaveLength(0);
  expect(buildScene(design, { stageId: 'handle', roundCount: 0 }).arches).toHaveLength(2);
});
