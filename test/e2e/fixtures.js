import { test as baseTest, expect } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../src/components/ui/doubleTapGuard';

/** Fails any test during which the page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** For a button that has just replaced the previous one, where a quick click is a double tap. */
export function pressWithDelay(page, name) {
  return getButton(page, name).click({ delay: DOUBLE_TAP_INTERVAL_MS });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function saveBenchAsProject(page, name) {
  await getButton(page, 'Save as project').click();
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
