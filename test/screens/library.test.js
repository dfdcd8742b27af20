import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressByRole, selectOption } from '../helpers/interactions';
import { renderApp } from '../helpers/renderApp';

async function openEntry(name, options) {
  await renderApp(options);
  await openTab('Library');
  await pressButton(new RegExp(`^${name}\\.`));
}

it.each([
  ['All', 6, 6],
  ['Structures', 6, 0],
  ['Materials', 0, 6],
])(
  'lists under the %s chip %d structures and %d materials',
  async (chip, structureCount, materialCount) => {
    await renderApp();
    await openTab('Library');

    await selectOption(chip);

    expect(screen.queryAllByText('Structure')).toHaveLength(structureCount);
    expect(screen.queryAllByText('Material')).toHaveLength(materialCount);
  },
);

it("shows a structure's parameters and marks them as estimates", async () => {
  await openEntry('Randing');

  expect(screen.getByText(/^These are estimates/)).toBeOnTheScreen();
  expect(screen.getByText('3.5 × stake butt')).toBeOnTheScreen();
  expect(
    screen.getByText('Any closer and the weave buckles: 21 mm with 5 ft stakes.'),
  ).toBeOnTheScreen();
});

it("shows a structure's stroke diagram", async () => {
  await openEntry('Pairing');

  expect(screen.getByRole('button', { name: /^Next/ })).toBeOnTheScreen();
});

it("shows a material's sizes and soak times in the current units", async () => {
  await openEntry('Flanders Red', { settings: { units: 'in' } });

  expect(
    screen.getByRole('group', { name: '7 ft. Butt 0.31 in. Usable 67 in. Soak 12–14 days' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/mellow for 24 h and weave within 4 days/)).toBeOnTheScreen();
});

it('replaces the size columns with a list for each size at a fontScale of 2', async () => {
  await openEntry('Buff willow', { window: { fontScale: 2 } });

  expect(screen.getByRole('heading', { name: '5 ft' })).toBeOnTheScreen();
  expect(screen.getAllByText('Usable')).toHaveLength(6);
});

it('shows no soak time for hazel', async () => {
  await openEntry('Hazel');

  expect(screen.getByRole('group', { name: '8 ft. Butt 9 mm. Usable 1950 mm' })).toBeOnTheScreen();
  expect(screen.getByText(/^Do not soak it/)).toBeOnTheScreen();
});

it('changes only structureId when a structure is used on the Bench', async () => {
  await openEntry('Chain pairing', { design: { stakes: 30 } });

  await pressButton('Use on Bench');

  expect(screen.getByRole('button', { name: 'Weave: Chain pairing' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Stakes')).toHaveDisplayValue('30');
});

it('opens a linked glossary term', async () => {
  await openEntry('Buff willow');

  await pressByRole('link', 'Mellowing');

  expect(screen.getByRole('heading', { name: 'Mellowing' })).toBeOnTheScreen();
});
