import { fireEvent, screen } from '@testing-library/react-native';

import { buildPhoto, buildProject } from '../helpers/buildProject';
import { fireAndFlush, openTab, pressButton, selectOption } from '../helpers/interactions';
import { openProject, searchProjects } from '../helpers/projectInteractions';
import { renderApp } from '../helpers/renderApp';

const PROJECTS = [
  buildProject({
    id: 'a',
    name: 'Shelf box',
    notes: 'For the crèche',
    updatedAt: '2027-01-02T09:00:00.000Z',
  }),
  buildProject({
    id: 'b',
    name: 'Crème tray',
    status: 'finished',
    finishedAt: '2027-01-03',
    updatedAt: '2027-01-03T09:00:00.000Z',
  }),
  buildProject({ id: 'c', name: 'Log basket', updatedAt: '2027-01-01T09:00:00.000Z' }),
];

async function renderProjectsTab(options = { projects: PROJECTS }) {
  const result = await renderApp(options);
  await openTab('Projects');
  return result;
}

function listRowNames() {
  return screen
    .queryAllByLabelText(/, 250 mm, /)
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('lists the most recently updated project first', async () => {
  await renderProjectsTab();

  expect(listRowNames()).toEqual(['Crème tray', 'Shelf box', 'Log basket']);
});

it('shows status, diameter in the chosen units and a detail line in a row', async () => {
  await renderProjectsTab({
    projects: [{ ...PROJECTS[1], diameterMm: 635 }],
    settings: { units: 'in' },
  });

  expect(
    screen.getByRole('button', { name: 'Crème tray, Finished, 25 in, Finished 3 January' }),
  ).toBeOnTheScreen();
});

it('filters by status', async () => {
  await renderProjectsTab();

  await selectOption('Planned');

  expect(listRowNames()).toEqual(['Shelf box', 'Log basket']);
});

it('counts the projects that the status filter excludes', async () => {
  await renderProjectsTab();

  await selectOption('Planned');

  expect(screen.getByRole('group', { name: 'Finished: 1' })).toBeOnTheScreen();
});

it.each([
  ['CREME', 'Crème tray'],
  [' creche ', 'Shelf box'],
])('finds "%s" in a name or notes, ignoring case and accents', async (text, expectedName) => {
  await renderProjectsTab();

  await searchProjects(text);

  expect(listRowNames()).toEqual([expectedName]);
});

it('clears the search and the status from the no-match state', async () => {
  await renderProjectsTab();
  await selectOption('Finished');
  await searchProjects('log');
  expect(screen.getByText('No baskets match')).toBeOnTheScreen();

  await pressButton('Show all baskets');

  expect(await screen.findByText('Shelf box')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search names and notes')).toHaveDisplayValue('');
});

it('opens the Bench from the empty state', async () => {
  await renderProjectsTab({});

  await pressButton('Plan one on the Bench');

  expect(screen.getByRole('tab', { name: 'Bench' })).toBeSelected();
});

it('shows a skeleton until the first page has loaded', async () => {
  await renderApp({ projects: PROJECTS });

  fireEvent.press(screen.getByRole('tab', { name: 'Projects' }));

  expect(screen.getByRole('progressbar', { name: 'Loading your baskets' })).toBeOnTheScreen();
  expect(await screen.findByText('Shelf box')).toBeOnTheScreen();
});

it('reports a failed read and retries it', async () => {
  const { adapters } = await renderApp({ projects: PROJECTS });
  adapters.storage.failReads();
  await openTab('Projects');
  expect(screen.getByText('Your baskets could not be read')).toBeOnTheScreen();

  adapters.storage.clearFailures();
  await pressButton('Try again');

  expect(listRowNames()).toHaveLength(3);
});

it('reads one page at a time and mounts only the first rows', async () => {
  const projects = Array.from({ length: 70 }, (_, index) => ({ ...PROJECTS[0], id: `p${index}` }));
  const { adapters } = await renderApp({ projects });
  const listSpy = jest.spyOn(adapters.storage.projects, 'list');
  await openTab('Projects');

  await fireAndFlush(screen.getByTestId('project-list'), 'endReached');

  expect(listSpy.mock.calls.flat()).toMatchObject([
    { limit: 20, offset: 0 },
    { limit: 20, offset: 20 },
  ]);
  expect(listRowNames()).toHaveLength(6);
});

it('marks a row whose cover file is missing', async () => {
  const { adapters } = await renderApp({
    projects: [buildProject({ coverPhotoId: 'photo-1' })],
    photos: [buildPhoto()],
  });
  adapters.fileStore.fileUris.clear();

  await openTab('Projects');

  expect(screen.getByRole('button', { name: /^Log basket.*photo missing$/ })).toBeOnTheScreen();
});

it('shows a change made on Project Detail after going back', async () => {
  await renderApp({ projects: PROJECTS });
  await openProject('Log basket');

  await pressButton('Start soaking');
  await pressButton('Back');

  expect(listRowNames()).toEqual(['Log basket', 'Crème tray', 'Shelf box']);
  expect(screen.getByRole('group', { name: 'Soaking: 1' })).toBeOnTheScreen();
});

it('defers reloading the list until weaving mode is left', async () => {
  const { adapters } = await renderApp({ projects: PROJECTS });
  await openProject('Log basket');
  await pressButton('Weaving mode');
  const listSpy = jest.spyOn(adapters.storage.projects, 'list');

  await pressButton('Start weaving');
  expect(listSpy).not.toHaveBeenCalled();

  await pressButton('Back');
  expect(listSpy).toHaveBeenCalledTimes(1);
});

it('counts planned projects while none is soaking', async () => {
  await renderProjectsTab();

  expect(screen.getByRole('group', { name: 'Planned: 2' })).toBeOnTheScreen();
});

it('omits the status counts on a phone in landscape', async () => {
  await renderProjectsTab({ projects: PROJECTS, window: { width: 844, height: 390 } });

  expect(screen.getByRole('heading', { name: 'Your baskets' })).toBeOnTheScreen();
  expect(screen.queryByRole('group', { name: 'Finished: 1' })).not.toBeOnTheScreen();
});

it('keeps the search field when only the counts cannot be read', async () => {
  const { adapters } = await renderApp({ projects: PROJECTS });
  jest.spyOn(adapters.storage.projects, 'countByStatus').mockRejectedValue(new Error('I/O error'));

  await openTab('Projects');

  expect(screen.getByLabelText('Search names and notes')).toBeOnTheScreen();
});
