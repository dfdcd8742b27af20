import { buildCuttingList, scaleCuttingList } from '../../src/domain/cuttingList';
import { listWarnings } from '../../src/domain/warnings';
import { assertProperty } from '../helpers/assertProperty';
import { buildDesign } from '../helpers/buildDesign';
import { designArbitrary } from '../helpers/designArbitrary';

const MUSGROVE_BASKET = {
  diameterMm: 225,
  flareMm: 70,
  structureId: 'randing',
  isWovenInSets: true,
  rounds: 26,
  stakeSizeId: '5ft',
  weaverSizeId: '4ft',
};

function buildList(overrides) {
  return buildCuttingList(buildDesign(overrides));
}

function listRowCounts(overrides) {
  return buildList(overrides).rows.map(({ stage, sizeId, rodCount }) => [stage, sizeId, rodCount]);
}

function findRow(stage, overrides) {
  return buildList(overrides).rows.find((row) => row.stage === stage);
}

describe("Musgrove Willows' round basket", () => {
  it('lists its rods by stage, with one row of spares a size', () => {
    expect(listRowCounts(MUSGROVE_BASKET)).toEqual([
      ['baseSticks', '5ft', 6],
      ['baseWeavers', '4ft', 20],
      ['stakes', '5ft', 24],
      ['upsett', '4ft', 12],
      ['siding', '4ft', 24],
      ['topWale', '4ft', 12],
      ['spares', '5ft', 2],
      ['spares', '4ft', 7],
    ]);
  });

  it('totals 107 rods in two sizes', () => {
    expect(buildList(MUSGROVE_BASKET)).toMatchObject({
      totalRodCount: 107,
      sizeTotals: [
        { sizeId: '4ft', rodCount: 75 },
        { sizeId: '5ft', rodCount: 32 },
      ],
    });
  });

  it('sums the weight ranges of both sizes', () => {
    expect(buildList(MUSGROVE_BASKET).weightKgRange).toEqual({
      min: expect.closeTo(0.587),
      max: expect.closeTo(1.082),
    });
  });

  it('has no warning', () => {
    expect(listWarnings(buildDesign(MUSGROVE_BASKET))).toEqual([]);
  });
});

it('merges the spares of the default design, whose rods are all one size', () => {
  expect(listRowCounts()).toEqual([
    ['baseSticks', '5ft', 6],
    ['baseWeavers', '5ft', 14],
    ['stakes', '5ft', 24],
    ['upsett', '5ft', 12],
    ['siding', '5ft', 58],
    ['topWale', '5ft', 6],
    ['spares', '5ft', 11],
  ]);
});

it('omits the rows that have no rods', () => {
  expect(listRowCounts({ rounds: 11, upsettRoundCount: 0, topWaleRoundCount: 0 })).toEqual([
    ['baseSticks', '5ft', 6],
    ['baseWeavers', '5ft', 14],
    ['stakes', '5ft', 24],
    ['siding', '5ft', 16],
    ['spares', '5ft', 5],
  ]);
});

it.each([
  [{ form: 'round' }, [3, 325, 3, 325]],
  [{ form: 'round', stakes: 25 }, [3, 325, 4, 325]],
  [{ form: 'round', stakes: 8 }, [1, 325, 2, 325]],
  [{ form: 'oval', stakes: 36 }, [3, 375, 6, 275]],
  [{ form: 'oval', stakes: 12 }, [2, 375, 1, 275]],
  [{ form: 'square' }, [7, 325, 0, 325]],
  [{ form: 'square', squareAspectRatio: 1.5 }, [6, 375, 0, 275]],
])('lays out the base sticks of %j', (overrides, expected) => {
  const [lengthwaysCount, lengthwaysLengthMm, crosswaysCount, crosswaysLengthMm] = expected;

  expect(findRow('baseSticks', overrides).layout).toEqual({
    lengthwaysCount,
    lengthwaysLengthMm,
    crosswaysCount,
    crosswaysLengthMm,
  });
});

it('counts the weavers of a square base as a rectangle of randing', () => {
  expect(findRow('baseWeavers', { form: 'square' })).toMatchObject({
    rodCount: 16,
    weaveName: 'randing',
  });
});

it.each([
  ['bow', 9],
  ['side-pair', 4],
])('gives handleId %s %d rods of the stake size', (handleId, rodCount) => {
  expect(findRow('handle', { handleId, stakeSizeId: '6ft' })).toMatchObject({
    sizeId: '6ft',
    rodCount,
  });
});

it('records the shortfall of stakes that are too short', () => {
  expect(findRow('stakes', { rounds: 130 }).shortfallMm).toBe(79);
});

it('gives hazel no weight', () => {
  expect(buildList({ materialId: 'hazel' })).toMatchObject({
    weightKgRange: null,
    sizeTotals: [{ weightKgRange: null }],
  });
});

it('multiplies rod counts and weight, but not the height, for a batch', () => {
  expect(scaleCuttingList(buildList(), 8)).toMatchObject({
    totalRodCount: 1048,
    weightKgRange: { min: expect.closeTo(8.062), max: expect.closeTo(13.1) },
    finishedHeightMm: 329.4,
  });
});

it('survives JSON serialisation for any design', () => {
  assertProperty(designArbitrary, (design) => {
    const cuttingList = buildCuttingList(design);

    expect(JSON.parse(JSON.stringify(cuttingList))).toEqual(cuttingList);
  });
});

it('records a shortfall exactly when the design has the shortStakes warning', () => {
  assertProperty(designArbitrary, (design) => {
    const hasShortfall = buildCuttingList(design).rows.some(({ shortfallMm }) => shortfallMm > 0);

    expect(hasShortfall).toBe(listWarnings(design).includes('shortStakes'));
  });
});
