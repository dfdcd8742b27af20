import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createDiskFullError } from '../fakes/errors';
import {
  getFavouriteCheckbox,
  listGlossaryTerms,
  searchTerms,
} from '../helpers/glossaryInteractions';
import { openTab, pressButton, pressByRole, selectOption } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

async function renderGlossary() {
  const { adapters } = await renderApp();
  await openTab('Glossary');
  return adapters;
}

it('lists terms alphabetically under their letter', async () => {
  await renderGlossary();

  expect(screen.getByRole('heading', { name: 'B' })).toBeOnTheScreen();
  expect(listGlossaryTerms().slice(0, 3)).toEqual(['Back', 'Base', 'Base stick']);
});

it('shows the topic and the first sentence of the definition in a row', async () => {
  await renderGlossary();

  expect(screen.getByRole('button', { name: 'Back, Material' })).toHaveTextContent(
    'Back (material) The outside of a rod’s natural curve.',
  );
});

it.each([
  [568, 0],
  [844, 7],
])('with the keyboard up in a window %i high, shows %i category chips', async (height, count) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  await renderApp({ window: { height } });

  await openTab('Glossary');

  expect(screen.queryAllByRole('radio')).toHaveLength(count);
  Keyboard.isVisible.mockRestore();
});

it('replaces the drawing and letters with ranked results during a search', async () => {
  await renderGlossary();

  await searchTerms('randng');

  expect(listGlossaryTerms()[0]).toBe('Randing');
  expect(screen.queryByText('Parts of a basket')).not.toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'R' })).not.toBeOnTheScreen();
});

it('combines a category chip with a topic chip', async () => {
  await renderGlossary();

  await selectOption('Bases');
  await pressByRole('checkbox', 'Weaves');

  expect(listGlossaryTerms()).toEqual(['Chain pairing', 'Pairing', 'Reverse pairing']);
  expect(screen.getByText('3 terms')).toBeOnTheScreen();
});

it('enables only the letters of the filtered list in the index', async () => {
  await renderGlossary();
  await selectOption('Borders');

  await pressButton('A–Z index');

  expect(screen.getByRole('button', { name: 'Jump to P' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Jump to W' })).toBeDisabled();
});

it('clears the chips and keeps the query from the empty state of a filtered search', async () => {
  await renderGlossary();
  await pressByRole('checkbox', 'Tools');
  await searchTerms('toffee');
  expect(screen.getByText('No match among tools')).toBeOnTheScreen();

  await pressButton('Search all terms');

  expect(listGlossaryTerms()).toEqual(['Buff willow']);
});

it('shows the empty state after the last favourite is unstarred', async () => {
  await renderGlossary();
  await pressByRole('checkbox', 'Favourite Base');
  await pressByRole('checkbox', 'Favourites only');

  await pressByRole('checkbox', 'Favourite Base');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

it('checks a star before its write completes', async () => {
  const { storage } = await renderGlossary();
  storage.runTransaction(() => new Promise(() => {}));

  await pressByRole('checkbox', 'Favourite Base');

  expect(getFavouriteCheckbox('Base')).toBeChecked();
});

it('reverts a star and shows a message when its write fails', async () => {
  const { storage } = await renderGlossary();
  storage.failWrites(createDiskFullError());

  await pressByRole('checkbox', 'Favourite Base');

  expect(getFavouriteCheckbox('Base')).not.toBeChecked();
  expect(screen.getByText(/Not enough space/)).toBeOnTheScreen();
});

it('keeps the terms listed when reading favourites fails', async () => {
  const { adapters } = await renderApp();
  adapters.storage.failReads();

  await openTab('Glossary');

  expect(screen.getByText('Your favourites could not be read.')).toBeOnTheScreen();
  expect(getFavouriteCheckbox('Base')).not.toBeChecked();
});

it('reads the favourites again on "Try again"', async () => {
  const { adapters } = await renderApp();
  await adapters.storage.favourites.put({ termId: 'base', createdAt: '2027-01-01T09:00:00.000Z' });
  adapters.storage.failReads();
  await openTab('Glossary');
  adapters.storage.clearFailures();

  await pressButton('Try again');

  expect(getFavouriteCheckbox('Base')).toBeChecked();
});

it('reaches the steps of a border in two presses from the labelled basket', async () => {
  await renderGlossary();

  await pressButton('Border');
  await pressByRole('link', 'Four-behind-two');

  expect(screen.getByText(/^Repeat all round.*in front of three.*behind two/)).toBeOnTheScreen();
  expect(screen.getByText(/^Laying an upright down behind only one/)).toBeOnTheScreen();
});

it('omits the summary counts on a phone in landscape', async () => {
  await renderApp({ window: { width: 844, height: 390 } });
  await openTab('Glossary');

  expect(screen.getByRole('heading', { name: 'Words of the craft' })).toBeOnTheScreen();
  expect(screen.queryByRole('group', { name: 'Favourites: 0' })).not.toBeOnTheScreen();
});
