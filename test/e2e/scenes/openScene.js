import { readFileSync } from 'node:fs';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/components/ui/doubleTapGuard';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { buildDesign } from '../../helpers/buildDesign';
import { expect } from '../fixtures';
import { NOW } from './records';

const PHOTO_URI = `data:image/png;base64,${readFileSync(require.resolve('../../../assets/icon.png'), 'base64')}`;
const STABLE_FRAME_COUNT = 4;

/** Runs in the page. The preview awaits prepareWithyAdapters before it renders the app. */
function installAdapterHooks({ design, settings, projects = [], photos = [], photoUri, stubs }) {
  function createStub({ value, error }) {
    if (error) return () => Promise.reject(Object.assign(new Error('Stubbed failure'), error));
    return () => new Promise((resolve) => value !== undefined && resolve(value));
  }

  window.prepareWithyAdapters = async (adapters) => {
    window.stubWithyAdapters = (stubsByPath) => {
      for (const [path, stub] of Object.entries(stubsByPath)) {
        const keys = path.split('.');
        const methodName = keys.pop();
        keys.reduce((object, key) => object[key], adapters)[methodName] = createStub(stub);
      }
    };

    await adapters.storage.open();
    await adapters.storage.runTransaction(async (transaction) => {
      await transaction.benchState.put(design);
      await transaction.settings.put(settings);
      for (const project of projects) await transaction.projects.put(project);
      for (const { isMissing, ...photo } of photos) {
        await transaction.photos.put(photo);
        if (!isMissing) await adapters.fileStore.importFile(photoUri, photo.fileUri);
      }
    });
    window.stubWithyAdapters(stubs);
  };
}

/** Resolves after consecutive frames without a DOM change, a finite animation or a loading image. */
export function waitUntilStable(page) {
  return page.evaluate(async (requiredFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect.getTiming().iterations < Infinity,
        );
      const isLoading = [...document.images].some(
        (image) => !image.complete && image.loading !== 'lazy',
      );
      frameCount = isAnimating || isLoading ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

export async function openScene(page, scene, { fontScale = 1 } = {}) {
  const { records = {}, stubs = {}, steps = [], hasSamples, expectedText } = scene;
  await page.clock.setSystemTime(NOW);
  await page.addInitScript(installAdapterHooks, {
    ...records,
    design: buildDesign(records.design),
    settings: { ...DEFAULT_SETTINGS, ...records.settings },
    photoUri: records.photos?.length > 0 ? PHOTO_URI : null,
    stubs,
  });
  await page.goto(`/?fontScale=${fontScale}${hasSamples ? '&sample' : ''}`);
  for (const runStep of steps) {
    await runStep(page);
    await waitUntilStable(page);
    // Otherwise the app could discard the next press as the second half of a double tap.
    await page.clock.fastForward(DOUBLE_TAP_INTERVAL_MS);
  }

  const subject = page.getByText(expectedText).filter({ visible: true }).last();
  await expect(subject).toBeVisible();
  // Scrolling to a sheet that is still opening would leave its container scrolled.
  await waitUntilStable(page);
  await subject.scrollIntoViewIfNeeded();
  await waitUntilStable(page);
}
