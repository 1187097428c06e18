import { expect } from '@playwright/test';
import { test } from './support/appActions';

test.use({ locale: 'ru-RU', viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ app }) => {
  await app.pressButtons('Explore a sample team');
});

test('no cell of the Russian season mail overflows at 360 px', async ({ app }) => {
  await app.pressButtons('Email');
  const body = app.page.getByTitle('Mail body').contentFrame();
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

test('without a mail account, the share sheet shows the PDF with its shot map', async ({ app }) => {
  await app.setSwitch('hasNoMailAccount', true);

  await app.pressButtons('Email');

  const pdf = app.page
    .getByRole('dialog', { name: 'Share sheet' })
    .getByTitle('PDF')
    .contentFrame();
  await expect(pdf.getByRole('img', { name: /^Карта бросков/ })).toBeVisible();
});
