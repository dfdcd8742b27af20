import { screen } from '@testing-library/react-native';

import { openTab, pressButton, selectOption } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

it('check 12: selects a material on the Bench from its Library entry', async () => {
  await renderApp();
  await openTab('Library');
  await selectOption('Materials');
  await pressButton(/^Black Maul/);

  await pressButton('Use on Bench');

  expect(screen.getByRole('tab', { name: 'Bench' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Material: Black Maul, 6 ft' })).toBeOnTheScreen();
});
