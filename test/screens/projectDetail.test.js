import { screen } from '@testing-library/react-native';

import { createDiskFullError } from '../fakes/errors';
import { buildPhoto, buildProject } from '../helpers/buildProject';
import {
  changeText,
  fireAndFlush,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../helpers/interactions';
import { openProject, renderProjectDetail } from '../helpers/projectInteractions';
import { renderApp } from '../helpers/renderApp';

const FINISHED_FIELDS = { status: 'finished', startedAt: '2027-01-02', finishedAt: '2027-01-05' };

it('shows the saved warnings, the settings and the notes', async () => {
  await renderProjectDetail({ stakes: 44, handleId: 'bow', notes: 'For the stove\nBy March' });

  expect(screen.getByText('Stakes closer than 18 mm')).toBeOnTheScreen();
  expect(screen.getByText('Bow handle')).toBeOnTheScreen();
  expect(screen.getByText('For the stove\nBy March')).toBeOnTheScreen();
});

it('shows the project name in the header once the content has scrolled', async () => {
  await renderProjectDetail();
  const event = { nativeEvent: { contentOffset: { y: 400 } } };

  await fireAndFlush(screen.getByText('Saved results'), 'scroll', event);

  expect(screen.getAllByRole('heading', { name: 'Log basket' })).toHaveLength(2);
});

it('limits long notes to six lines until "Show all" is pressed', async () => {
  await renderProjectDetail({ notes: 'Check the flare.\n'.repeat(7) });
  expect(screen.getByText(/^Check the flare/)).toHaveProp('numberOfLines', 6);

  await pressButton('Show all');

  expect(screen.getByText(/^Check the flare/).props.numberOfLines).toBeUndefined();
});

it.each([
  [{ status: 'planned' }, 'Start soaking', 'soaking'],
  [{ status: 'planned', materialId: 'hazel' }, 'Mark in progress', 'inProgress'],
  [{ status: 'soaking' }, 'Mark in progress', 'inProgress'],
  [{ status: 'abandoned' }, 'Plan it again', 'planned'],
])('offers %j the button "%s", which sets %s', async (overrides, label, expectedStatus) => {
  const { storage } = await renderProjectDetail(overrides);

  await pressButton(label);

  expect(await storage.projects.get('project-1')).toMatchObject({ status: expectedStatus });
});

it('keeps the status buttons available at a fontScale of 2', async () => {
  const { storage } = await renderProjectDetail({}, { window: { fontScale: 2 } });
  await pressButton('Change status');

  await selectOption('Abandoned');

  expect(await storage.projects.get('project-1')).toMatchObject({ status: 'abandoned' });
});

it('warns that returning to planned clears the recorded soak', async () => {
  await renderProjectDetail();
  await pressButton('Start soaking');

  await pressButton('Change status');

  expect(screen.getByText('Going back to Planned clears the soak times.')).toBeOnTheScreen();
});

it('opens a project that was saved with an unknown warning code', async () => {
  await renderProjectDetail({ warnings: ['looseBorder'] });

  expect(screen.getByText('Saved by another version of Withy')).toBeOnTheScreen();
});

it('reports a failed status change inside the status dialog', async () => {
  const { storage } = await renderProjectDetail();
  storage.failWrites(createDiskFullError());
  await pressButton('Change status');

  await selectOption('Abandoned');

  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Planned' })).toBeChecked();
});

it('reports a failed change to the next status', async () => {
  const { storage } = await renderProjectDetail();
  storage.failWrites();

  await pressButton('Start soaking');

  expect(screen.getByText('The change could not be saved. Try again.')).toBeOnTheScreen();
});

it.each([{}, { materialId: 'rattan' }, { structureId: 'twill' }])(
  'keeps the saved results of %j when name, notes and status are edited',
  async (overrides) => {
    await renderProjectDetail({ spacingMm: 11.1, ...overrides });
    await pressButton('Edit');
    await changeText('Name', 'Creel');
    await changeText('Notes', 'Renamed');
    await selectOption('Soaking');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Creel' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Spacing: 11.1 mm')).toBeOnTheScreen();
  },
);

