import { test as baseTest, expect } from '@playwright/test';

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

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
