import { screen } from '@testing-library/react-native';

import { createDiskFullError } from '../fakes/errors';
import { activeWakeLockTags } from '../fakes/expo/keepAwake';
import { buildProject, buildWeavingProgress } from '../helpers/buildProject';
import {
  fireLayout,
  openTab,
  pressButton,
  pressRepeatedly,
  submitText,
} from '../helpers/interactions';
import { openProject, renderProjectDetail } from '../helpers/projectInteractions';
import { renderApp, restartApp } from '../helpers/renderApp';

async function openWeavingMode() {
  await openProject('Log basket');
  await pressButton('Continue weaving');
}

async function renderSiding(roundCount, options) {
  const weavingProgress = buildWeavingProgress('siding', roundCount);
  const projects = [buildProject({ status: 'inProgress', weavingProgress })];
  const result = await renderApp({ projects, ...options });
  await openWeavingMode();
  return result;
}

function getStoredProject(adapters) {
  return adapters.storage.projects.get('project-1');
}

it('leaves a planned project unchanged until weaving starts', async () => {
  const adapters = await renderProjectDetail();
  await pressButton('Weaving mode');

  await openTab('Stakes');
  expect(await getStoredProject(adapters)).toEqual(buildProject());

  await pressButton('Start from here');
  expect(screen.getByRole('button', { name: 'Stakes done' })).toBeOnTheScreen();
  expect(await getStoredProject(adapters)).toMatchObject({
    status: 'inProgress',
    startedAt: '2027-01-09',
    weavingProgress: { stageId: 'stakes' },
  });
});

it('counts 50 quick presses as 50, with a firm tick only at the planned count', async () => {
  const { adapters } = await renderSiding(0);

  await pressRepeatedly('button', 'Round done', 50);

  expect(screen.getByLabelText('Rounds woven: 50 of 40')).toBeOnTheScreen();
  expect(screen.getByText('10 rounds past the plan')).toBeOnTheScreen();
  expect(screen.getByText('The siding should measure about 330 mm')).toBeOnTheScreen();
  expect((await getStoredProject(adapters)).weavingProgress.roundCounts.siding).toBe(50);
  expect(adapters.haptics.calls).toEqual([
    ...Array(39).fill('tick'),
    'firm',
    ...Array(10).fill('tick'),
  ]);
});

it('decrements to zero and no further', async () => {
  const { adapters } = await renderSiding(1);

  await pressButton('Take off a round');
  await pressButton('Take off a round');

  expect(screen.getByLabelText('Rounds woven: 0 of 40')).toBeOnTheScreen();
  expect(adapters.haptics.calls).toEqual(['tick', 'firm']);
});

it('resumes at the same stage and count after a restart in mid-count', async () => {
  const { adapters } = await renderSiding(15);
  await pressRepeatedly('button', 'Round done', 3);

  await restartApp(adapters);
  await openWeavingMode();

  expect(screen.getByRole('tab', { name: 'Siding' })).toBeSelected();
  expect(screen.getByLabelText('Rounds woven: 18 of 40')).toBeOnTheScreen();
});

it('reverts every failed increment and shows the reason', async () => {
  const { adapters } = await renderSiding(18);
  adapters.storage.failWrites(createDiskFullError());

  await pressRepeatedly('button', 'Round done', 3);

  expect(screen.getByLabelText('Rounds woven: 18 of 40')).toBeOnTheScreen();
  expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
});

it('reverts overlapping increments when the stored count cannot be read either', async () => {
  const { adapters } = await renderSiding(17);
  await pressButton('Round done');
  adapters.storage.failReads();

  await pressRepeatedly('button', 'Round done', 3);

  expect(screen.getByLabelText('Rounds woven: 18 of 40')).toBeOnTheScreen();
});

it('refreshes the project list only after leaving weaving mode', async () => {
  const { adapters } = await renderSiding(17);
  const listProjects = jest.spyOn(adapters.storage.projects, 'list');

  await pressButton('Round done');
  expect(listProjects).not.toHaveBeenCalled();

  await pressButton('Back');
  await pressButton('Back');
  expect(screen.getByText('Siding, round 18 of 40')).toBeOnTheScreen();
});

it('keeps the count when the design is edited in mid-weave', async () => {
  await renderSiding(17);
  await pressButton('Round done');
  await pressButton('Back');

  await pressButton('Edit');
  await submitText('Rounds', '16');
  await pressButton('Save');
  await pressButton('Continue weaving');

  expect(screen.getByLabelText('Rounds woven: 18 of 16')).toBeOnTheScreen();
});

it('keeps the count of a stage that is left and revisited', async () => {
  await renderSiding(18);

  await pressButton('Next stage: top wale');
  expect(screen.getByLabelText('Rounds woven: 0 of 2')).toBeOnTheScreen();

  await openTab('Siding');
  expect(screen.getByLabelText('Rounds woven: 18 of 40')).toBeOnTheScreen();
});

it('extends the drawing with each round', async () => {
  await renderSiding(17);
  await fireLayout(screen.getByTestId('weaving-drawing-area'), { width: 356, height: 220 });

  await pressButton('Round done');

  expect(screen.getByRole('img', { name: /18 rounds of siding/ })).toBeOnTheScreen();
});

it('holds the wake lock only while weaving mode has focus', async () => {
  await renderSiding(18);
  expect(activeWakeLockTags.size).toBe(1);

  await pressButton('Show how');
  expect(activeWakeLockTags.size).toBe(0);

  await pressButton('Back');
  expect(activeWakeLockTags.size).toBe(1);

  await pressButton('Back');
  expect(activeWakeLockTags.size).toBe(0);
});

it('finishes the project and adds a photo from the last stage', async () => {
  const { adapters } = await renderSiding(40);

  await openTab('Finish');
  await pressButton('Finish the basket');
  await pressButton('Add photo');
  await pressButton('Gallery');

  expect(screen.getByText('1 photo added')).toBeOnTheScreen();
  expect(await getStoredProject(adapters)).toMatchObject({
    status: 'finished',
    finishedAt: '2027-01-09',
  });
});
