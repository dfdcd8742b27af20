import { GLOSSARY_TERMS } from '../../src/content/glossary';
import { buildCuttingList } from '../../src/domain/cuttingList';
import { describeCuttingRow } from '../../src/domain/descriptions/cuttingList';
import {
  describeMaterial,
  describeSetWeaving,
  describeShapeAndFinish,
  describeWeave,
  listDesignSettings,
} from '../../src/domain/descriptions/design';
import { describeFix } from '../../src/domain/descriptions/fixes';
import {
  describeWeightRange,
  formatQuantity,
  formatSoakRange,
} from '../../src/domain/descriptions/quantities';
import { explainResult } from '../../src/domain/descriptions/results';
import { describeWarning } from '../../src/domain/descriptions/warnings';
import { findWarningFixes } from '../../src/domain/warningFixes';
import { listWarnings } from '../../src/domain/warnings';
import { assertProperty } from '../helpers/assertProperty';
import { buildDesign } from '../helpers/buildDesign';
import { designArbitrary } from '../helpers/designArbitrary';

const RESULT_KEYS = ['spacingMm', 'heightMm', 'stakeRods', 'weaverRods', 'totalRods'];

describe('describeWarning', () => {
  it.each([
    ['buckle', { structureId: 'randing', stakes: 41 }, 'mm', 'Stakes closer than 21 mm'],
    ['buckle', { stakes: 44 }, 'in', 'Stakes closer than 0.71 in'],
    ['buckle', { materialId: 'rush' }, 'mm', 'Stakes too close together'],
    ['gap', { flareMm: 200 }, 'mm', 'Rim stakes over 54 mm apart'],
    ['shortStakes', { rounds: 130 }, 'mm', 'Stakes need 1299 mm of sound rod'],
    ['thickWeavers', { weaverSizeId: '7ft' }, 'mm', '7 ft weavers on 5 ft stakes'],
    ['deepTray', { form: 'tray' }, 'mm', 'Sides higher than 83.3 mm'],
  ])('gives the reason for %s on %j in %s', (code, overrides, units, expected) => {
    expect(describeWarning(code, buildDesign(overrides), units).reason).toBe(expected);
  });

  it.each(['mm', 'in'])('keeps every reason within 34 characters in %s', (units) => {
    assertProperty(designArbitrary, (design) => {
      const reasons = listWarnings(design).map(
        (code) => describeWarning(code, design, units).reason,
      );

      expect(reasons.filter((reason) => reason.length > 34)).toEqual([]);
    });
  });
});

it.each([
  [{ stakes: 37 }, 'Use 37', 'Use 37 stakes'],
  [{ stakes: 36, isWovenInSets: true }, '36 in sets', 'Use 36 stakes, woven in sets'],
  [{ isWovenInSets: true }, 'Use sets', 'Weave in sets (French randing)'],
  [{ stakeSizeId: '6ft' }, 'Use 6 ft', 'Use 6 ft stakes'],
  [{ stakeSizeId: '6ft', stakes: 23 }, '23 of 6 ft', 'Use 23 stakes of 6 ft'],
  [
    { stakeSizeId: '4ft', weaverSizeId: '4ft' },
    'Use 4 ft (lower)',
    'Use 4 ft stakes and weavers (height becomes 108 mm)',
  ],
  [{ weaverSizeId: '3ft' }, 'Use 3 ft (lower)', 'Use 3 ft weavers (height becomes 84 mm)'],
  [{ flareMm: -20 }, '230 mm rim', 'Narrow the rim to 230 mm'],
  [{ diameterMm: 255 }, '255 mm base', 'Widen the base to 255 mm'],
  [{ rounds: 12 }, '12 rounds', 'Weave 12 rounds (height becomes 43.2 mm)'],
])('labels the fix %j', (fix, shortLabel, label) => {
  expect(describeFix(buildDesign({ structureId: 'randing' }), fix, 'mm')).toEqual({
    shortLabel,
    label,
  });
});

it.each([
  ['spacingMm', '785.4 mm ÷ 24 stakes ≈ 32.7 mm, centre to centre.'],
  ['heightMm', '40 rounds × 6.6 mm ≈ 264 mm of siding.'],
  [
    'stakeRods',
    'Each stake needs 125 mm in the base, 264 mm up the side and 300 mm to finish: 689 mm.',
  ],
  ['weaverRods', '40 rounds × 1759.3 mm ÷ 1220 mm, rounded up, is 58 rods.'],
  ['totalRods', '24 stake rods + 58 weaver rods = 82 rods.'],
])("explains %s with the design's numbers", (resultKey, expectedLine) => {
  expect(explainResult(resultKey, buildDesign(), 'mm').lines).toContain(expectedLine);
});

