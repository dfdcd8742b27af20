import { expect, getButton, getField, openTab, saveBenchAsProject, test } from './fixtures';
import { addPhotoFiles, createJpegFile } from './photoFixtures';

async function runPhotoActions(page) {
  const file = await createJpegFile(page);
  await addPhotoFiles(page, 'Camera', [file]);
  await expect(getButton(page, 'Photo 1 of 1, cover')).toBeVisible();
  await addPhotoFiles(page, 'Gallery', [file, file]);
  await getButton(page, 'Photo 3 of 3').click();
  await getButton(page, 'Add a caption').click();
  await getField(page, 'Caption').fill('The border');
  await getButton(page, 'Done').click();
  await getButton(page, 'Make cover').click();
  await getButton(page, 'Previous photo').click();
  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Delete photo').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Photo 2 of 2, cover, The border').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
}

async function searchProjects(page) {
  const searchField = page.getByLabel('Search names and notes');
  await searchField.fill('tray');
  await expect(getButton(page, 'Show all baskets')).toBeVisible();
  await searchField.fill('egg');
  await expect(getButton(page, /^Egg basket/)).toBeVisible();
}

test('check 10: completes every tab, search, save and photo action while offline', async ({
  page,
  context,
  baseURL,
}) => {
  const requestOrigins = new Set();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));
  await page.goto('/');
  await expect(getButton(page, 'Spacing: 32.7 mm')).toBeVisible();
  // A phone has the fonts and images in its bundle; the preview must finish downloading them.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await getButton(page, 'Increase stakes').click();
  await expect(getButton(page, 'Spacing: 31.4 mm')).toBeVisible();
  await saveBenchAsProject(page, 'Egg basket');
  await runPhotoActions(page);
  await getButton(page, 'Back').click();

  await openTab(page, 'Projects');
  await searchProjects(page);

  await openTab(page, 'Glossary');
  await page.getByLabel('Search the glossary').fill('slype');
  await getButton(page, /^Slype,/).click();
  await expect(page.getByRole('heading', { name: 'Slype', exact: true })).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Library');
  await getButton(page, /^White willow\./).click();
  await getButton(page, 'Use on Bench').click();
  await expect(getButton(page, /^Material.*White willow/)).toBeVisible();

  expect([...requestOrigins]).toEqual([new URL(baseURL).origin]);
});
