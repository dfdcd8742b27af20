import {
  applyDesignChange,
  DEFAULT_DESIGN,
  isKnownDesign,
  normalizeDesign,
  pickDesign,
} from '../../src/domain/design';
import { assertProperty } from '../helpers/assertProperty';
import { buildDesign } from '../helpers/buildDesign';
import { designArbitrary } from '../helpers/designArbitrary';

describe('applyDesignChange', () => {
  const sizedDesign = buildDesign({ stakeSizeId: '6ft', weaverSizeId: '4ft' });

  it('snaps and clamps numbers', () => {
    const change = { diameterMm: 253, stakes: 200, rounds: 0, ovalAspectRatio: 1.1 + 0.1 };

    expect(applyDesignChange(DEFAULT_DESIGN, change)).toMatchObject({
      diameterMm: 255,
      stakes: 96,
      rounds: 1,
      ovalAspectRatio: 1.2,
    });
  });

  it.each([
    {},
    { diameterMm: 251 },
    { materialId: 'buff-willow' },
    { stakes: NaN },
    { materialId: 'rush' },
    { name: 'Trug' },
  ])('returns the same object for the change %p', (change) => {
    expect(applyDesignChange(sizedDesign, change)).toBe(sizedDesign);
  });

  it('resets both sizes when materialId changes', () => {
    expect(applyDesignChange(sizedDesign, { materialId: 'hazel' })).toMatchObject({
      stakeSizeId: null,
      weaverSizeId: null,
    });
  });

  it('keeps a size that is set together with materialId', () => {
    expect(
      applyDesignChange(sizedDesign, { materialId: 'hazel', stakeSizeId: '7ft' }),
    ).toMatchObject({ stakeSizeId: '7ft', weaverSizeId: null });
  });

  it('reproduces any complete design', () => {
    assertProperty(designArbitrary, (design) => {
      expect(applyDesignChange(sizedDesign, design)).toEqual(design);
    });
  });
});

it('normalises missing fields and unknown ids to their defaults', () => {
  expect(normalizeDesign({ stakes: 30, materialId: 'rush', borderId: 'madeira' })).toEqual(
    buildDesign({ stakes: 30 }),
  );
});

it('normalises a null record to the default design', () => {
  expect(normalizeDesign(null)).toMatchObject({
    form: 'round',
    materialId: 'buff-willow',
    diameterMm: 250,
    stakes: 24,
    structureId: 'pairing',
    rounds: 40,
  });
});

it('picks only the design fields of a record', () => {
  expect(pickDesign({ ...DEFAULT_DESIGN, name: 'Trug' })).toEqual(DEFAULT_DESIGN);
});

it.each([
  [{}, true],
  [{ materialId: 'rush' }, false],
  [{ structureId: 'hazel' }, false],
  [{ stakeSizeId: '9ft' }, false],
  [{ borderId: 'madeira' }, false],
])('reports isKnownDesign for %j as %s', (overrides, expected) => {
  expect(isKnownDesign(buildDesign(overrides))).toBe(expected);
});
