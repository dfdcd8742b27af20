import * as fc from 'fast-check';

import { DESIGN_RANGES, normalizeDesign } from '../../src/domain/design';
import { findWarningFixes } from '../../src/domain/warningFixes';
import { listWarnings } from '../../src/domain/warnings';
import { assertProperty } from '../helpers/assertProperty';
import { buildDesign } from '../helpers/buildDesign';
import { designArbitrary, typicalDesignArbitrary } from '../helpers/designArbitrary';

const SPACING_WARNINGS = ['buckle', 'gap'];
const PARITY_WARNINGS = ['oddStakeCount', 'evenStakeCount', 'chasingRequired'];

const anyDesignArbitrary = fc.oneof(designArbitrary, typicalDesignArbitrary);

function listFixCases(design) {
  const warnings = listWarnings(design);
  const absentSpacingCodes = SPACING_WARNINGS.filter((code) => !warnings.includes(code));
  return warnings.flatMap((code) =>
    findWarningFixes(design, code).map((fix) => ({
      fix,
      forbiddenCodes: [code, ...absentSpacingCodes],
    })),
  );
}

function hasAnyWarning(design, codes) {
  return listWarnings(design).some((code) => codes.includes(code));
}

it.each([
  [
    'buckle',
    { stakes: 44 },
    [{ stakes: 43 }, { stakeSizeId: '4ft', weaverSizeId: '4ft' }, { diameterMm: 255 }],
  ],
  [
    'buckle',
    { stakes: 40, flareMm: -40, weaverSizeId: '3ft' },
    [{ stakes: 36 }, { stakeSizeId: '4ft' }, { flareMm: -20 }, { diameterMm: 270 }],
  ],
  ['gap', { stakes: 14 }, [{ stakes: 15 }, { stakeSizeId: '6ft' }, { diameterMm: 240 }]],
  [
    'gap',
    { flareMm: 200 },
    [{ stakes: 27 }, { flareMm: 160 }, { stakeSizeId: '6ft' }, { diameterMm: 210 }],
  ],
  ['oddStakeCount', { structureId: 'randing' }, [{ stakes: 23 }, { isWovenInSets: true }]],
  ['oddStakeCount', { structureId: 'randing', form: 'square' }, [{ isWovenInSets: true }]],
  ['evenStakeCount', { form: 'square', stakes: 25 }, [{ stakes: 24 }]],
  [
    'evenStakeCount',
    { form: 'tray', stakes: 25, structureId: 'slewing' },
    [{ stakes: 24, isWovenInSets: true }],
  ],
  ['chasingRequired', { structureId: 'slewing' }, [{ stakes: 23 }, { isWovenInSets: true }]],
  ['shortStakes', { rounds: 130 }, [{ stakeSizeId: '6ft' }, { rounds: 118 }]],
  [
    'shortStakes',
    { rounds: 130, stakes: 43 },
    [{ stakeSizeId: '6ft', stakes: 37 }, { rounds: 120 }],
  ],
  ['shortStakes', { rounds: 400 }, [{ rounds: 118 }]],
  ['thickWeavers', { weaverSizeId: '7ft' }, [{ weaverSizeId: '5ft' }]],
  ['deepTray', { form: 'tray' }, [{ rounds: 12 }]],
])('lists the fixes for %s on %j, best first', (warningCode, overrides, expected) => {
  expect(findWarningFixes(buildDesign(overrides), warningCode)).toEqual(expected);
});

it('skips an even count when fixing a gap in continuous randing', () => {
  const design = buildDesign({ structureId: 'randing', diameterMm: 270, stakes: 13 });

  expect(findWarningFixes(design, 'gap')[0]).toEqual({ stakes: 17 });
});

it('picks an even count in sets when fixing a buckle in square randing', () => {
  const design = buildDesign({ form: 'square', structureId: 'randing', stakes: 60 });

  expect(findWarningFixes(design, 'buckle')[0]).toEqual({ stakes: 46, isWovenInSets: true });
});

it('picks the higher odd count when the lower would introduce a gap', () => {
  const design = buildDesign({ structureId: 'randing', diameterMm: 270, stakes: 16 });

  expect(findWarningFixes(design, 'oddStakeCount')[0]).toEqual({ stakes: 17 });
});

it('adds stakes to the longest size when the nearest valid count leaves it short', () => {
  const design = buildDesign({ diameterMm: 400, stakes: 24, rounds: 160, borderId: 'plait' });

  expect(findWarningFixes(design, 'shortStakes')[0]).toEqual({ stakeSizeId: '8ft', stakes: 28 });
});

it('returns no fix when no single change helps', () => {
  const design = buildDesign({ diameterMm: 800, flareMm: 400, stakes: 8, rounds: 400 });

  expect(findWarningFixes(design, 'shortStakes')).toEqual([]);
});

it('returns no fix for a warning that the design does not have', () => {
  expect(findWarningFixes(buildDesign(), 'buckle')).toEqual([]);
});

it('keeps every fix within the input limits', () => {
  assertProperty(anyDesignArbitrary, (design) => {
    const fixedDesigns = listFixCases(design).map(({ fix }) => ({ ...design, ...fix }));

    expect(fixedDesigns.map(normalizeDesign)).toEqual(fixedDesigns);
  });
});

it('removes the warning with every fix and introduces no buckle or gap', () => {
  assertProperty(
    anyDesignArbitrary,
    (design) => {
      const failedCases = listFixCases(design).filter(({ fix, forbiddenCodes }) =>
        hasAnyWarning({ ...design, ...fix }, forbiddenCodes),
      );

      expect(failedCases).toEqual([]);
    },
    { runCount: 1500 },
  );
});

it('makes every numeric fix minimal, so that one step less does not work', () => {
  assertProperty(anyDesignArbitrary, (design) => {
    const reducibleCases = listFixCases(design).filter(({ fix, forbiddenCodes }) => {
      const [field] = Object.keys(fix);
      if (!(field in DESIGN_RANGES)) return false;

      const step = Math.sign(design[field] - fix[field]) * DESIGN_RANGES[field].step;
      const codes = field === 'stakes' ? [...forbiddenCodes, ...PARITY_WARNINGS] : forbiddenCodes;
      return !hasAnyWarning({ ...design, ...fix, [field]: fix[field] + step }, codes);
    });

    expect(reducibleCases).toEqual([]);
  });
});

it('leaves no parity note after a fix that changes the stake count', () => {
  assertProperty(anyDesignArbitrary, (design) => {
    const failedCases = listFixCases(design).filter(
      ({ fix }) => 'stakes' in fix && hasAnyWarning({ ...design, ...fix }, PARITY_WARNINGS),
    );

    expect(failedCases).toEqual([]);
  });
});
