import { expect, test } from '@playwright/test';
import { createTeam, press, startGame } from './support/appActions';

const PLAYERS = [
  [9, 'Novak'],
  [17, 'Lindqvist'],
];

test.beforeEach(({ page }) => page.goto('/'));

test('a coach goes from an empty app to a finished game', async ({ page }) => {
  await createTeam(page, PLAYERS);
  await startGame(page);

  await press(page, 'Goal');
  await press(page, '17 Lindqvist');
  await press(page, /^Rink/);
  await press(page, '9 Novak', 'checkbox');
  await press(page, 'Done');
  await press(page, 'End game');
  await press(page, 'End game');

  await expect(page.getByText('Final', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Lindqvist, Goals: 1')).toBeVisible();
  await expect(page.getByLabel('Novak, Assists: 1')).toBeVisible();
});

test('a recorded goal survives a reload', async ({ page }) => {
  await createTeam(page, PLAYERS);
  await startGame(page);
  await press(page, 'Goal');
  await press(page, '17 Lindqvist');
  await page.getByText('Goal recorded · 1–0').waitFor();

  await page.reload();
  await press(page, 'Resume game');

  await expect(page.getByText('Goal · 17 Lindqvist')).toBeVisible();
});

test('the second tap of a double tap does not mark a location', async ({ page }) => {
  await createTeam(page, PLAYERS);
  await startGame(page);
  await press(page, 'Shot on goal');

  await page.getByRole('button', { name: '17 Lindqvist' }).dblclick({ delay: 40 });
  await press(page, 'Skip');
  await press(page, /Shot on goal, 17 Lindqvist/);

  await expect(page.getByRole('button', { name: 'Location, None' })).toBeVisible();
});

test('the default actions and 22 players fit at 375 × 667', async ({ page }) => {
  await createTeam(
    page,
    Array.from({ length: 22 }, (_, index) => [index + 1, `Player${index + 1}`]),
  );
  await startGame(page);
  for (const name of ['Faceoff won', 'Assist', 'Save', 'End game']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }

  await press(page, 'Goal');

  for (const name of ['1 Player1', '22 Player22']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
});
