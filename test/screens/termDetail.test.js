import { screen } from '@testing-library/react-native';

import { getFavouriteCheckbox, searchTerms } from '../helpers/glossaryInteractions';
import { openTab, pressButton, pressByRole } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

async function renderTermDetail(headword) {
  await renderApp();
  await openTab('Glossary');
  await searchTerms(headword);
  await pressButton(new RegExp(`^${headword},`));
}

it('shows one caption at a time as Next and Previous change the step', async () => {
  await renderTermDetail('Trac border');
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();

  await pressButton('Next');
  expect(screen.getByText(/^Bend stake 2 down behind 3, in front of 4,/)).toBeVisible();
  expect(screen.queryByText(/^Bend stake 1 down/)).not.toBeOnTheScreen();

  await pressButton('Previous');
  expect(screen.getByText(/^Bend stake 1 down behind 2, in front of 3,/)).toBeVisible();
});

it('jumps to the first repeat step', async () => {
  await renderTermDetail('Three-behind-one');

  await pressButton('Skip the start');

  expect(screen.getByText('Step 10 of 13 · The repeat')).toBeVisible();
});

it('returns to the first repeat step after the last step', async () => {
  await renderTermDetail('Three-behind-one');
  for (const label of ['Skip the start', 'Next', 'Next', 'Next']) await pressButton(label);

  await pressButton('Again');

  expect(screen.getByText('Step 10 of 13 · The repeat')).toBeVisible();
});

it('shows topic, category, aliases, definition and diagram in Term Detail', async () => {
  await renderTermDetail('Slewing');

  expect(screen.getByText('Weave · Filed under Wales')).toBeOnTheScreen();
  expect(screen.getByText('Also: slew, slue')).toBeOnTheScreen();
  expect(screen.getByText(/^Two or more rods woven together/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Next/ })).toBeOnTheScreen();
});

it('shows in the list a star set in Term Detail', async () => {
  await renderTermDetail('Bodkin');

  await pressByRole('checkbox', 'Favourite Bodkin');
  await pressButton('Back');

  expect(screen.getByLabelText('Search the glossary')).toHaveDisplayValue('Bodkin');
  expect(getFavouriteCheckbox('Bodkin')).toBeChecked();
});

it('retraces term and library links on Back', async () => {
  await renderTermDetail('Slewing');
  await pressByRole('link', 'Siding');
  await pressButton(/^Randing\. Structure/);
  expect(screen.getByRole('button', { name: 'Use on Bench' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Siding' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByText(/^Two or more rods woven together/)).toBeOnTheScreen();
});
