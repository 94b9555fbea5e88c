import { expect, test } from '@playwright/test';
import { getButton, getText, openApp } from './support/app';

test('acceptance check 9: a nonsense search shows "No entry found", and clearing it restores the list', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Glossary').click();

  await page.getByRole('searchbox').fill('zzzz뷁');
  await expect(getText(page, 'No entry found')).toBeVisible();
  await expect(getText(page, '이동 거리')).toBeHidden();

  await getButton(page, 'Clear search').click();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(getText(page, 'No entry found')).toBeHidden();
  await getText(page, '이동 거리').hover();
  // The list is virtualized, so the last term exists only after scrolling to it.
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getText(page, '칼로리')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('a search from a scrolled list shows the best match at the top', async ({ page }) => {
  await openApp(page, { route: { name: 'Glossary' } });
  await getText(page, '이동 거리').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getText(page, '이동 거리')).not.toBeInViewport();

  await page.getByRole('searchbox').fill('에너지');

  await expect(getButton(page, '에너지, Term')).toBeInViewport();
});

test('a saved entry is in Favourites after a restart', async ({ page }) => {
  await openApp(page, { route: { name: 'GlossaryEntry', params: { entryId: 'igloo' } } });
  await getButton(page, 'Save to favourites').click();
  await expect(getButton(page, 'Remove from favourites')).toBeVisible();

  await openApp(page, { route: { name: 'Favourites' } });

  await expect(getButton(page, '따뜻한 얼음집')).toBeVisible();
});
