import * as fc from 'fast-check';

import { BORDERS } from '../../src/content/borders';
import { MATERIALS, STRUCTURES } from '../../src/content/library';
import { ROD_SIZES } from '../../src/content/rodSizes';
import { listIds } from '../../src/domain/arrays';
import { DESIGN_RANGES, FORMS, HANDLES } from '../../src/domain/design';
import { roundToTenth } from '../../src/domain/numbers';

function createIdArbitrary(records) {
  return fc.constantFrom(...listIds(records));
}

function createRangeArbitrary({ min, max, step }) {
  return fc.nat(Math.round((max - min) / step)).map((index) => roundToTenth(min + index * step));
}

function createDesignArbitrary(ranges) {
  const sizeIdArbitrary = fc.option(createIdArbitrary(ROD_SIZES), { freq: 3 });
  const numberArbitraries = Object.entries(ranges).map(([field, range]) => [
    field,
    createRangeArbitrary(range),
  ]);
  return fc.record(
    {
      ...Object.fromEntries(numberArbitraries),
      form: createIdArbitrary(FORMS),
      materialId: createIdArbitrary(MATERIALS),
      structureId: createIdArbitrary(STRUCTURES),
      stakeSizeId: sizeIdArbitrary,
      weaverSizeId: sizeIdArbitrary,
      isWovenInSets: fc.boolean(),
      borderId: createIdArbitrary(BORDERS),
      handleId: createIdArbitrary(HANDLES),
    },
    { noNullPrototype: true },
  );
}

/** Any design within the input limits. */
export const designArbitrary = createDesignArbitrary(DESIGN_RANGES);

/** Designs of ordinary proportions, which lie near the warning thresholds far more often. */
export const typicalDesignArbitrary = createDesignArbitrary({
  ...DESIGN_RANGES,
  diameterMm: { min: 120, max: 450, step: 5 },
  stakes: { min: 12, max: 48, step: 1 },
  rounds: { min: 5, max: 100, step: 1 },
  flareMm: { min: -40, max: 120, step: 5 },
});

export const mixedDesignArbitrary = fc.oneof(designArbitrary, typicalDesignArbitrary);
