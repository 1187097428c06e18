import { expect, test } from '@playwright/test';
import { createUsername, PASSWORD } from '../server/test/support/httpClient';
import { createTeam, fillField, press, startGame } from './support/appActions';

let secondPage;

async function fillCredentials(page, username) {
  await fillField(page, 'Username', username);
  await fillField(page, 'Password', PASSWORD);
}

// Two browser contexts are two phones. Both end signed in to one account, with its team.
test.beforeEach(async ({ page, browser }) => {
  const username = createUsername();
  await page.goto('/');
  await press(page, 'Sign in to a shared team');
  await press(page, 'Create account');
  await fillCredentials(page, username);
  await press(page, 'Create account');
  await createTeam(page, [[17, 'Lindqvist']]);
  await page.getByRole('button', { name: 'Synced', exact: true }).waitFor();

  secondPage = await browser.newPage();
  await secondPage.goto('/');
  await press(secondPage, 'Sign in to a shared team');
  await fillCredentials(secondPage, username);
  await press(secondPage, 'Sign in');
  await secondPage.getByRole('button', { name: 'New game, Ice Wolves' }).waitFor();
});

test.afterEach(() => secondPage?.close());

async function openLiveGameAfterSync(page) {
  await press(page, 'Synced');
  await press(page, 'Sync now');
  await press(page, 'Back');
  await press(page, 'Resume game');
}

test('acceptance 12: a game created offline appears on the second device', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await startGame(page);
  await press(page, 'Back');
  await page.getByRole('button', { name: 'Not synced', exact: true }).waitFor();

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Synced', exact: true }).waitFor();
  await openLiveGameAfterSync(secondPage);

  await expect(secondPage.getByText('River Hawks').last()).toBeVisible();
});

test('a second device follows a live game’s clock and goals within seconds', async ({ page }) => {
  await Promise.all([startGame(page), page.waitForResponse('**/sync/records')]);
  await openLiveGameAfterSync(secondPage);

  await press(page, /^Start clock/);
  await press(page, 'Goal');
  await press(page, '17 Lindqvist');

  await expect(secondPage.getByText('Goal · 17 Lindqvist')).toBeVisible({ timeout: 10_000 });
  await expect(secondPage.getByRole('button', { name: /^Stop clock/ })).toBeVisible();
});
