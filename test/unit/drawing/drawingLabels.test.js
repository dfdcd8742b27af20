import { describeBasketDrawing } from '../../../src/domain/descriptions/drawing';
import { layOutDimensions } from '../../../src/domain/drawing/dimensionLines';
import { buildDesign } from '../../helpers/buildDesign';

it.each([
  [{}, 'mm', ['250 mm', 'siding\n264 mm']],
  [{}, 'in', ['9.84 in', 'siding\n10.39 in']],
  [{ flareMm: -40 }, 'mm', ['250 mm', 'siding\n264 mm', 'rim\n210 mm']],
  [{ form: 'square' }, 'mm', ['250 × 250 mm', 'siding\n264 mm']],
  [{ form: 'oval', flareMm: 50 }, 'mm', ['300 × 200 mm', 'siding\n264 mm', 'rim\n360 ×\n240 mm']],
])('labels the dimensions of %j in %s', (overrides, units, expected) => {
  const design = buildDesign(overrides);

  const { labels } = layOutDimensions(design, { width: 356, height: 215 }, units);

  expect(labels.map(({ text }) => text)).toEqual(expected);
});

it('includes lengths in the description when units is given', () => {
  expect(describeBasketDrawing(buildDesign({ flareMm: 90 }), { units: 'mm' })).toBe(
    'Drawing of a round basket in buff willow, 250 mm at the base and 340 mm at the rim, ' +
      'with 264 mm of pairing, a three-behind-one border and no handle.',
  );
});

it('omits lengths from the description without units', () => {
  const design = buildDesign({ form: 'oval', borderId: 'plait', handleId: 'bow' });

  expect(describeBasketDrawing(design, {})).toBe(
    'Drawing of an oval basket in buff willow, with sides of pairing, a plait border and a bow handle.',
  );
});

it('describes only the woven part when progress is given', () => {
  const progress = { stageId: 'siding', roundCount: 18 };

  expect(describeBasketDrawing(buildDesign(), { progress })).toBe(
    'Drawing of a round basket in buff willow, woven as far as 18 rounds of siding.',
  );
});

it('sizes a label for the advance width of its fraction glyphs', () => {
  const { labels } = layOutDimensions(
    buildDesign({ form: 'oval' }),
    { width: 356, height: 215 },
    'in',
  );

  expect(labels[0]).toMatchObject({ text: '11¾ × 7¾ in', frame: { width: 96 } });
});
