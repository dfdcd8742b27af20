import { screen } from '@testing-library/react-native';

import { createDiskFullError } from '../fakes/errors';
import { buildProject } from '../helpers/buildProject';
import {
  changeAppState,
  changeText,
  pickDateTime,
  pressButton,
  selectOption,
  submitText,
} from '../helpers/interactions';
import { openProject, renderProjectDetail } from '../helpers/projectInteractions';
import { advanceTime, renderApp, restartApp } from '../helpers/renderApp';

const FINISHED = { status: 'finished', finishedAt: '2027-01-03' };
const ACTUALS = { sidingHeightMm: 243, sidingRodCount: 64, workHours: null };

async function editSoakedAt(instant) {
  await pressButton('Change when the 5 ft rods went into the water');
  await pickDateTime('date', instant);
  await pickDateTime('time', instant);
}

describe('planning a soak', () => {
  it('shows a timeline for each size, counted back from the chosen day', async () => {
    await renderProjectDetail({ materialId: 'black-maul', weaverSizeId: '4ft' });
    await pressButton('Soak plan');

    await pressButton('Choose a day');
    await pickDateTime('date', new Date(2027, 0, 23));

    expect(screen.getByLabelText('Into the water: Sat 16 Jan, 09:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Into the water: Mon 18 Jan, 09:00')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Use by: Wed 27 Jan, 09:00')).toHaveLength(2);
  });

  it('offers the earliest time when the chosen day is too soon', async () => {
    await renderProjectDetail({ materialId: 'black-maul' });
    await pressButton('Soak plan');
    await pressButton('Choose a day');

    await pickDateTime('date', new Date(2027, 0, 12));
    expect(screen.getByText('Too late for 09:00 on Tuesday')).toBeOnTheScreen();

    await pressButton('Use the earliest');
    expect(screen.getByRole('button', { name: 'Weaving day: Sat 16 Jan' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Too late/)).not.toBeOnTheScreen();
  });

  it('offers weaving mode but no soak plan for hazel', async () => {
    await renderProjectDetail({ materialId: 'hazel' });

    expect(screen.getByText('Hazel is woven fresh')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Weaving mode' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Soak plan' })).not.toBeOnTheScreen();
  });
});

describe('following a soak', () => {
  it('updates the next step as time passes', async () => {
    await renderProjectDetail();
    await pressButton('Start soaking');
    expect(screen.getByText('Test the rods from 11:30 today')).toBeOnTheScreen();

    jest.setSystemTime(new Date(2027, 0, 9, 11, 30));
    await advanceTime(60_000);

    expect(screen.getByText('Test the rods now')).toBeOnTheScreen();
  });

  it('updates the next step on a return to the foreground', async () => {
    await renderProjectDetail();
    await pressButton('Start soaking');

    jest.setSystemTime(new Date(2027, 0, 9, 18, 0));
    await changeAppState('active');

    expect(screen.getByText('The rods have soaked too long')).toBeOnTheScreen();
  });

  it('reports expired rods after a restart one week later', async () => {
    const adapters = await renderProjectDetail();
    await pressButton('Soak plan');
    await pressButton('In the water now: 5 ft rods');
    await pressButton('Out to mellow now: 5 ft rods');

    await restartApp(adapters, { now: new Date(2027, 0, 16, 10, 0) });
    await openProject('Log basket');

    expect(screen.getByText('The rods have waited too long')).toBeOnTheScreen();
  });

  it('restores a deleted soakedAt on undo', async () => {
    await renderProjectDetail();
    await pressButton('Start soaking');
    await pressButton('Soak plan');

    await pressButton('Undo soaking: 5 ft rods');
    expect(screen.getByText('Still dry')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByLabelText('Into the water: Sat 9 Jan, 10:00. Done')).toBeOnTheScreen();
  });
});

describe('editing soakedAt', () => {
  beforeEach(async () => {
    await renderProjectDetail();
    await pressButton('Start soaking');
    await pressButton('Soak plan');
  });

  it('accepts an earlier time', async () => {
    await editSoakedAt(new Date(2027, 0, 9, 9, 15));

    expect(screen.getByText('Test the rods from 10:45 today')).toBeOnTheScreen();
  });

  it('rejects a time in the future', async () => {
    await editSoakedAt(new Date(2027, 0, 10, 9, 15));

    expect(screen.getByText(/^That time has not come yet/)).toBeOnTheScreen();
    expect(screen.getByText('Test the rods from 11:30 today')).toBeOnTheScreen();
  });
});

