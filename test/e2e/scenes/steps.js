import { getButton, getField } from '../fixtures';

// Each function returns a step: an async function of the page.

export function pressButton(name) {
  return (page) => getButton(page, name).click();
}

export function pressByRole(role, name) {
  return (page) => page.getByRole(role, { name, exact: true }).click();
}

export function fillField(name, text) {
  return (page) => getField(page, name).fill(text);
}

export function fillSearch(text) {
  return (page) => page.getByRole('searchbox').fill(text);
}

/** Applies stubs, in the format of scene.stubs, after the preceding steps. */
export function stubAdapters(stubs) {
  return (page) => page.evaluate((value) => window.stubWithyAdapters(value), stubs);
}

/** React logs every error that a boundary catches, and the page fixture fails on a logged error. */
export function suppressConsoleErrors() {
  return (page) =>
    page.evaluate(() => {
      console.error = () => {};
    });
}

export const OPEN_PROJECT_STEPS = [pressByRole('tab', 'Projects'), pressButton(/^Apple picker/)];
