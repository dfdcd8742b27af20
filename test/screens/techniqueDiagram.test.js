import { screen } from '@testing-library/react-native';

import { changeText, openTab, pressButton } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

async function openTerm(name) {
  await renderApp();
  await openTab('Glossary');
  await changeText('Search the glossary', name);
  await pressButton(new RegExp(`^${name},`));
}

it('shows one caption at a time as Next and Previous change the step', async () => {
  await openTerm('Trac border');
  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();

  await pressButton('Next');
  expect(screen.getByText(/^Bend stake 2 down behind 3, in front of 4,/)).toBeVisible();
  expect(screen.queryByText(/^Bend stake 1 down/)).toBeNull();

  await pressButton('Previous');
  expect(screen.getByText(/^Bend stake 1 down behind 2, in front of 3,/)).toBeVisible();
});

it('jumps to the first repeat step, and returns to it after the last step', async () => {
  await openTerm('Three-behind-one');

  await pressButton('Go to repeat');
  expect(screen.getByText('Step 10 of 13 · Repeat')).toBeVisible();

  for (const label of ['Next', 'Next', 'Next', 'Again']) await pressButton(label);
  expect(screen.getByText('Step 10 of 13 · Repeat')).toBeVisible();
});
