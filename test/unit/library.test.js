import {
  getMaterial,
  getStructure,
  LIBRARY_ENTRIES,
  MATERIALS,
  STRUCTURES,
} from '../../src/content/library';
import { getRodSize } from '../../src/content/rodSizes';
import { listIds } from '../../src/domain/arrays';

it('lists six structures and then six materials', () => {
  expect(listIds(LIBRARY_ENTRIES)).toEqual([
    'pairing',
    'randing',
    'slewing',
    'three-rod-wale',
    'four-rod-wale',
    'chain-pairing',
    'buff-willow',
    'white-willow',
    'black-maul',
    'dicky-meadows',
    'flanders-red',
    'hazel',
  ]);
});

it.each(LIBRARY_ENTRIES)('gives $id at least four tips', ({ tips }) => {
  expect(tips.length).toBeGreaterThanOrEqual(4);
});

it.each(STRUCTURES)('keeps the parameters of $id within their ranges', (structure) => {
  expect([1, 2, 3, 4]).toContain(structure.strandsPerStroke);
  expect(structure.takeUp).toBeGreaterThanOrEqual(1.05);
  expect(structure.takeUp).toBeLessThanOrEqual(1.3);
  expect(structure.minSpacingFactor).toBeLessThan(structure.maxSpacingFactor);
});

it.each(MATERIALS)('gives $id the dimensions of its standard size', (material) => {
  const { buttDiameterMm, usableLengthMm } = getRodSize(material.standardSizeId);

  expect(material).toMatchObject({ buttDiameterMm, usableLengthMm });
});

it.each(MATERIALS.filter(({ id }) => id !== 'hazel'))(
  'gives $id a soak range for every size',
  (material) => {
    expect(Object.keys(material.soakHourRangeBySizeId)).toEqual([
      '3ft',
      '4ft',
      '5ft',
      '6ft',
      '7ft',
      '8ft',
    ]);
  },
);

it('throws for an id of the other kind', () => {
  expect(() => getMaterial('pairing')).toThrow('Unknown materialId: pairing');
  expect(() => getStructure('hazel')).toThrow('Unknown structureId: hazel');
});
