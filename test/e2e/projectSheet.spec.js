import { dispatchDrag } from './dispatchDrag';
import { expect, getButton, getField, openTab, test } from './fixtures';

const SWIPE_DISTANCE = 600;

function getSheet(page) {
  return page.getByRole('dialog', { name: 'New project' });
}

async function waitUntilSheetIsOpen(page) {
  await expect(getSheet(page)).toBeInViewport({ ratio: 0.99 });
  await getButton(page, 'Save').click({ trial: true });
}

async function openSheet(page) {
  await getButton(page, 'New project').click();
  await waitUntilSheetIsOpen(page);
}

async function swipeSheetDown(page) {
  const { y, width } = await getSheet(page).boundingBox();
  await dispatchDrag(page, [{ x: width / 2, y: y - 10, dy: SWIPE_DISTANCE }]);
}

const CLOSE_METHODS = {
  Cancel: (page) => getButton(page, 'Cancel').tap(),
  'a swipe': swipeSheetDown,
  'the backdrop': (page) => page.touchscreen.tap(195, 10),
};

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Projects');
  await openSheet(page);
});

for (const [method, closeSheet] of Object.entries(CLOSE_METHODS)) {
  test(`closes on ${method}, and reopens`, async ({ page }) => {
    await closeSheet(page);
    await expect(getSheet(page)).toHaveCount(0);

    await openSheet(page);
  });

  test(`asks each time ${method} would discard changes`, async ({ page }) => {
    await getField(page, 'Name').fill('Creel');

    await closeSheet(page);
    await getButton(page, 'Keep editing').click();
    await waitUntilSheetIsOpen(page);
    await expect(getField(page, 'Name')).toHaveValue('Creel');

    await closeSheet(page);
    await getButton(page, 'Discard').click();
    await expect(getSheet(page)).toHaveCount(0);

    await openSheet(page);
    await expect(getField(page, 'Name')).toHaveValue('');
  });
}

test('scrolls back to a blank name on Save', async ({ page }) => {
  await dispatchDrag(page, [{ x: 8, y: 800, dy: -SWIPE_DISTANCE }]);
  await expect(getField(page, 'Notes')).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Save').click();

  await expect(page.getByText('Give this basket a name.')).toBeInViewport();
  await expect(getField(page, 'Name')).toBeFocused();
});

test('scrolls the options of an expanded picker into view', async ({ page }) => {
  await getButton(page, 'Weave: Pairing').click();

  await expect(page.getByRole('radio', { name: 'Chain pairing' })).toBeInViewport({ ratio: 1 });
});

test('keeps the caret in position when typing within the name', async ({ page }) => {
  await getField(page, 'Name').fill('basket');
  await page.keyboard.press('Home');

  await page.keyboard.type('Log ');

  await expect(getField(page, 'Name')).toHaveValue('Log basket');
});

test('restores a draft after a reload and saves it once on a double click', async ({ page }) => {
  const getDraft = () => page.evaluate(() => window.withyAdapters.storage.projectDraft.get());
  await getField(page, 'Name').fill('Creel');
  await expect.poll(getDraft).toMatchObject({ fields: { name: 'Creel' } });
  await page.reload();
  await waitUntilSheetIsOpen(page);

  await getButton(page, 'Save').dblclick();

  await expect(page.getByRole('heading', { name: 'Creel' })).toBeVisible();
  expect(await page.evaluate(() => window.withyAdapters.storage.projects.list())).toHaveLength(1);
  expect(await getDraft()).toBeNull();
});

test('opens, asks and saves with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await getButton(page, 'Save as project').click();
  await waitUntilSheetIsOpen(page);
  await getField(page, 'Name').fill('Creel');

  await swipeSheetDown(page);
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Creel' })).toBeVisible();
});
