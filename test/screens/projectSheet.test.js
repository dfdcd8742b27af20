import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createDiskFullError } from '../fakes/errors';
import {
  changeAppState,
  changeText,
  fireAndFlush,
  openTab,
  pressButton,
  pressHardwareBack,
  selectOption,
} from '../helpers/interactions';
import { renderProjectDetail } from '../helpers/projectInteractions';
import { advanceTime, renderApp, restartApp } from '../helpers/renderApp';

const DRAFT_DELAY_MS = 500;
const CLOSE_METHODS = [
  ['Cancel', () => pressButton('Cancel')],
  ['a swipe', () => fireAndFlush(screen.getByTestId('sheet'), 'swipeDown')],
  ['the backdrop', () => fireAndFlush(screen.getByTestId('sheet-backdrop'), 'press')],
  ['Android back', pressHardwareBack],
];

async function renderSheet({ name, ...options } = {}) {
  const { adapters } = await renderApp(options);
  await pressButton('Save as project');
  if (name) await changeText('Name', name);
  return adapters;
}

it('keeps the target height dialog open when its keyboard appears in a short window', async () => {
  await renderSheet({ window: { width: 320, height: 568 } });
  await pressButton(/^Height:/);

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 308, height: 260 } }),
  );

  expect(screen.getByLabelText(/^Siding height you want/)).toBeOnTheScreen();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
});

it('starts from the default design, not the bench, when opened with "+"', async () => {
  await renderApp({ design: { diameterMm: 400 } });
  await openTab('Projects');

  await pressButton('New project');

  expect(screen.getByLabelText('Base diameter')).toHaveDisplayValue('250');
});

it('updates the results, whole-basket count and warnings with the design', async () => {
  await renderSheet({ design: { stakes: 43 } });

  await pressButton('Increase stakes');

  expect(screen.getByLabelText('Total: 102 rods')).toBeOnTheScreen();
  expect(screen.getByText('Whole basket: 156 rods')).toBeOnTheScreen();
  expect(screen.getByText('Stakes closer than 18 mm')).toBeOnTheScreen();
});

it('stores every field', async () => {
  const name = '100% "café\'s" 🧺';
  const adapters = await renderSheet({ name, design: { stakes: 24 } });
  await pressButton('Increase stakes');
  await pressButton(/^Shape and finish/);
  await pressButton('Handle: No handle');
  await selectOption('Bow handle');
  await selectOption('In progress');
  await changeText('Notes', 'סל\nsecond_line');

  await pressButton('Save');
  await advanceTime(DRAFT_DELAY_MS);

  expect(await adapters.storage.projects.list()).toMatchObject([
    { name, stakes: 25, handleId: 'bow', status: 'inProgress', notes: 'סל\nsecond_line' },
  ]);
});

it('leaves the bench design unchanged', async () => {
  const adapters = await renderSheet({ name: 'Creel', design: { stakes: 24 } });

  await pressButton('Increase stakes');
  await pressButton('Save');
  await advanceTime(DRAFT_DELAY_MS);

  expect(await adapters.storage.benchState.get()).toMatchObject({ stakes: 24 });
});

it('explains a blank name and stores nothing', async () => {
  const adapters = await renderSheet({ name: '   ' });

  await pressButton('Save');

  expect(screen.getByText('Give this basket a name.')).toBeOnTheScreen();
  expect(await adapters.storage.projects.list()).toEqual([]);
});

it('counts characters and truncates a name at 60 without splitting an emoji', async () => {
  await renderSheet({ name: '🧺'.repeat(61) });

  expect(screen.getByText('60 / 60')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('🧺'.repeat(60));
});

it('creates one project for a double tap on Save', async () => {
  const adapters = await renderSheet({ name: 'Creel' });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  await fireAndFlush(saveButton, 'press');

  expect(await adapters.storage.projects.list()).toHaveLength(1);
});

it('keeps the form when the disk is full, and saves it on a retry', async () => {
  const adapters = await renderSheet({ name: 'Creel' });
  adapters.storage.failWrites(createDiskFullError());
  await pressButton('Save');
  expect(screen.getByText(/^Not enough space; the change was not saved/)).toBeOnTheScreen();

  adapters.storage.clearFailures();
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Creel' })).toBeOnTheScreen();
});

it.each(CLOSE_METHODS)('closes an unchanged sheet on %s', async (_method, closeSheet) => {
  await renderSheet();

  await closeSheet();

  expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
});

it.each(CLOSE_METHODS)('asks before %s closes a changed sheet', async (_method, closeSheet) => {
  await renderSheet({ name: 'Creel' });

  await closeSheet();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Creel');
});

it('reopens an unsaved sheet after the app is killed', async () => {
  const adapters = await renderSheet({ name: 'Creel' });
  await pressButton('Increase stakes');
  await advanceTime(DRAFT_DELAY_MS);

  await restartApp(adapters);

  expect(screen.getByText(/^Withy closed before you saved this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Creel');
  expect(screen.getByLabelText('Stakes')).toHaveDisplayValue('25');
});

it('saves an edit that backgrounding interrupted to its own project', async () => {
  const adapters = await renderProjectDetail();
  await pressButton('Edit');
  await changeText('Name', 'Creel');
  await changeAppState('background');
  await restartApp(adapters);

  await pressButton('Save');

  expect(await adapters.storage.projects.list()).toMatchObject([
    { id: 'project-1', name: 'Creel' },
  ]);
});

async function discardChanges() {
  await pressButton('Cancel');
  await pressButton('Discard');
}

it.each([
  ['saved', () => pressButton('Save')],
  ['discarded', discardChanges],
  ['reverted', () => changeText('Name', '')],
])('leaves no draft once the changes are %s', async (_outcome, resolveChanges) => {
  const adapters = await renderSheet({ name: 'Cre' });
  await advanceTime(DRAFT_DELAY_MS);
  await changeText('Name', 'Creel');

  await resolveChanges();
  await advanceTime(DRAFT_DELAY_MS);

  expect(await adapters.storage.projectDraft.get()).toBeNull();
});

it('reports a draft that could not be stored', async () => {
  const adapters = await renderSheet({ name: 'Creel' });
  adapters.storage.failWrites();

  await advanceTime(DRAFT_DELAY_MS);

  expect(screen.getByText(/^No draft could be kept/)).toBeOnTheScreen();
});

async function createUndeletedDraft() {
  const adapters = await renderProjectDetail();
  await pressButton('Add notes');
  await changeText('Notes', 'For the market');
  await advanceTime(DRAFT_DELAY_MS);
  adapters.storage.failWrites();
  await discardChanges();
  adapters.storage.clearFailures();
  return adapters;
}

it('keeps a status that changed after the restored draft was stored', async () => {
  const adapters = await createUndeletedDraft();
  await pressButton('Start soaking');
  await restartApp(adapters);

  await pressButton('Save');

  expect(await adapters.storage.projects.list()).toMatchObject([
    { notes: 'For the market', status: 'soaking' },
  ]);
});

it('restores no draft of a deleted project', async () => {
  const adapters = await createUndeletedDraft();
  await pressButton('Delete project');
  await pressButton('Delete');

  await restartApp(adapters);

  expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
});
