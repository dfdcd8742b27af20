import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { BasketDrawing } from '../../src/components/drawing/BasketDrawing';
import { BasketParts } from '../../src/components/drawing/BasketParts';
import { BasketThumbnail } from '../../src/components/drawing/BasketThumbnail';
import { DEFAULT_DESIGN } from '../../src/domain/design';
import { buildDesign } from '../helpers/buildDesign';

it('updates the image description when roundCount changes', () => {
  const createDrawing = (roundCount) => (
    <BasketDrawing
      design={DEFAULT_DESIGN}
      width={356}
      height={215}
      progress={{ stageId: 'siding', roundCount }}
    />
  );
  render(createDrawing(1));

  screen.rerender(createDrawing(2));

  expect(screen.getByRole('img', { name: /2 rounds of siding/ })).toBeOnTheScreen();
});

it('draws a thumbnail for an unknown materialId and structureId', () => {
  const design = buildDesign({ materialId: 'cane', structureId: 'twill' });

  render(<BasketThumbnail design={design} size={72} />);

  expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(8);
});

it.each([
  ['Base', 'base'],
  ['Upsett', 'upsett'],
  ['Stakes', 'stake'],
  ['Siding', 'siding'],
  ['Top wale', 'top-wale'],
  ['Border', 'border'],
  ['Handle', 'handle'],
])('calls onSelectTerm from the %s label with %s', (name, termId) => {
  const onSelectTerm = jest.fn();
  render(<BasketParts onSelectTerm={onSelectTerm} />);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onSelectTerm).toHaveBeenCalledWith(termId);
});
