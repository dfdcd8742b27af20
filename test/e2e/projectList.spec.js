import { expect, getButton, openTab, test } from './fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await openTab(page, 'Projects');
});

test('keeps the search field focused and in position as the results change', async ({ page }) => {
  const searchField = page.getByRole('searchbox');
  await page.getByText('Log basket').waitFor();
  await searchField.click();
  const initialBox = await searchField.boundingBox();

  await page.keyboard.type('logz');
  await expect(page.getByText('No baskets match')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(page.getByText('Log basket')).toBeVisible();

  await expect(searchField).toBeFocused();
  expect(await searchField.boundingBox()).toEqual(initialBox);
});

test('scrolls the last row clear of the "+" button', async ({ page }) => {
  const lastRow = page.getByRole('button', { name: /^Umbrella stand/ });
  await lastRow.waitFor();

  await page.getByTestId('project-list').evaluate((list) => {
    list.scrollTop = list.scrollHeight;
  });

  const rowBox = await lastRow.boundingBox();
  const buttonBox = await getButton(page, 'New project').boundingBox();
  expect(rowBox.y + rowBox.height).toBeLessThan(buttonBox.y);
});
