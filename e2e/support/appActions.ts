import { test as baseTest } from '@playwright/test';
import { AppDriver } from '../../scripts/browser/AppDriver';

export async function openApp(page) {
  await page.goto('/');
  return new AppDriver(page);
}

/** Adds the fixture `app`: the empty app in the test's page. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => provideFixture(await openApp(page)),
});

/** From the empty app, creates the Ice Wolves with `players`, a list of [number, last name]. */
export async function createTeam(app, players) {
  await app.pressButtons('Create your first team');
  await app.fillFields({ 'Team name': 'Ice Wolves' });
  await app.pressButtons('Save', 'Add player');
  for (const [number, lastName] of players) {
    await app.fillFields({ 'Last name': lastName, Number: String(number) });
    await app.pressButtons('Save and add another');
    await app.page.getByText(`${lastName} added`).waitFor();
  }
  await app.pressButtons('Close', 'Back');
}

/** Pauses the page's timers, so that the taps count as a double tap on a slow machine too. */
export async function pressTwice(app, name) {
  await app.getControl(name).click({ trial: true });
  await app.page.clock.pauseAt(Date.now() + 10_000);
  await app.getControl(name).dblclick({ delay: 100 });
  await app.page.clock.resume();
}

/** From Home, starts a game against the River Hawks. */
export async function startGame(app) {
  await app.pressButtons('New game, Ice Wolves');
  await app.fillFields({ Opponent: 'River Hawks' });
  await app.pressButtons('Start game');
}
