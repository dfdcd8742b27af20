import { screen } from '@testing-library/react-native';

import { fireAndFlush, openTab, pressButton, pressRepeatedly } from '../helpers/interactions';
import { renderProjectDetail } from '../helpers/projectInteractions';
import { advanceTime, renderApp } from '../helpers/renderApp';

/** Advances the clock by 100 ms. */
function pressElementAtPosition(element, position = { pageX: 280, pageY: 800 }) {
  return fireAndFlush(element, 'press', { nativeEvent: { ...position, timestamp: Date.now() } });
}

function pressAtPosition(name, position) {
  return pressElementAtPosition(screen.getByRole('button', { name }), position);
}

it('keeps the sheet open when the second tap of a double tap reaches its backdrop', async () => {
  await renderApp();

  await pressAtPosition('Save as project');
  await pressElementAtPosition(screen.getByTestId('sheet-backdrop'));

  expect(screen.getByRole('heading', { name: 'New project' })).toBeOnTheScreen();
});

it('advances one status for a double tap on the next-status button', async () => {
  const { storage } = await renderProjectDetail();

  await pressAtPosition('Start soaking');
  await pressAtPosition('Mark in progress');

  expect(await storage.projects.get('project-1')).toMatchObject({ status: 'soaking' });
});

it.each([
  ['after the double-tap interval', 300, undefined],
  ['at another position', 0, { pageX: 340, pageY: 800 }],
])('accepts a second tap %s', async (_condition, delayMs, position) => {
  const { storage } = await renderProjectDetail();

  await pressAtPosition('Start soaking');
  await advanceTime(delayMs);
  await pressAtPosition('Mark in progress', position);

  expect(await storage.projects.get('project-1')).toMatchObject({ status: 'inProgress' });
});

it('counts both taps of a double tap on the round counter', async () => {
  await renderProjectDetail({ status: 'inProgress' });
  await pressButton('Continue weaving');
  await openTab('Siding');

  await pressAtPosition('Round done');
  await pressAtPosition('Round done');

  expect(screen.getByLabelText('Rounds woven: 2 of 40')).toBeOnTheScreen();
});

it('creates one copy for a double tap on "Make another"', async () => {
  const { storage } = await renderProjectDetail();

  await pressRepeatedly('button', 'Make another', 2);

  expect(await storage.projects.list()).toHaveLength(2);
});

it('pushes one screen for a double tap on a term link', async () => {
  await renderProjectDetail();
  await pressButton('Soak plan');

  await pressRepeatedly('link', 'Mellowing', 2);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Soak plan' })).toBeOnTheScreen();
});

it('restores the previous design on Undo after a double tap on Reset', async () => {
  await renderApp({ design: { diameterMm: 400 } });
  await pressButton('Reset');
  await pressButton('Reset');

  await pressButton('Undo');

  expect(screen.getByLabelText('Base diameter')).toHaveDisplayValue('400');
});
