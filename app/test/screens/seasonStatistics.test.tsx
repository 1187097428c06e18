import { screen, within } from '@testing-library/react-native';
import { THEMES } from '../../src/ui/theme';
import { createTestDevice } from '../support/createTestDevice';
import { listChartShapes } from '../support/listChartShapes';
import { press, renderApp } from '../support/renderApp';
import { seedGame, seedTeam } from '../support/seed';

/** Two games without 9 Novak. In each, 17 Lindqvist scores with nobody on the ice, and 4 Kovac shoots. */
async function renderSeason() {
  const device = await createTestDevice();
  const team = await seedTeam(device.database);
  const { playerIds } = team;
  for (const opponent of ['River Hawks', 'Polar Foxes']) {
    await seedGame(device.database, team, {
      status: 'finished',
      game: { opponent },
      playerIds: [playerIds[4], playerIds[17], playerIds[30]],
      events: [
        { actionTypeId: 'goal', playerId: playerIds[17], x: 0.88, y: 0.5 },
        { actionTypeId: 'shot_on_goal', playerId: playerIds[4], x: 0.66, y: 0.3 },
        { actionTypeId: 'save', playerId: playerIds[30], x: 0.12, y: 0.5 },
      ],
    });
  }
  await renderApp(device);
  await press('Ice Wolves');
  await press('Statistics', 'tab');
}

function listRowNames() {
  return screen
    .getAllByRole('button', { name: /player page$/ })
    .map((row) => within(row).getByText(/[a-z]/).props.children);
}

test('acceptance 10: the tournament table lists only players with games', async () => {
  await renderSeason();
  await press('Seasons', 'tab');
  await press(/^20\d\d\/\d\d/);
  await press(/^League/);

  await press(/^Tournament statistics/);

  expect(await screen.findByLabelText('Lindqvist, Games played: 2')).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Lindqvist', 'Kovac']);
});

test('pressing the sorted column reverses its order', async () => {
  await renderSeason();

  await press('Points, highest first');

  expect(listRowNames()).toEqual(['Kovac', 'Lindqvist']);
});

test('the worst value is underlined as well as red', async () => {
  await renderSeason();

  expect(screen.getByLabelText('Kovac, Goals: 0')).toHaveStyle({
    color: THEMES.light.colors.negative,
    textDecorationLine: 'underline',
  });
});

test('the game log of a player opens the game', async () => {
  await renderSeason();
  await press('17 Lindqvist, player page');

  await press(/^vs Polar Foxes/);

  expect(await screen.findByRole('tab', { name: 'Score sheet' })).toBeOnTheScreen();
});

test('points by game draws one bar of goals for each game', async () => {
  await renderSeason();
  await press('17 Lindqvist, player page');

  expect(
    listChartShapes(/^Points by game/).filter(({ fill }) => fill === THEMES.light.colors.primary),
  ).toHaveLength(2);
});

test('save% by game draws a line', async () => {
  await renderSeason();
  await press('Goalies', 'radio');
  await press('30 Berg, player page');

  expect(
    listChartShapes(/^Save percentage by game/).filter(
      ({ stroke }) => stroke === THEMES.light.colors.primary,
    ),
  ).toHaveLength(1);
});

test('the season shot map filters by player', async () => {
  await renderSeason();
  await press('Team', 'radio');

  await press('Player: All players');
  await press('4 Kovac', 'radio');

  expect(screen.getByRole('img', { name: 'Shot map with 2 shots' })).toBeOnTheScreen();
});

test('a note about incomplete entry lists its events', async () => {
  await renderSeason();

  await press(/^2 of 2 goals have no on-ice players/);

  expect(await screen.findAllByRole('button', { name: /Goal · 17 Lindqvist/ })).toHaveLength(2);
});

test('the sample team opens on a full season table', async () => {
  await renderApp(await createTestDevice());

  await press('Explore a sample team');

  expect(await screen.findByLabelText('Lindqvist, Games played: 24')).toBeOnTheScreen();
});
