import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../src/App';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { fakeDateInput } from '../fakes/fakeDateInput';
import { buildDesign } from './buildDesign';
import { seedPhoto } from './storedRecords';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const DEFAULT_NOW = new Date(2027, 0, 9, 10, 0);
const FLUSH_DURATION_MS = 50;

async function seedRecords(adapters, { design, settings, projects = [], photos = [] }) {
  const { storage } = adapters;
  if (design) await storage.benchState.put(buildDesign(design));
  if (settings) await storage.settings.put({ ...DEFAULT_SETTINGS, ...settings });
  for (const project of projects) await storage.projects.put(project);
  for (const photo of photos) await seedPhoto(adapters, photo);
}

export async function createSeededAdapters(records = {}) {
  const adapters = createFakeAdapters({ dateInput: fakeDateInput });
  await adapters.storage.open();
  await seedRecords(adapters, records);
  return adapters;
}

/** Advances the fake clock, and renders the results of the timers and promises that settle. */
export function advanceTime(durationMs = FLUSH_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on fake timers. records seed new adapters, unless adapters are passed. */
export async function renderApp({ adapters, now = DEFAULT_NOW, window, ...records } = {}) {
  jest.useFakeTimers({ now });
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const appAdapters = adapters ?? (await createSeededAdapters(records));
  render(<App adapters={appAdapters} />);
  await advanceTime();
  await advanceTime();
  const user = userEvent.setup({ advanceTimers: advanceTime });
  return { adapters: appAdapters, user };
}

/** Unmounts without a background event, as when the process is killed, and starts again. */
export function restartApp(adapters, options) {
  screen.unmount();
  jest.clearAllTimers();
  return renderApp({ adapters, ...options });
}
