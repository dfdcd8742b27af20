import { dispatchDrag } from './dispatchDrag';
import { expect, getButton, getField, openTab, saveBenchAsProject, test } from './fixtures';
import { addPhotoFiles, createJpegFile } from './photoFixtures';

const TOUCH_Y = 320;

/** Returns the stored size of the image in a grid tile, and its quadrants' colours in reading order. */
function readTileImage(page, label) {
  return getButton(page, label)
    .locator('img')
    .evaluate(async (image) => {
      await image.decode();
      const { naturalWidth: width, naturalHeight: height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      const colorsByChannelBits = { 100: 'red', '010': 'green', '001': 'blue', 111: 'white' };
      const colors = [0.25, 0.75].flatMap((y) =>
        [0.25, 0.75].map((x) => {
          const channels = context.getImageData(x * width, y * height, 1, 1).data.slice(0, 3);
          return colorsByChannelBits[channels.map((channel) => Math.round(channel / 255)).join('')];
        }),
      );
      return { width, height, colors };
    });
}

async function openViewer(page) {
  const file = await createJpegFile(page);
  await addPhotoFiles(page, 'Gallery', [file, file]);
  await getButton(page, 'Photo 1 of 2, cover').click();
  await expectPhotoBox(page, 'width').toBe(390);
}

function expectPhotoBox(page, property) {
  const image = page.getByRole('img', { name: 'Photo 1 of 2' }).locator('img').first();
  return expect.poll(async () => Math.round((await image.boundingBox())?.[property]));
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await saveBenchAsProject(page, 'Egg basket');
});

test('stores large photos upright with a long edge of 2048, across a reload', async ({ page }) => {
  async function expectStoredImages() {
    expect(await readTileImage(page, 'Photo 1 of 2, cover')).toEqual({
      width: 2048,
      height: 1536,
      colors: ['red', 'green', 'blue', 'white'],
    });
    expect(await readTileImage(page, 'Photo 2 of 2')).toEqual({
      width: 1536,
      height: 2048,
      colors: ['blue', 'red', 'white', 'green'],
    });
  }

  await addPhotoFiles(page, 'Gallery', [
    await createJpegFile(page, { width: 4000, height: 3000 }),
    await createJpegFile(page, { width: 4000, height: 3000, isRotated: true }),
  ]);
  await expectStoredImages();

  await page.reload();
  await openTab(page, 'Projects');
  await getButton(page, /^Egg basket/).click();
  await expectStoredImages();
});

test('does not enlarge a small photo', async ({ page }) => {
  await addPhotoFiles(page, 'Camera', [await createJpegFile(page, { width: 640, height: 480 })]);

  expect(await readTileImage(page, 'Photo 1 of 1, cover')).toMatchObject({
    width: 640,
    height: 480,
  });
});

test('keeps a caption with its photo when swiping while typing', async ({ page }) => {
  await openViewer(page);
  await getButton(page, 'Add a caption').click();
  await getField(page, 'Caption').fill('The base');

  await dispatchDrag(page, [{ x: 370, y: TOUCH_Y, dx: -350 }]);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
  await expect(getButton(page, 'Add a caption')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Photo 1 of 2, cover, The base')).toBeVisible();
});

test('zooms in on a double tap, and out with the button', async ({ page }) => {
  await openViewer(page);

  await page.mouse.dblclick(195, TOUCH_Y);
  await expectPhotoBox(page, 'width').toBe(1560);

  await getButton(page, 'Zoom out').click();
  await expectPhotoBox(page, 'width').toBe(390);
});

test('zooms in on a pinch', async ({ page }) => {
  await openViewer(page);

  await dispatchDrag(page, [
    { x: 165, y: TOUCH_Y, dx: -100 },
    { x: 225, y: TOUCH_Y, dx: 100 },
  ]);

  await expectPhotoBox(page, 'width').toBeGreaterThan(600);
});

test('zooms and pans with single taps', async ({ page }) => {
  await openViewer(page);

  await getButton(page, 'Zoom in').click();
  await expectPhotoBox(page, 'width').toBe(975);

  await page.touchscreen.tap(45, TOUCH_Y);
  await expectPhotoBox(page, 'x').toBeCloseTo(-143, -1);
});

test('refits the current photo after a rotation', async ({ page }) => {
  await openViewer(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expectPhotoBox(page, 'height').toBe(334);
  await expect(getButton(page, 'Delete photo')).toBeInViewport({ ratio: 1 });
});