describe('planned against actual', () => {
  it('shows typed measurements beside the plan', async () => {
    await renderProjectDetail(FINISHED);
    await pressButton('Record measurements');

    await changeText('Siding height (mm)', '24,3 cm');
    await changeText('Hours of work', '6h30');
    await pressButton('Save');

    expect(
      screen.getByLabelText('Siding height, 243 mm, 8% shorter. Planned 264 mm'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Siding rods, Not recorded, Planned 58')).toBeOnTheScreen();
    expect(screen.getByText('6 h 30 min')).toBeOnTheScreen();
  });

  it('explains invalid input and keeps its text', async () => {
    await renderProjectDetail(FINISHED);
    await pressButton('Record measurements');

    await changeText('Siding rods used', 'lots');
    await pressButton('Save');

    expect(screen.getByText(/^That is not a number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Siding rods used')).toHaveDisplayValue('lots');
  });

  it('keeps the typed text after a failed write', async () => {
    const adapters = await renderProjectDetail(FINISHED);
    await pressButton('Record measurements');
    adapters.storage.failWrites(createDiskFullError());

    await changeText('Siding rods used', '64');
    await pressButton('Save');

    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Siding rods used')).toHaveDisplayValue('64');
  });

  it('does not round an unedited height that is shown in inches', async () => {
    const adapters = await renderProjectDetail(
      { ...FINISHED, actuals: ACTUALS },
      { settings: { units: 'in' } },
    );
    await pressButton('Edit measurements');

    await changeText('Siding rods used', '');
    await pressButton('Save');

    const { actuals } = await adapters.storage.projects.get('project-1');
    expect(actuals).toEqual({ sidingHeightMm: 243, sidingRodCount: null, workHours: null });
  });
});

describe('calibration', () => {
  it('updates the Bench line on a design change without another query', async () => {
    const { adapters } = await renderApp({
      projects: [buildProject({ ...FINISHED, actuals: ACTUALS })],
    });
    const listMeasured = jest.spyOn(adapters.storage.projects, 'listMeasured');

    await submitText('Rounds', '20');

    expect(screen.getByText(/came out 8% shorter: expect about 122 mm$/)).toBeOnTheScreen();
    expect(listMeasured).not.toHaveBeenCalled();
  });

  it('shows the rod ratio on the cutting list', async () => {
    await renderApp({ projects: [buildProject({ ...FINISHED, actuals: ACTUALS })] });

    await pressButton(/^Cutting list/);

    expect(screen.getByText(/^Your last one took 10% more siding rods/)).toBeOnTheScreen();
  });
});

it('reports on Project Detail the soaking rods that a design edit made unnecessary', async () => {
  await renderProjectDetail();
  await pressButton('Start soaking');
  await pressButton('Edit');
  await pressButton(/^Material/);
  await selectOption(/^Hazel/);

  await pressButton('Save');

  expect(screen.getByText(/no longer needs the 5 ft buff willow/)).toBeOnTheScreen();
});

describe('an over-soaked batch', () => {
  beforeEach(async () => {
    await renderProjectDetail();
    await pressButton('Start soaking');
    jest.setSystemTime(new Date(2027, 0, 10, 9, 0));
  });

  it('accepts a removedAt in the past', async () => {
    await pressButton('Soak plan');

    await pressButton('Record when the 5 ft rods went out to mellow');
    await pickDateTime('date', new Date(2027, 0, 9));
    await pickDateTime('time', new Date(2027, 0, 9, 12, 30));

    expect(screen.getByText('Use the rods by 00:30 tomorrow')).toBeOnTheScreen();
  });

  it('is reported as a missing time once weaving has begun', async () => {
    await pressButton('Mark in progress');

    await pressButton('Soak plan');

    expect(screen.getByText('Weaving has begun')).toBeOnTheScreen();
    expect(screen.getByText('Time missing')).toBeOnTheScreen();
    expect(screen.queryByText(/soaked too long/i)).not.toBeOnTheScreen();
  });
});
