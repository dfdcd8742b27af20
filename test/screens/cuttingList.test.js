import { screen, within } from '@testing-library/react-native';

import { buildProject } from '../helpers/buildProject';
import { changeText, pressButton, pressByRole, submitText } from '../helpers/interactions';
import { openProject } from '../helpers/projectInteractions';
import { renderApp } from '../helpers/renderApp';

async function openBenchCuttingList(options) {
  await renderApp(options);
  await pressButton(/^Cutting list/);
}

it('shows the rod count, weight, soak time and height of the default design', async () => {
  await openBenchCuttingList();

  expect(screen.getByRole('heading', { name: '131 rods of buff willow' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Weight: 1.0–1.6 kg' })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Soak: 1½–2 h' })).toBeOnTheScreen();
  expect(screen.getByText('about 330 mm tall with wales and border')).toBeOnTheScreen();
});

it('shows inches and pounds when units is in', async () => {
  await openBenchCuttingList({ settings: { units: 'in' } });

  expect(screen.getByRole('group', { name: 'Weight: 2.2–3.6 lb' })).toBeOnTheScreen();
  expect(screen.getByText(/cut to 12¾ in/)).toBeOnTheScreen();
  expect(screen.queryByText(/\b(mm|kg)\b/)).not.toBeOnTheScreen();
});

it('totals each rod length separately', async () => {
  await openBenchCuttingList({ design: { stakeSizeId: '6ft' } });

  expect(screen.getByText('99 rods of 5 ft')).toBeOnTheScreen();
  expect(screen.getByText('32 rods of 6 ft')).toBeOnTheScreen();
});

it.each([
  ['5ft', 0],
  ['6ft', 1],
])(
  'with stakeSizeId %s shows %i rod lengths on the siding row',
  async (stakeSizeId, expectedCount) => {
    await openBenchCuttingList({ design: { stakeSizeId } });
    const sidingRow = screen.getByRole('link', { name: /^Siding/ });

    expect(within(sidingRow).queryAllByText('5 ft')).toHaveLength(expectedCount);
  },
);

it('multiplies the rods and the weight by the basket count', async () => {
  await openBenchCuttingList();

  await submitText('Baskets', '8');

  expect(screen.getByRole('heading', { name: '1048 rods of buff willow' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^Stakes: 192 rods of 5 ft/ })).toBeOnTheScreen();
  expect(screen.getByRole('group', { name: 'Weight: 8.1–13.1 kg' })).toBeOnTheScreen();
});

it('shows the shortfall on the row of stakes that are too short', async () => {
  await openBenchCuttingList({ design: { rounds: 130 } });

  expect(screen.getByRole('link', { name: /^Stakes.*79 mm too short$/ })).toBeOnTheScreen();
});

it('rounds the shortfall to a quarter inch when units is in', async () => {
  await openBenchCuttingList({ design: { rounds: 130 }, settings: { units: 'in' } });

  expect(screen.getByText('Usable length about 3 in too short')).toBeOnTheScreen();
});

it('joins a number to its unit with a no-break space', async () => {
  await openBenchCuttingList();

  expect(screen.getByText(/330\u00a0mm tall/, { normalizer: String })).toBeOnTheScreen();
});

it('shows no weight or soak time for hazel', async () => {
  await openBenchCuttingList({ design: { materialId: 'hazel' } });

  expect(screen.getByRole('heading', { name: 'To gather' })).toBeOnTheScreen();
  expect(screen.queryByText(/kg|soak/i)).not.toBeOnTheScreen();
});

it("opens a row's glossary term", async () => {
  await openBenchCuttingList();

  await pressByRole('link', /^Siding/);

  expect(screen.getByRole('heading', { name: 'Siding' })).toBeOnTheScreen();
});

it('saves the bench design as a project', async () => {
  await openBenchCuttingList({ design: { handleId: 'bow' } });

  await pressButton('Save as project');
  await changeText('Name', 'Shopper');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Shopper' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cutting list, 140 rods in all' })).toBeOnTheScreen();
});

it("shows a project's saved list even when its materialId is unknown", async () => {
  const project = { ...buildProject({ name: 'Shopper', handleId: 'bow' }), materialId: 'rush' };
  await renderApp({ projects: [project] });
  await openProject('Shopper');

  await pressButton(/^Cutting list/);

  expect(screen.getByRole('heading', { name: '140 rods of buff willow' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save as project' })).not.toBeOnTheScreen();
});
