import { findValidStakeRange } from '../../src/domain/stakeRange';
import { listWarnings } from '../../src/domain/warnings';
import { assertProperty } from '../helpers/assertProperty';
import { buildDesign } from '../helpers/buildDesign';
import { designArbitrary } from '../helpers/designArbitrary';

it.each([
  [{ stakes: 43 }, []],
  [{ stakes: 44 }, ['buckle']],
  [{ stakes: 40, flareMm: -40 }, ['buckle']],
  [{ stakes: 15 }, []],
  [{ stakes: 14 }, ['gap']],
  [{ flareMm: 165 }, ['gap']],
  [{ structureId: 'randing' }, ['oddStakeCount']],
  [{ structureId: 'randing', stakes: 25 }, []],
  [{ structureId: 'randing', isWovenInSets: true }, []],
  [{ form: 'square', stakes: 25 }, ['evenStakeCount']],
  [{ form: 'oval', stakes: 25 }, []],
  [{ structureId: 'slewing' }, ['chasingRequired']],
  [{ structureId: 'slewing', isWovenInSets: true }, []],
  [{ rounds: 118 }, []],
  [{ rounds: 119 }, ['shortStakes']],
  [{ weaverSizeId: '6ft' }, ['thickWeavers']],
  [{ form: 'tray', rounds: 12 }, []],
  [{ form: 'tray', rounds: 13 }, ['deepTray']],
])('lists the warnings of %j as %j', (overrides, expected) => {
  expect(listWarnings(buildDesign(overrides))).toEqual(expected);
});

it('reports buckle at a spacing of 17.95 mm, which rounds to the 18 mm limit', () => {
  expect(listWarnings(buildDesign({ diameterMm: 200, stakes: 35 }))).toEqual(['buckle']);
});

it('reports shortStakes when only the base sticks exceed the usable length', () => {
  const design = buildDesign({
    diameterMm: 700,
    stakes: 96,
    rounds: 1,
    stakeSizeId: '3ft',
    weaverSizeId: '3ft',
  });

  expect(listWarnings(design)).toEqual(['shortStakes']);
});

it('lists simultaneous warnings in a fixed order', () => {
  const design = buildDesign({
    form: 'tray',
    diameterMm: 100,
    flareMm: 400,
    stakes: 25,
    rounds: 200,
    weaverSizeId: '8ft',
  });

  expect(listWarnings(design)).toEqual([
    'buckle',
    'gap',
    'evenStakeCount',
    'shortStakes',
    'thickWeavers',
    'deepTray',
  ]);
});

describe('findValidStakeRange', () => {
  it.each([
    [{}, { min: 15, max: 43 }],
    [{ flareMm: 90 }, { min: 20, max: 43 }],
    [{ structureId: 'randing' }, { min: 15, max: 37 }],
    [{ diameterMm: 80 }, { min: 8, max: 13 }],
    [{ diameterMm: 800 }, { min: 47, max: 96 }],
    [{ diameterMm: 80, flareMm: 400 }, null],
  ])('gives %j the range %j', (overrides, expected) => {
    expect(findValidStakeRange(buildDesign(overrides))).toEqual(expected);
  });

  it('contains a stake count exactly when it has neither buckle nor gap', () => {
    assertProperty(designArbitrary, (design) => {
      const range = findValidStakeRange(design);
      const isInRange = range !== null && design.stakes >= range.min && design.stakes <= range.max;
      const warnings = listWarnings(design);

      expect(isInRange).toBe(!warnings.includes('buckle') && !warnings.includes('gap'));
    });
  });
});