describe('design descriptions', () => {
  it.each([
    [{}, 'Straight sides, three-behind-one, no handle'],
    [{ flareMm: 90, borderId: 'plait', handleId: 'bow' }, 'Rim 340 mm, plait, bow handle'],
  ])('summarises the shape and finish of %j', (overrides, expected) => {
    expect(describeShapeAndFinish(buildDesign(overrides), 'mm')).toBe(expected);
  });

  it.each([
    [{}, 'Buff willow, 5 ft'],
    [{ weaverSizeId: '4ft' }, 'Buff willow, 5 ft and 4 ft'],
    [{ materialId: 'rush' }, 'Unknown material'],
  ])('names the material of %j', (overrides, expected) => {
    expect(describeMaterial(buildDesign(overrides))).toBe(expected);
  });

  it.each([
    ['pairing', 'Pairing'],
    ['randing', 'French randing'],
    ['slewing', 'Double French randing'],
    ['fitching', 'Unknown weave'],
  ])('names %s with isWovenInSets as %j', (structureId, expected) => {
    expect(describeWeave(buildDesign({ structureId, isWovenInSets: true }))).toBe(expected);
  });

  it('states how many rounds a set weaves', () => {
    expect(describeSetWeaving(buildDesign({ structureId: 'randing' }))).toBe(
      'French randing: a set of 24 rods weaves about 34 rounds',
    );
  });

  it('lists the settings of a design with an unknown materialId', () => {
    expect(listDesignSettings(buildDesign({ materialId: 'rush', form: 'oval' }), 'mm')).toEqual(
      expect.arrayContaining([
        { label: 'Material', value: 'Unknown' },
        { label: 'Length × width', value: '300 × 200 mm' },
      ]),
    );
  });
});

it.each([
  ['round', 'Thickest butts, cut to 325 mm and threaded 3 through 3'],
  ['oval', 'Thickest butts, 2 cut to 375 mm and threaded through 4 of 275 mm'],
  ['square', 'Thickest butts, cut to 325 mm and laid 7 side by side'],
])('describes the base sticks of form %s', (form, expected) => {
  const [baseStickRow] = buildCuttingList(buildDesign({ form })).rows;

  expect(describeCuttingRow(baseStickRow, 'mm').detail).toBe(expected);
});

it.each([
  [{ min: 1.008, max: 1.638 }, 'mm', '1.0–1.6 kg'],
  [{ min: 1.008, max: 1.638 }, 'in', '2.2–3.6 lb'],
  [{ min: 0.03, max: 0.09 }, 'mm', '0.1 kg'],
  [{ min: 12.1, max: 19.7 }, 'mm', '12–20 kg'],
])('formats weightKgRange %j with units %s as %j', (range, units, expected) => {
  expect(formatQuantity(describeWeightRange(range, units))).toBe(expected);
});

it.each([
  [{ min: 0.5, max: 1 }, '½–1 h'],
  [{ min: 2, max: 2 }, '2 h'],
  [{ min: 288, max: 336 }, '12–14 days'],
])('formats soakHourRange %j as %j', (range, expected) => {
  expect(formatSoakRange(range)).toBe(expected);
});

it.each(['bow', 'side-pair'])('links every cutting row to a term with handleId %s', (handleId) => {
  const { rows } = buildCuttingList(buildDesign({ handleId }));
  const termIds = rows.map((row) => describeCuttingRow(row, 'mm').termId);

  expect(GLOSSARY_TERMS.map(({ id }) => id)).toEqual(expect.arrayContaining(termIds));
});

it('contains no millimetre length or missing value in any text when units is in', () => {
  assertProperty(designArbitrary, (design) => {
    const warnings = listWarnings(design);
    const descriptions = [
      warnings.map((code) => describeWarning(code, design, 'in')),
      warnings
        .flatMap((code) => findWarningFixes(design, code))
        .map((fix) => describeFix(design, fix, 'in')),
      RESULT_KEYS.map((resultKey) => explainResult(resultKey, design, 'in')),
      buildCuttingList(design).rows.map((row) => describeCuttingRow(row, 'in')),
      listDesignSettings(design, 'in'),
      describeShapeAndFinish(design, 'in'),
    ];

    expect(JSON.stringify(descriptions)).not.toMatch(/\bmm\b|undefined|NaN/);
  });
});
