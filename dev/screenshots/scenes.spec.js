import path from 'node:path';

import { test } from '../../test/e2e/fixtures';
import { SCENES } from '../../test/e2e/scenes';
import { openScene, waitUntilStable } from '../../test/e2e/scenes/openScene';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_PAGE_COUNT = 6;
const DEVICES = [
  { name: 'small', viewport: { width: 320, height: 568 } },
  { name: 'phone', viewport: { width: 390, height: 844 } },
  { name: 'large-text', viewport: { width: 390, height: 844 }, fontScale: 2 },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
];

/** Runs in the page. Scrolls the frontmost scroll view by most of its height; false at its end. */
function scrollToNextPage() {
  const scrollView = document
    .elementsFromPoint(window.innerWidth * 0.7, window.innerHeight * 0.6)
    .find((element) => getComputedStyle(element).overflowY === 'auto');
  const previousOffset = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight * 0.95;
  return scrollView.scrollTop > previousOffset;
}

async function captureColorSchemes(page, deviceName, fileName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitUntilStable(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${deviceName}-${colorScheme}`, fileName),
    });
  }
}

for (const { name, viewport, fontScale, deviceScaleFactor = 1.5 } of DEVICES) {
  test.describe(name, () => {
    test.use({ viewport, deviceScaleFactor });

    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        await openScene(page, scene, { fontScale });
        for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
          await captureColorSchemes(page, name, `${scene.name}-${pageNumber}.png`);
          if (!scene.isLong || !(await page.evaluate(scrollToNextPage))) break;
        }
      });
    }
  });
}
