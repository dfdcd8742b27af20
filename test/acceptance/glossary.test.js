import { screen } from '@testing-library/react-native';

import { listGlossaryTerms, searchTerms } from '../helpers/glossaryInteractions';
import { openTab, pressByRole } from '../helpers/interactions';
import { renderApp, restartApp } from '../helpers/renderApp';

async function addSlathToFavourites() {
  await openTab('Glossary');
  await searchTerms('slath');
  await pressByRole('checkbox', 'Favourite Slath');
  await searchTerms('');
}

it('check 11: lists only the starred term when favourites only is on', async () => {
  await renderApp();
  await addSlathToFavourites();

  await pressByRole('checkbox', 'Favourites only');

  expect(listGlossaryTerms()).toEqual(['Slath']);
});

it('check 11: keeps the star after a restart', async () => {
  const { adapters } = await renderApp();
  await addSlathToFavourites();

  await restartApp(adapters);
  await openTab('Glossary');
  await pressByRole('checkbox', 'Favourites only');

  expect(screen.getByRole('checkbox', { name: 'Favourite Slath' })).toBeChecked();
});
