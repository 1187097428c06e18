import { expect, test } from '@playwright/test';
import { press } from './support/appActions';

test.use({ locale: 'ru-RU', viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await press(page, 'Explore a sample team');
});

test('no cell of the Russian season mail overflows at 360 px', async ({ page }) => {
  await press(page, 'Email');
  const body = page.getByTitle('Mail body').contentFrame();
  await body.getByRole('heading', { name: 'Статистика сезона' }).waitFor();

  const overflowingTexts = await body
    .locator('td, th')
    .evaluateAll((cells) =>
      cells
        .filter(
          (cell) => cell.scrollWidth > cell.clientWidth || cell.getBoundingClientRect().right > 360,
        )
        .map((cell) => cell.textContent),
    );

  expect(overflowingTexts).toEqual([]);
});

test('without a mail account, the share sheet shows the PDF with its shot map', async ({
  page,
}) => {
  await page.evaluate(() => sessionStorage.setItem('hasNoMailAccount', 'true'));

  await press(page, 'Email');

  const pdf = page.getByRole('dialog', { name: 'Share sheet' }).getByTitle('PDF').contentFrame();
  await expect(pdf.getByRole('img', { name: /^Карта бросков/ })).toBeVisible();
});
