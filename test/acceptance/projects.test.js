import { screen } from '@testing-library/react-native';

import { changeText, openTab, pressButton, selectOption } from '../helpers/interactions';
import { renderProjectDetail } from '../helpers/projectInteractions';
import { renderApp } from '../helpers/renderApp';

it('check 1: shows "No baskets yet" and no records on a fresh install', async () => {
  const { adapters } = await renderApp();

  await openTab('Projects');

  expect(screen.getByRole('heading', { name: 'No baskets yet' })).toBeOnTheScreen();
  expect(await adapters.storage.projects.list()).toEqual([]);
});

it('check 6: shows the bench results on Project Detail after "Save as project"', async () => {
  const expectedLabels = [
    'Spacing: 31.4 mm',
    'Height: 264 mm',
    'Stakes: 30 rods',
    'Weavers: 70 rods',
    'Total: 100 rods',
  ];
  await renderApp({ design: { diameterMm: 300, stakes: 30 } });
  expectedLabels.forEach((name) => expect(screen.getByRole('button', { name })).toBeOnTheScreen());

  await pressButton('Save as project');
  await changeText('Name', 'Apple picker');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Apple picker' })).toBeOnTheScreen();
  expectedLabels.forEach((name) => expect(screen.getByRole('group', { name })).toBeOnTheScreen());
});

it('check 7: fills both dates on finishing, and clears finishedAt on reopening', async () => {
  const adapters = await renderProjectDetail();

  await pressButton('Change status');
  await selectOption('In progress');
  await pressButton('Mark finished');

  expect(screen.getByLabelText('Start date: 9 January 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finish date: 9 January 2027')).toBeOnTheScreen();

  await pressButton('Change status');
  await selectOption('In progress');

  expect(screen.getByLabelText('Finish date: Not finished')).toBeOnTheScreen();
  expect(await adapters.storage.projects.get('project-1')).toMatchObject({
    startedAt: '2027-01-09',
    finishedAt: null,
  });
});
