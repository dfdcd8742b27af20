import { screen } from '@testing-library/react-native';

import { createDiskFullError } from '../fakes/errors';
import { buildPhoto, buildProject } from '../helpers/buildProject';
import {
  changeText,
  fireAndFlush,
  pressButton,
  pressByRole,
  selectOption,
  submitText,
} from '../helpers/interactions';
import { advanceTime, renderApp, restartApp } from '../helpers/renderApp';

async function confirmDeletion(text) {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await changeText('Type DELETE to confirm', text);
  await pressButton('Delete all');
}

it('shows results and warning reasons in inches', async () => {
  await renderApp({ design: { stakes: 44 } });
  await pressButton('Settings');

  await selectOption('Inches');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Height: 10.39 in' })).toBeOnTheScreen();
  expect(screen.getByText('Stakes closer than 0.71 in')).toBeOnTheScreen();
});

it('stores a length typed in inches as mm', async () => {
  const { adapters } = await renderApp({ settings: { units: 'in' } });

  await submitText('Base diameter', '9 1/2');
  await advanceTime(1000);

  expect(await adapters.storage.benchState.get()).toMatchObject({ diameterMm: 240 });
});

it('keeps diameterMm when units changes and changes back', async () => {
  await renderApp({ design: { diameterMm: 335 } });
  await pressButton('Settings');

  await selectOption('Inches');
  await selectOption('Millimetres');
  await pressButton('Back');

  expect(screen.getByLabelText('Base diameter')).toHaveDisplayValue('335');
});

it('applies the dark palette after a restart', async () => {
  const { adapters } = await renderApp();
  await pressButton('Settings');
  await selectOption('Dark');

  await restartApp(adapters);

  expect(screen.getByRole('heading', { name: 'Bench' })).toHaveStyle({ color: '#f1e6cf' });
});

it('reverts a setting with a message when the write fails', async () => {
  const { adapters } = await renderApp();
  await pressButton('Settings');
  adapters.storage.failWrites();

  await pressByRole('switch', 'Haptics');

  expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  expect(screen.getByText('The change could not be saved. Try again.')).toBeOnTheScreen();
});

it('deletes nothing until DELETE is typed', async () => {
  const { adapters } = await renderApp({ projects: [buildProject()] });

  await confirmDeletion('yes');

  expect(screen.getByText('Type the word DELETE first.')).toBeOnTheScreen();
  expect(await adapters.storage.projects.list()).toHaveLength(1);
});

it('deletes every project and photo file', async () => {
  const project = buildProject();
  const { adapters } = await renderApp({
    projects: [project],
    photos: [buildPhoto({ projectId: project.id })],
  });

  await confirmDeletion('DELETE ');

  expect(await adapters.storage.projects.list()).toEqual([]);
  expect([...adapters.fileStore.fileUris]).toEqual([]);
});

it('returns to the default bench and units after deleting all data', async () => {
  await renderApp({ design: { diameterMm: 400 }, settings: { units: 'in' } });

  await confirmDeletion('DELETE');

  expect(screen.getByRole('button', { name: 'Spacing: 32.7 mm' })).toBeOnTheScreen();
});

it('stores no bench state after deleting all data', async () => {
  const { adapters } = await renderApp();
  await pressButton('Increase stakes');

  await confirmDeletion('DELETE');
  await advanceTime(1000);

  expect(await adapters.storage.benchState.get()).toBeNull();
});

it('keeps the dialog open on Cancel while the deletion runs', async () => {
  const { adapters } = await renderApp();
  adapters.storage.compact = () => new Promise(() => {});
  await confirmDeletion('DELETE');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

it('keeps the dialog open on Android back while the deletion runs', async () => {
  const { adapters } = await renderApp();
  adapters.storage.compact = () => new Promise(() => {});
  await confirmDeletion('DELETE');

  await fireAndFlush(screen.getByText('Delete all data?'), 'requestClose');

  expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
});

it('reports a failed deletion inside the dialog', async () => {
  const { adapters } = await renderApp();
  adapters.storage.failWrites();

  await confirmDeletion('DELETE');

  expect(screen.getByText(/^Not everything could be deleted/)).toBeOnTheScreen();
});

it('reports a photo file that could not be deleted', async () => {
  const { adapters } = await renderApp({ projects: [buildProject()], photos: [buildPhoto()] });
  adapters.fileStore.failWrites();

  await confirmDeletion('DELETE');

  expect(screen.getByText(/^Not everything could be deleted/)).toBeOnTheScreen();
});

it.each([
  ['250', 'compact'],
  ['400', 'runTransaction'],
])('leaves diameterMm at %s when storage.%s fails in a deletion', async (expected, methodName) => {
  const { adapters } = await renderApp({ design: { diameterMm: 400 } });
  jest.spyOn(adapters.storage, methodName).mockRejectedValue(createDiskFullError());

  await confirmDeletion('DELETE');
  await pressButton('Cancel');
  await pressButton('Back');

  expect(screen.getByLabelText('Base diameter')).toHaveDisplayValue(expected);
});
