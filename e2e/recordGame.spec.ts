import { expect } from '@playwright/test';
import { createTeam, pressTwice, startGame, test } from './support/appActions';

const PLAYERS = [
  [9, 'Novak'],
  [17, 'Lindqvist'],
];

test('a coach goes from an empty app to a finished game', async ({ app }) => {
  await createTeam(app, PLAYERS);
  await startGame(app);

  await app.pressButtons('Goal', '17 Lindqvist', /^Rink/);
  await app.pressControl('checkbox', '9 Novak');
  await app.pressButtons('Done', 'End game', 'End game');

  await expect(app.page.getByText('Final', { exact: true })).toBeVisible();
  await expect(app.page.getByLabel('Lindqvist, Goals: 1')).toBeVisible();
  await expect(app.page.getByLabel('Novak, Assists: 1')).toBeVisible();
});

test('a recorded goal survives a reload', async ({ app }) => {
  await createTeam(app, PLAYERS);
  await startGame(app);
  await app.pressButtons('Goal', '17 Lindqvist');
  await app.page.getByText('Goal recorded · 1–0').waitFor();

  await app.page.reload();
  await app.pressButtons('Resume game');

  await expect(app.page.getByText('Goal · 17 Lindqvist')).toBeVisible();
});

test('the second tap of a double tap does not mark a location', async ({ app }) => {
  await createTeam(app, PLAYERS);
  await startGame(app);
  await app.pressButtons('Shot on goal');

  await pressTwice(app, '17 Lindqvist');
  await app.pressButtons('Skip', /Shot on goal, 17 Lindqvist/);

  await expect(app.getControl('Location, None')).toBeVisible();
});

test('a double tap on Save records one save', async ({ app }) => {
  await createTeam(app, PLAYERS);
  await startGame(app);
  await app.pressButtons(/^Change goalie/, '9 Novak');

  await pressTwice(app, 'Save');
  await app.pressButtons('Block', '17 Lindqvist');

  await app.getControl(/Block, 17 Lindqvist/).waitFor();
  await expect(app.page.getByRole('button', { name: /Save, 9 Novak/ })).toHaveCount(1);
});

test('the default actions and 22 players fit at 375 × 667', async ({ app }) => {
  await createTeam(
    app,
    Array.from({ length: 22 }, (_, index) => [index + 1, `Player${index + 1}`]),
  );
  await startGame(app);
  for (const name of ['Faceoff won', 'Assist', 'Save', 'End game']) {
    await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
  }

  await app.pressButtons('Goal');

  for (const name of ['1 Player1', '22 Player22']) {
    await expect(app.getControl(name)).toBeInViewport({ ratio: 1 });
  }
});
