import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createInjectedError } from '../fakes/errors';
import { buildProject } from '../helpers/buildProject';
import { openTab, pressButton } from '../helpers/interactions';
import { createSeededAdapters, renderApp } from '../helpers/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => SplashScreen.hide.mockClear());

it('keeps the splash screen while the database opens', async () => {
  const adapters = await createSeededAdapters();
  adapters.storage.open = () => new Promise(() => {});

  await renderApp({ adapters });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen once the stored state is loaded', async () => {
  await renderApp();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('explains a database from a newer version', async () => {
  const adapters = await createSeededAdapters();
  adapters.storage.failOpen(createInjectedError('newerDatabase'));

  await renderApp({ adapters });

  expect(screen.getByText(/saved by a newer version of Withy/)).toBeOnTheScreen();
});

it('loads the stored data when a failed open is retried', async () => {
  const adapters = await createSeededAdapters({ design: { stakes: 31 } });
  adapters.storage.failOpen();
  await renderApp({ adapters });
  adapters.storage.clearFailures();

  await pressButton('Try again');

  expect(screen.getByLabelText('Stakes')).toHaveDisplayValue('31');
});

it('confines a render error to its screen', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { adapters } = await renderApp({ projects: [buildProject()] });
  adapters.storage.projects.list = async () => [buildProject({ name: { isInvalid: true } })];
  await openTab('Projects');
  expect(screen.getByText('This page could not be shown')).toBeOnTheScreen();

  await openTab('Bench');
  await pressButton('Increase stakes');

  expect(screen.getByLabelText('Stakes')).toHaveDisplayValue('25');
  consoleSpy.mockRestore();
});
