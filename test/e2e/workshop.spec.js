import {
  expect,
  getButton,
  getField,
  openTab,
  pressWithDelay,
  saveBenchAsProject,
  test,
} from './fixtures';
import { openScene } from './scenes/openScene';
import { WORKSHOP_SCENES } from './scenes/workshopScenes';

function findScene(sceneName) {
  return WORKSHOP_SCENES.find(({ name }) => name === sceneName);
}

async function planAndSoak(page) {
  await getButton(page, 'Soak plan').click();
  await getButton(page, 'Choose a day').click();
  await getField(page, 'Which day will you weave?').fill('2027-01-10');
  await getButton(page, 'Set').click();
  await expect(page.getByLabel('Into the water: Sat 9 Jan, 19:00')).toBeVisible();

  await getButton(page, 'In the water now: 5 ft rods').click();
  await expect(
    page.getByRole('heading', { name: /^Test the rods from 20:3\d today$/ }),
  ).toBeVisible();

  await page.clock.fastForward('02:00:00');
  await getButton(page, 'Out to mellow now: 5 ft rods').click();
  await expect(page.getByRole('heading', { name: /^Mellowing until/ })).toBeVisible();

  await page.clock.fastForward('12:30:00');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: /^Use the rods by/ })).toBeVisible();
}

async function countRounds(page, roundCount) {
  await pressWithDelay(page, 'Round done');
  for (let index = 1; index < roundCount; index += 1) await getButton(page, 'Round done').click();
  await expect(page.getByLabel(`Rounds woven: ${roundCount} of ${roundCount}`)).toBeVisible();
}

async function weaveEveryStage(page) {
  for (const name of ['Weaving mode', 'Start weaving', 'Base done', 'Stakes done']) {
    await pressWithDelay(page, name);
  }
  await countRounds(page, 4);
  await getButton(page, 'Next stage: siding').click();
  await countRounds(page, 40);
  await getButton(page, 'Next stage: top wale').click();
  await countRounds(page, 2);
  for (const name of [
    'Next stage: border',
    'Border done',
    'Finish the basket',
    'Back to the project',
  ]) {
    await pressWithDelay(page, name);
  }
}

test('takes a project from plan to finish and shows its measurement on the Bench', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-09T19:00:00Z') });
  await page.goto('/');
  await saveBenchAsProject(page, 'Egg basket');
  await planAndSoak(page);
  await weaveEveryStage(page);

  await getButton(page, 'Record measurements').click();
  await getField(page, 'Siding height (mm)').fill('243');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Bench');

  await expect(
    page.getByText('Your last one came out 8% shorter: expect about 243 mm'),
  ).toBeVisible();
});

test('shows all eight stage names in full at 390 × 844', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openScene(page, findScene('weaving-handle'));

  const tabs = page.getByRole('tablist', { name: 'Stages' }).getByRole('tab');
  await expect(tabs).toHaveCount(8);
  await expect(tabs.getByText('Base')).toBeInViewport({ ratio: 1 });
  await expect(tabs.getByText('Finish')).toBeInViewport({ ratio: 1 });
});

test('shows a write error above the round count', async ({ page }) => {
  await openScene(page, findScene('weaving-write-error'));

  const toastBox = await page.getByText(/^Not enough space/).boundingBox();
  const countBox = await page.getByLabel('Rounds woven: 18 of 32').boundingBox();

  expect(toastBox.y + toastBox.height).toBeLessThan(countBox.y);
});

test('keeps the counter in the viewport at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await saveBenchAsProject(page, 'Egg basket');

  await getButton(page, 'Weaving mode').click();
  await pressWithDelay(page, 'Start weaving');
  await pressWithDelay(page, 'Base done');
  await openTab(page, 'Siding');

  await expect(getButton(page, 'Round done')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Rounds woven: 0 of 40')).toBeInViewport({ ratio: 1 });
});
