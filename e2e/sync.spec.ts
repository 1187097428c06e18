import { expect } from '@playwright/test';
import { createUsername, PASSWORD } from '../server/test/support/httpClient';
import { createTeam, openApp, startGame, test } from './support/appActions';

let secondApp;

async function fillCredentials(app, username) {
  await app.fillFields({ Username: username, Password: PASSWORD });
}

// Two browser contexts are two phones. Both end signed in to one account, with its team.
test.beforeEach(async ({ app, browser }) => {
  const username = createUsername();
  await app.pressButtons('Sign in to a shared team', 'Create account');
  await fillCredentials(app, username);
  await app.pressButtons('Create account');
  await createTeam(app, [[17, 'Lindqvist']]);
  await app.getControl('Synced').waitFor();

  secondApp = await openApp(await browser.newPage());
  await secondApp.pressButtons('Sign in to a shared team');
  await fillCredentials(secondApp, username);
  await secondApp.pressButtons('Sign in');
  await secondApp.page.getByRole('button', { name: 'New game, Ice Wolves' }).waitFor();
});

test.afterEach(() => secondApp?.page.close());

async function openLiveGameAfterSync(app) {
  await app.pressButtons('Synced', 'Sync now', 'Back', 'Resume game');
}

test('acceptance 12: a game created offline appears on the second device', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await startGame(app);
  await app.pressButtons('Back');
  await app.getControl('Not synced').waitFor();

  await context.setOffline(false);
  await app.getControl('Synced').waitFor();
  await openLiveGameAfterSync(secondApp);

  await expect(secondApp.page.getByText('River Hawks').last()).toBeVisible();
});

test('a second device follows a live game’s clock and goals within seconds', async ({ app }) => {
  await Promise.all([startGame(app), app.page.waitForResponse('**/sync/records')]);
  await openLiveGameAfterSync(secondApp);

  await app.pressButtons(/^Start clock/, 'Goal', '17 Lindqvist');

  await expect(secondApp.page.getByText('Goal · 17 Lindqvist')).toBeVisible({ timeout: 10_000 });
  await expect(secondApp.page.getByRole('button', { name: /^Stop clock/ })).toBeVisible();
});
