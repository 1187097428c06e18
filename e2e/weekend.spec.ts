import { expect, test } from '@playwright/test';
import { fillField, press } from './support/appActions';

const ROSTER =
  '9;Anna;Novak;F\n17;Elin;Lindqvist;F\n4;Ivana;Kovac;D\n30;Nora;Berg;G\n35;Aino;Aalto;G';

async function pressButtons(page, ...names) {
  for (const name of names) await press(page, name);
}

async function importTeam(page) {
  await press(page, 'Create your first team');
  await fillField(page, 'Team name', 'Ice Wolves');
  await pressButtons(page, 'Save', 'Import text file');
  await fillField(page, 'Or paste your roster', ROSTER);
  await pressButtons(page, 'Preview players', 'Import 5 players', 'Back');
}

async function startGameAgainst(page, opponent) {
  await press(page, 'New game, Ice Wolves');
  await fillField(page, 'Opponent', opponent);
  await press(page, '30 Berg', 'radio');
  await press(page, 'Start game');
}

async function setClock(page, period, timeLeft) {
  await press(page, 'Set the clock');
  await press(page, period, 'radio');
  await fillField(page, 'Time left on the scoreboard', timeLeft);
  await press(page, 'Set clock');
}

async function confirmGameEnd(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'End game' }).click();
  await page.getByRole('button', { name: 'Email' }).waitFor();
  await press(page, 'Back');
}

async function recordRegulationWin(page) {
  await startGameAgainst(page, 'River Hawks');
  await setClock(page, '1st', '1000');
  await pressButtons(page, 'Opponent penalty', '2 min', 'Opponent penalty', '2 min');
  await setClock(page, '1st', '930');
  await page.getByText('Power play 5–3 · 1:30').waitFor();
  await pressButtons(page, 'Goal', '17 Lindqvist', 'Done', 'End period', 'Go to 2nd period');
  await pressButtons(page, 'Goal', '4 Kovac', 'Done');
  await pressButtons(page, /^Change goalie/, '35 Aalto');
  await pressButtons(page, 'End period', 'Go to 3rd period', 'End period');
  await confirmGameEnd(page);
}

async function recordShootoutLoss(page) {
  await startGameAgainst(page, 'Polar Foxes');
  await setClock(page, '3rd', '030');
  await press(page, 'Save');
  await pressButtons(page, 'End period', 'Overtime', 'Go to overtime', 'End period', 'Shootout');
  await pressButtons(page, 'We missed', '9 Novak', 'They scored', 'End game');
  await confirmGameEnd(page);
}

async function recordOvertimeWinAfterPulledGoalie(page) {
  await startGameAgainst(page, 'Valley Lynx');
  await setClock(page, '3rd', '200');
  await pressButtons(page, 'Goal against', '30 Berg', 'Done', /^Change goalie/, 'Empty net');
  await setClock(page, '3rd', '005');
  await pressButtons(page, 'Goal', '17 Lindqvist', 'Done');
  await pressButtons(page, 'End period', 'Overtime', 'Go to overtime', '30 Berg');
  await setClock(page, 'OT', '400');
  await pressButtons(page, 'Goal', '9 Novak', 'Done');
  await confirmGameEnd(page);
}

async function correctLastScorer(page) {
  await press(page, /^Last: /);
  await press(page, 'Score sheet', 'tab');
  await pressButtons(page, /Goal · 9 Novak/, 'Edit finished game', /^Scorer/, '17 Lindqvist');
  await pressButtons(page, 'Save', 'Back');
}

test('a new coach’s three games and a correction add up in the season', async ({ page }) => {
  await page.goto('/');
  await importTeam(page);
  await recordRegulationWin(page);
  await recordShootoutLoss(page);
  await recordOvertimeWinAfterPulledGoalie(page);
  await correctLastScorer(page);

  await press(page, 'Ice Wolves');
  await press(page, 'Statistics', 'tab');

  await expect(page.getByLabel('Record 2–1–0')).toBeVisible();
  await expect(page.getByLabel('Lindqvist, Goals: 3')).toBeVisible();
  await press(page, 'Goalies', 'radio');
  await expect(page.getByLabel('Berg, Time in net: 144:00')).toBeVisible();
});
