import { describe, expect, test } from 'vitest';
import { createTranslator } from '../src/locales/translator';
import { buildPlayerSummary } from '../src/statistics/playerSummary';
import { getShotZone } from '../src/statistics/shotZones';
import { buildTeamSummary, listTeamFigures } from '../src/statistics/teamSummary';
import { buildEvent, buildEvents, buildLog, buildScope, PLAYERS } from './builders';
import { buildPlayerDetail } from './reportBuilders';

const translator = createTranslator('en');
const SCORE_ONLY_LOG = buildLog({ result: { finalScoreFor: 5, finalScoreAgainst: 0 } });

describe('the team summary', () => {
  const summarizeTeam = (logs, options) => buildTeamSummary(buildScope(logs, options), translator);

  test('shot share leaves out a game without saves', () => {
    const { rates } = summarizeTeam([
      buildLog({ events: [...buildEvents(3, 'shot_on_goal'), ...buildEvents(1, 'save')] }),
      buildLog({ events: buildEvents(20, 'shot_on_goal') }),
    ]);

    expect(rates[0]).toMatchObject({ label: 'Shot share', value: '75.0%', detail: '3 of 4' });
  });

  test('the overtime of a two-period game is not a third period', () => {
    const { periods } = summarizeTeam([
      buildLog(),
      buildLog({ game: { periods: 2 }, events: buildEvents(1, 'goal', { period: 3 }) }),
    ]);

    expect(periods.headings).toEqual(['1st', '2nd', '3rd', 'OT', 'Total']);
    expect(periods.rows[0].values).toEqual([0, 0, 0, 1, 1]);
  });

  test('opponent names that differ in case and spacing share one record', () => {
    const { opponents } = summarizeTeam([
      SCORE_ONLY_LOG,
      buildLog({ game: { opponent: 'river  hawks' } }),
    ]);

    expect(opponents.rows).toMatchObject([{ label: 'River Hawks', values: [2, '5–0', '1–0–1'] }]);
  });

  test('home and away have separate records', () => {
    const { venues } = summarizeTeam([SCORE_ONLY_LOG, buildLog({ game: { home: false } })]);

    expect(venues.rows.map((row) => row.values)).toEqual([
      [1, '5–0', '1–0–0'],
      [1, '0–0', '0–0–1'],
    ]);
  });

  test('the shot map omits a disabled action', () => {
    const events = ['shot_missed', 'shot_on_goal'].map((actionId) =>
      buildEvent(actionId, '1:00', { x: 0.875, y: 0.5, playerId: 'winger' }),
    );

    const { shots } = summarizeTeam([buildLog({ events })], { disabledActionIds: ['shot_missed'] });

    expect(shots).toMatchObject([
      { actionId: 'shot_on_goal', x: 0.875, y: 0.5, playerId: 'winger' },
    ]);
  });

  test('disabling opponent penalties removes PP%', () => {
    const figures = listTeamFigures(
      buildScope([], { disabledActionIds: ['opponent_penalty'] }),
      translator,
    );

    expect(figures.map(({ label }) => label)).toEqual(['Record', 'Goals', 'PK%']);
  });
});

describe('the player summary', () => {
  const IN_OUR_SLOT = { playerId: 'starter', x: 0.12, y: 0.5 };

  function summarizePlayer(playerId, logs) {
    const scope = {
      ...buildScope(logs),
      seasons: [
        { id: 'new', name: '2026/27' },
        { id: 'old', name: '2025/26' },
      ],
      tournaments: [
        { id: 'tournament', seasonId: 'new' },
        { id: 'old-tournament', seasonId: 'old' },
      ],
    };
    const player = PLAYERS.find(({ id }) => id === playerId);
    return buildPlayerSummary(buildPlayerDetail(player, scope), translator);
  }

  test('save% by zone leaves out a game in which only the goals have a location', () => {
    const goal = buildEvent('goal_against', '1:00', IN_OUR_SLOT);
    const { zones } = summarizePlayer('starter', [
      buildLog({ events: [goal, ...buildEvents(3, 'save', IN_OUR_SLOT)] }),
      buildLog({ events: [goal, ...buildEvents(30, 'save', { playerId: 'starter' })] }),
    ]);

    expect(zones.rows[0]).toMatchObject({ label: 'Slot', values: [2, 3, '75.0'] });
  });

  test('each season has one row', () => {
    const { seasons } = summarizePlayer('winger', [
      buildLog({
        game: { tournamentId: 'old-tournament' },
        events: buildEvents(2, 'goal', { playerId: 'winger' }),
      }),
      buildLog({ events: buildEvents(1, 'goal', { assist1Id: 'winger' }) }),
    ]);

    expect(seasons.rows).toMatchObject([
      { label: '2026/27', values: ['1', '0', '1', '1', '0'] },
      { label: '2025/26', values: ['1', '2', '0', '2', '0'] },
    ]);
  });

  test('the save% chart leaves out games without saves', () => {
    const { chart } = summarizePlayer('starter', [
      buildLog({ events: buildEvents(2, 'save', { playerId: 'starter' }) }),
      buildLog({ events: buildEvents(2, 'goal_against', { playerId: 'starter' }) }),
      SCORE_ONLY_LOG,
    ]);

    expect(chart.series).toMatchObject([{ values: [100] }]);
  });

  test('the game log says why a game has no figures', () => {
    const { gameLog } = summarizePlayer('backup', [buildLog(), SCORE_ONLY_LOG]);

    expect(gameLog.map(({ detail }) => detail)).toEqual(['Final score only', 'Not in net']);
  });
});

test.each([
  ['slot', { side: 'us', x: 0.88, y: 0.5 }],
  ['slot', { side: 'opponent', x: 0.12, y: 0.45 }],
  ['circles', { side: 'us', x: 0.83, y: 0.27 }],
  ['circles', { side: 'us', x: 0.97, y: 0.5 }],
  ['point', { side: 'us', x: 0.66, y: 0.5 }],
])('the zone is %s for %o', (expected, shot) => {
  expect(getShotZone(shot)).toBe(expected);
});
