import { BENCH_SCENES } from './benchScenes';
import { PHOTO_SCENES } from './photoScenes';
import { PROJECT_SCENES } from './projectScenes';
import { REFERENCE_SCENES } from './referenceScenes';
import { WORKSHOP_SCENES } from './workshopScenes';

/**
 * Every screen, sheet, dialog and state, for the screenshots and the accessibility tests.
 *
 * - name: the test title and the screenshot's file name.
 * - records: `{ design, settings, projects, photos }`, stored before start-up.
 * - hasSamples: also stores the preview's sample projects.
 * - stubs: adapter methods to replace, by path. `{ value }` resolves, `{ error }` rejects with
 *   those properties, and `{}` stays pending.
 * - steps: the interactions that lead from the Bench to the scene.
 * - expectedText: identifies the scene, and is scrolled into view.
 * - isLong: the screenshots continue down the page.
 */
export const SCENES = [
  ...BENCH_SCENES,
  ...REFERENCE_SCENES,
  ...PROJECT_SCENES,
  ...PHOTO_SCENES,
  ...WORKSHOP_SCENES,
];
