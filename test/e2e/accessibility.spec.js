import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { SCENES } from './scenes';
import { openScene } from './scenes/openScene';

const TOUCH_ROLES = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'textbox',
  'searchbox',
];
// A stepper's slider role is on its label, which only a screen reader operates.
const CONTROL_ROLES = [...TOUCH_ROLES, 'slider'];

function getByRoles(page, roles, options) {
  return roles.map((role) => page.getByRole(role, options)).reduce((all, next) => all.or(next));
}

async function listSeriousViolations(page) {
  // Legacy mode skips the second page that axe opens to merge the results of iframes.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listUnnamedControls(page) {
  return getByRoles(page, CONTROL_ROLES, { name: /^\W*$/ }).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML),
  );
}

function listUndersizedControls(page) {
  return getByRoles(page, TOUCH_ROLES).evaluateAll((controls) =>
    controls
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
      .map((control) => control.ariaLabel ?? control.textContent),
  );
}

/** Runs in the page. Lists what crosses a side of the window, and words split across lines. */
function listOverflows() {
  function isExempt(element) {
    if (!element) return false;
    const { overflowX, textOverflow } = getComputedStyle(element);
    const isIntentional = overflowX === 'auto' || textOverflow === 'ellipsis';
    // The photo pager, whose role is img, keeps the adjacent photos outside the window.
    const isGraphic = element.ariaHidden === 'true' || element.role === 'img';
    return isIntentional || isGraphic || isExempt(element.parentElement);
  }

  function isOutsideWindow({ left, right }) {
    return Math.round(left) < 0 || Math.round(right) > document.documentElement.clientWidth;
  }

  function listOverflowingWords(textNode) {
    return [...textNode.data.matchAll(/[\p{L}\p{N}.]+/gu)]
      .filter(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
        return rectangles.length > 1 || rectangles.some(isOutsideWindow);
      })
      .map(([word]) => `"${word}" in "${textNode.data}"`);
  }

  return [...document.body.querySelectorAll(':not(svg *)')]
    .filter((element) => element.checkVisibility() && !isExempt(element))
    .flatMap((element) =>
      isOutsideWindow(element.getBoundingClientRect())
        ? `<${element.localName}> ${element.ariaLabel ?? element.textContent}`
        : [...element.childNodes]
            .filter((node) => node instanceof Text)
            .flatMap(listOverflowingWords),
    );
}

test('scales text by fontScale, up to maxFontSizeMultiplier', async ({ page }) => {
  await page.goto('/?fontScale=2');

  await expect(page.getByText('Base diameter')).toHaveCSS('font-size', '30px');
  await expect(page.getByRole('heading', { name: 'Bench' })).toHaveCSS('font-size', '39.2px');
});

for (const scene of SCENES) {
  test(`${scene.name} has named 48 × 48 controls and no serious axe violation`, async ({
    page,
  }) => {
    await openScene(page, scene);

    expect.soft(await listUnnamedControls(page)).toEqual([]);
    expect.soft(await listUndersizedControls(page)).toEqual([]);
    expect.soft(await listSeriousViolations(page)).toEqual([]);
  });

  test(`${scene.name} has no horizontal overflow at fontScale 2`, async ({ page }) => {
    await openScene(page, scene, { fontScale: 2 });

    expect(await page.evaluate(listOverflows)).toEqual([]);
  });
}
