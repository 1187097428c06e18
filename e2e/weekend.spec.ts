import { expect } from '@playwright/test';
import { test } from './support/appActions';

const ROSTER =
  '9;Anna;Novak;F\n17;Elin;Lindqvist;F\n4;Ivana;Kovac;D\n30;Nora;Berg;G\n35;Aino;Aalto;G';

async function importTeam(app) {
  await app.pressButtons('Create your first team');
  await app.fillFields({ 'Team name': 'Ice Wolves' });
  await app.pressButtons('Save', 'Import text file');
  await app.fillFields({ 'Or paste your roster': ROSTER });
  await app.pressButtons('Preview players', 'Import 5 players', 'Back');
}

async function startGameAgainst(app, opponent) {
  await app.pressButtons('New game, Ice Wolves');
  await app.fillFields({ Opponent: opponent });
  await app.pressControl('radio', '30 Berg');
  await app.pressButtons('Start game');
}

async function setClock(app, period, timeLeft) {
  await app.pressButtons('Set the clock');
  await app.pressControl('radio', period);
  await app.fillFields({ 'Time left on the scoreboard': timeLeft });
  await app.pressButtons('Set clock');
}

async function confirmGameEnd(app) {
  await app.page.getByRole('dialog').getByRole('button', { name: 'End game' }).click();
  await app.page.getByRole('button', { name: 'Email' }).waitFor();
  await app.pressButtons('Back');
}

async function recordRegulationWin(app) {
  await startGameAgainst(app, 'River Hawks');
  await setClock(app, '1st', '1000');
  await app.pressButtons('Opponent penalty', '2 min', 'Opponent penalty', '2 min');
  await setClock(app, '1st', '930');
  await app.page.getByText('Power play 5–3 · 1:30').waitFor();
  await app.pressButtons('Goal', '17 Lindqvist', 'Done', 'End period', 'Go to 2nd period');
  await app.pressButtons('Goal', '4 Kovac', 'Done');
  await app.pressButtons(/^Change goalie/, '35 Aalto');
  await app.pressButtons('End period', 'Go to 3rd period', 'End period');
  await confirmGameEnd(app);
}

async function recordShootoutLoss(app) {
  await startGameAgainst(app, 'Polar Foxes');
  await setClock(app, '3rd', '030');
  await app.pressButtons('Save');
  await app.pressButtons('End period', 'Overtime', 'Go to overtime', 'End period', 'Shootout');
  await app.pressButtons('We missed', '9 Novak', 'They scored', 'End game');
  await confirmGameEnd(app);
}

async function recordOvertimeWinAfterPulledGoalie(app) {
  await startGameAgainst(app, 'Valley Lynx');
  await setClock(app, '3rd', '200');
  await app.pressButtons('Goal against', '30 Berg', 'Done', /^Change goalie/, 'Empty net');
  await setClock(app, '3rd', '005');
  await app.pressButtons('Goal', '17 Lindqvist', 'Done');
  await app.pressButtons('End period', 'Overtime', 'Go to overtime', '30 Berg');
  await setClock(app, 'OT', '400');
  await app.pressButtons('Goal', '9 Novak', 'Done');
  await confirmGameEnd(app);
}

async function correctLastScorer(app) {
  await app.pressButtons(/^Last: /);
  await app.pressControl('tab', 'Score sheet');
  await app.pressButtons(/Goal · 9 Novak/, 'Edit finished game', /^Scorer/, '17 Lindqvist');
  await app.pressButtons('Save', 'Back');
}

test('a new coach’s three games and a correction add up in the season', async ({ app }) => {
  await importTeam(app);
  await recordRegulationWin(app);
  await recordShootoutLoss(app);
  await recordOvertimeWinAfterPulledGoalie(app);
  await correctLastScorer(app);

  await app.pressButtons('Ice Wolves');
  await app.pressControl('tab', 'Statistics');

  await expect(app.page.getByLabel('Record 2–1–0')).toBeVisible();
  await expect(app.page.getByLabel('Lindqvist, Goals: 3')).toBeVisible();
  await app.pressControl('radio', 'Goalies');
  await expect(app.page.getByLabel('Berg, Time in net: 144:00')).toBeVisible();
});
