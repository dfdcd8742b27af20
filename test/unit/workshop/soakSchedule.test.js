import { buildCuttingList } from '../../../src/domain/cuttingList';
import { buildSoakSchedule } from '../../../src/domain/soakSchedule';
import { buildSoakState } from '../../../src/domain/soakState';
import { assertProperty } from '../../helpers/assertProperty';
import { buildDesign } from '../../helpers/buildDesign';
import { buildProject } from '../../helpers/buildProject';
import { designArbitrary } from '../../helpers/designArbitrary';
import { runInTimeZone } from '../../helpers/timeZone';

const WEAVE_AT = new Date('2027-02-20T09:00:00Z');
const SIZE_IDS = ['3ft', '4ft', '5ft', '6ft', '7ft', '8ft'];

// materialId, mellow hours, shelf life hours, then the shortest and longest soak of each size.
const MATERIAL_HOURS = [
  ['buff-willow', 12, 24, [0.5, 1, 1.5, 2, 2, 3], [1, 1.5, 2, 2, 2.5, 3]],
  ['white-willow', 12, 24, [1, 1, 1, 2, 2, 2], [2, 2, 2, 4, 4, 4]],
  ['black-maul', 24, 96, [72, 96, 120, 144, 168, 192], [72, 96, 120, 144, 168, 192]],
  ['dicky-meadows', 24, 96, [48, 72, 96, 120, 144, 168], [48, 72, 96, 120, 144, 168]],
  ['flanders-red', 24, 96, [96, 144, 192, 240, 288, 336], [144, 192, 240, 288, 336, 384]],
];
const CASES = MATERIAL_HOURS.flatMap(
  ([materialId, mellowHours, shelfLifeHours, minimums, maximums]) =>
    SIZE_IDS.map((sizeId, index) => ({
      materialId,
      sizeId,
      mellowHours,
      shelfLifeHours,
      minHours: minimums[index],
      maxHours: maximums[index],
    })),
);

function offsetWeaveAt(hours) {
  return new Date(WEAVE_AT.getTime() + hours * 3_600_000);
}

it.each(CASES)('schedules $sizeId $materialId', ({ materialId, sizeId, ...expected }) => {
  const design = buildDesign({ materialId, stakeSizeId: sizeId, weaverSizeId: sizeId });
  const soakOffset = -expected.mellowHours - expected.maxHours;

  expect(buildSoakSchedule(design, WEAVE_AT)).toEqual([
    {
      sizeId,
      soakAt: offsetWeaveAt(soakOffset),
      bendTestAt: offsetWeaveAt(soakOffset + expected.minHours),
      mellowAt: offsetWeaveAt(-expected.mellowHours),
      useByAt: offsetWeaveAt(expected.shelfLifeHours),
    },
  ]);
});

it.each(SIZE_IDS)('returns no rows for %s hazel', (sizeId) => {
  const design = buildDesign({ materialId: 'hazel', stakeSizeId: sizeId, weaverSizeId: sizeId });

  expect(buildSoakSchedule(design, WEAVE_AT)).toEqual([]);
});

it('sorts rows by soakAt when the weavers are the longer rods', () => {
  const design = buildDesign({ materialId: 'black-maul', stakeSizeId: '4ft', weaverSizeId: '6ft' });

  expect(buildSoakSchedule(design, WEAVE_AT)).toMatchObject([
    { sizeId: '6ft', soakAt: new Date('2027-02-13T09:00:00Z') },
    { sizeId: '4ft', soakAt: new Date('2027-02-15T09:00:00Z') },
  ]);
});

it('has one row for each size in the cutting list', () => {
  const listSizeIds = (rows) => rows.map(({ sizeId }) => sizeId).sort();

  assertProperty(
    designArbitrary.filter(({ materialId }) => materialId !== 'hazel'),
    (design) => {
      expect(listSizeIds(buildSoakSchedule(design, WEAVE_AT))).toEqual(
        listSizeIds(buildCuttingList(design).sizeTotals),
      );
    },
  );
});

it('counts elapsed hours across the start of summer time', () => {
  const design = buildDesign({ materialId: 'black-maul' });

  const [{ soakAt }] = runInTimeZone('Europe/London', () =>
    buildSoakSchedule(design, new Date('2027-03-31T09:00:00+01:00')),
  );

  expect(soakAt).toEqual(new Date('2027-03-24T08:00:00Z'));
});

it('ignores seconds when rounding earliestWeaveAt up to a quarter hour', () => {
  const { earliestWeaveAt } = buildSoakState(buildProject(), new Date('2027-01-09T10:00:20Z'));

  expect(earliestWeaveAt).toEqual(new Date('2027-01-10T00:00Z'));
});
