import { expect, getButton, openTab, test } from './fixtures';

// A letter's heading sits this far below the top of its row.
const HEADING_INSET = 5.5;
const LETTER_ROW_HEIGHT = 39;
const SEARCH_FIELD_INSET = 12;

async function jumpToLetter(page, letter) {
  await getButton(page, 'A–Z index').click();
  await getButton(page, `Jump to ${letter}`).click();
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

function getLetterHeading(page, letter) {
  return page.getByRole('heading', { name: letter, exact: true });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Glossary');
});

test('jumps to the first term of a letter, forwards and backwards', async ({ page }) => {
  for (const headword of ['Tension tray', 'Catalan base', 'Randing']) {
    await jumpToLetter(page, headword[0]);

    const row = page.getByRole('button', { name: new RegExp(`^${headword},`) });
    await expect.poll(() => getTop(row)).toBe(LETTER_ROW_HEIGHT);
  }
});

test('keeps the letter at the top while its terms scroll', async ({ page }) => {
  await jumpToLetter(page, 'S');
  await page.getByRole('button', { name: /^Scallom,/ }).hover();

  await page.mouse.wheel(0, 1500);

  await expect(page.getByRole('button', { name: /^Stake spacing,/ })).toBeInViewport();
  expect(await getTop(getLetterHeading(page, 'S'))).toBe(HEADING_INSET);
});

test('keeps the search field focused at the top while the results change', async ({ page }) => {
  const searchField = page.getByRole('searchbox', { name: 'Search the glossary' });
  await searchField.click();

  await page.keyboard.type('toffee');

  await expect(page.getByText('1 term', { exact: true })).toBeVisible();
  await expect(searchField).toBeFocused();
  expect(await getTop(searchField)).toBe(SEARCH_FIELD_INSET);
});
