import { expect, getButton, getField, test } from './fixtures';

// Chromium has no on-screen keyboard. A shorter window shrinks the same scroll views.
const VIEWPORT_ABOVE_KEYBOARD = { width: 390, height: 360 };

async function expectFieldAboveKeyboard(page, name) {
  await getField(page, name).click();
  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(getField(page, name)).toBeInViewport({ ratio: 0.99 });
  await expect(getField(page, name)).toBeFocused();
}

test.beforeEach(({ page }) => page.goto('/'));

test('keeps a focused Bench field in view', async ({ page }) => {
  await expectFieldAboveKeyboard(page, 'Rounds');
});

test('keeps a focused dialog field in view', async ({ page }) => {
  await getButton(page, /^Height:/).click();

  await expectFieldAboveKeyboard(page, /^Siding height you want/);
});

test('keeps a focused sheet field in view', async ({ page }) => {
  await getButton(page, 'Save as project').click();

  await expectFieldAboveKeyboard(page, 'Notes');
});