it('says in the edit sheet what a status change clears', async () => {
  await renderProjectDetail(FINISHED_FIELDS);
  await pressButton('Edit');

  await selectOption('Planned');

  expect(screen.getByText('Any other status clears the finish date.')).toBeOnTheScreen();
});

it('recalculates the saved results when the design is edited', async () => {
  await renderProjectDetail({ spacingMm: 11.1 });
  await pressButton('Edit');
  await pressButton('Increase stakes');

  await pressButton('Save');

  expect(screen.getByLabelText('Spacing: 31.4 mm')).toBeOnTheScreen();
});

it('replaces an unknown materialId only on "Change the design"', async () => {
  const { storage } = await renderProjectDetail({ materialId: 'rattan', stakes: 25 });
  await pressButton('Edit');

  await pressButton('Change the design');
  await pressButton('Save');

  expect(await storage.projects.get('project-1')).toMatchObject({
    materialId: 'buff-willow',
    spacingMm: 31.4,
  });
});

it('edits the notes alone from the Notes card', async () => {
  await renderProjectDetail();
  await pressButton('Add notes');
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();

  await changeText('Notes', 'Soak for longer');
  await pressButton('Save');

  expect(screen.getByText('Soak for longer')).toBeOnTheScreen();
});

it('stores a date picked near midnight as its local calendar day', async () => {
  const { storage } = await renderProjectDetail(FINISHED_FIELDS);
  await pressButton('Finish date: 5 January 2027');

  await pickDateTime('date', new Date(2027, 0, 3, 23, 59));

  expect(await storage.projects.get('project-1')).toMatchObject({ finishedAt: '2027-01-03' });
});

it.each([
  [/^Start date/, 10, 'The start date cannot be in the future.'],
  [/^Finish date/, 1, 'The finish date cannot be before the start date.'],
])('refuses to set %s to %i January', async (label, day, expectedMessage) => {
  const { storage } = await renderProjectDetail(FINISHED_FIELDS);
  await pressButton(label);

  await pickDateTime('date', new Date(2027, 0, day));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await storage.projects.get('project-1')).toMatchObject(FINISHED_FIELDS);
});

it('clears startedAt of a project that is planned again', async () => {
  await renderProjectDetail({ startedAt: '2027-01-02' });

  await pressButton('Clear start');

  expect(screen.getByLabelText('Start date: Not set')).toBeOnTheScreen();
});

it('loads the design onto the Bench', async () => {
  await renderProjectDetail({ diameterMm: 420 });

  await pressButton('Reopen on Bench');

  expect(screen.getByLabelText('Base diameter')).toHaveDisplayValue('420');
});

it('restores the previous Bench design on Undo', async () => {
  await renderProjectDetail({ diameterMm: 420 }, { design: { diameterMm: 180 } });
  await pressButton('Reopen on Bench');

  await pressButton('Undo');

  expect(screen.getByLabelText('Base diameter')).toHaveDisplayValue('180');
});

it('opens a copy with the design but no photos or dates on "Make another"', async () => {
  const { storage } = await renderProjectDetail(
    { ...FINISHED_FIELDS, diameterMm: 420, coverPhotoId: 'photo-1' },
    { photos: [buildPhoto()] },
  );

  await pressButton('Make another');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Base: 420 mm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Start date: Not set')).toBeOnTheScreen();
  expect(await storage.projects.countByStatus()).toMatchObject({ planned: 1, finished: 1 });
});

it('reports a failed deletion and keeps the project', async () => {
  const { storage } = await renderProjectDetail();
  storage.failWrites();
  await pressButton('Delete project');

  await pressButton('Delete');

  expect(screen.getByText('The change could not be saved. Try again.')).toBeOnTheScreen();
  expect(await storage.projects.list()).toHaveLength(1);
});

it.each([
  ['This basket has been deleted', (storage) => storage.projects.delete('project-1')],
  ['This basket could not be read', (storage) => storage.failReads()],
])('shows "%s" instead of the project', async (expectedTitle, changeStorage) => {
  const { adapters } = await renderApp({ projects: [buildProject()] });
  await openTab('Projects');
  await changeStorage(adapters.storage);

  await openProject('Log basket');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
