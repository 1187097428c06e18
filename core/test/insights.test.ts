import { beforeAll, describe, expect, test } from 'vitest';
import { createTranslator } from '../src/locales/translator';
import { compareRates } from '../src/statistics/insights/compareRates';
import { computePlayerInsights } from '../src/statistics/insights/computePlayerInsights';
import { computeTeamInsights } from '../src/statistics/insights/computeTeamInsights';
import { listScopeShots } from '../src/statistics/shotZones';
import { buildEvents, buildLog, buildSampleTeam, buildScope } from './builders';

const translator = createTranslator('en');
const CENTRE = { id: 'centre', position: 'F' };

function buildLogs(gameCount, events, logOptions = {}) {
  return Array.from({ length: gameCount }, () => buildLog({ events, ...logOptions }));
}

function getPlayerInsights(scope, player) {
  return computePlayerInsights(scope, listScopeShots(scope), player, translator);
}

function getTeamInsights(scope) {
  return computeTeamInsights(scope, listScopeShots(scope), translator);
}

const listTopicIds = (claims) => claims.map((claim) => claim.topicId);

const FACEOFFS = [
  ...buildEvents(4, 'faceoff_won', { playerId: 'centre' }),
  ...buildEvents(12, 'faceoff_lost', { playerId: 'centre' }),
  ...buildEvents(6, 'faceoff_won', { playerId: 'winger' }),
  ...buildEvents(4, 'faceoff_lost', { playerId: 'winger' }),
];

test('the squared z-score of two proportions is Yates’ chi-squared', () => {
  const { zScore } = compareRates({
    unit: 'proportion',
    subject: { count: 70, size: 100 },
    reference: { count: 30, size: 100 },
    gameCount: 10,
  });

  // 200 × (|70 × 70 − 30 × 30| − 100)² ÷ 100⁴
  expect(zScore ** 2).toBeCloseTo(30.42);
});

describe('a player', () => {
  test('a claim has its number, its sample and its comparison', () => {
    expect(getPlayerInsights(buildScope(buildLogs(5, FACEOFFS)), CENTRE).weaknesses).toEqual([
      {
        topicId: 'faceoffs',
        title: 'Faceoffs',
        detail: '25.0% of 80 won',
        comparison: 'Other forwards: 60.0%',
      },
    ]);
  });

  test('too few games give the number of games still needed', () => {
    expect(getPlayerInsights(buildScope(buildLogs(2, FACEOFFS)), CENTRE)).toMatchObject({
      weaknesses: [],
      notice: 'Too early to tell. Record about 3 more games.',
    });
  });

  test('a rare event needs more games than the minimum', () => {
    const logs = buildLogs(5, [...FACEOFFS, ...buildEvents(1, 'hit', { playerId: 'centre' })]);

    expect(getPlayerInsights(buildScope(logs), CENTRE).pending).toEqual([
      {
        topicId: 'hit',
        title: 'Hits',
        detail: 'Too early to tell. Record about 5 more games.',
        comparison: null,
      },
    ]);
  });

  test('a disabled action gives no claim', () => {
    const scope = buildScope(buildLogs(5, FACEOFFS), { disabledActionIds: ['faceoff_lost'] });

    expect(getPlayerInsights(scope, CENTRE).weaknesses).toEqual([]);
  });

  test('the only defender is not compared with the forwards', () => {
    const scope = buildScope(buildLogs(10, buildEvents(9, 'hit', { playerId: 'defender' })));

    expect(getPlayerInsights(scope, { id: 'defender', position: 'D' }).notice).toBe(
      'No teammate in this position has figures to compare with yet.',
    );
  });

  test('games in which an action was not counted do not lower its rate', () => {
    const logs = [
      ...buildLogs(9, FACEOFFS),
      ...buildLogs(5, buildEvents(4, 'hit', { playerId: 'centre' })),
    ];

    expect(getPlayerInsights(buildScope(logs), CENTRE).strengths).toMatchObject([
      { detail: '4.00 a game over 5 games', comparison: 'Other forwards: 0.00' },
    ]);
  });

  test('games with only a final score do not lower the scoring rate', () => {
    const logs = [
      ...buildLogs(5, buildEvents(3, 'goal', { playerId: 'centre' })),
      ...buildLogs(5, [], { result: { finalScoreFor: 5, finalScoreAgainst: 0 } }),
    ];

    expect(getPlayerInsights(buildScope(logs), CENTRE).strengths).toMatchObject([
      { detail: '3.00 a game over 5 games', comparison: 'Other forwards: 0.00' },
    ]);
  });

  test('only the three strengths with the highest z-score are listed', () => {
    const events = ['hit', 'takeaway', 'blocked_shot', 'shot_on_goal'].flatMap((actionId, index) =>
      buildEvents(4 + index, actionId, { playerId: 'centre' }),
    );

    const { strengths } = getPlayerInsights(buildScope(buildLogs(5, events)), CENTRE);

    expect(listTopicIds(strengths)).toEqual(['shooting', 'blocked_shot', 'takeaway']);
  });
});

describe('the team', () => {
  test('a period in which it is outscored is a weakness', () => {
    const events = [
      ...buildEvents(1, 'goal', { period: 3 }),
      ...buildEvents(4, 'goal_against', { period: 3 }),
    ];

    expect(getTeamInsights(buildScope(buildLogs(6, events))).weaknesses).toMatchObject([
      { title: '3rd period', detail: 'Outscored 6–24 in 6 games' },
    ]);
  });

  test('its faceoffs read as a share', () => {
    const events = [...buildEvents(15, 'faceoff_won'), ...buildEvents(5, 'faceoff_lost')];

    expect(getTeamInsights(buildScope(buildLogs(5, events))).strengths).toMatchObject([
      { detail: '75.0% of 100 won', comparison: 'Opponents: 25.0%' },
    ]);
  });

  test.each(['shot_on_goal', 'save', 'penalty', 'faceoff_won'])(
    'entering only %s gives no claim',
    (actionId) => {
      const logs = buildLogs(10, buildEvents(8, actionId, { penaltyMinutes: 2 }));

      expect(getTeamInsights(buildScope(logs))).toMatchObject({ strengths: [], weaknesses: [] });
    },
  );
});

describe('seeded seasons', () => {
  const SEEDS = Array.from({ length: 10 }, (_, index) => 1000 + index);

  function simulateSeason(options) {
    const { games, players, actionTypes } = buildSampleTeam(options);
    return { players, scope: buildScope(games, { actionTypes }) };
  }

  test.each([
    { gamesPerSeason: 24, customActionCount: 0, eventsPerGame: 175 },
    { gamesPerSeason: 60, customActionCount: 10, eventsPerGame: 300 },
  ])('at most 1 in 10 equal players gets a claim in $gamesPerSeason games', (options) => {
    const insights = SEEDS.slice(0, 5).flatMap((seed) => {
      const { players, scope } = simulateSeason({ ...options, seed, abilities: {} });
      return players.map((player) => getPlayerInsights(scope, player));
    });

    const claimedCount = insights.filter(
      ({ strengths, weaknesses }) => strengths.length + weaknesses.length > 0,
    ).length;

    expect(claimedCount / insights.length).toBeLessThanOrEqual(0.1);
  });

  describe('with simulated differences in ability', () => {
    const abilities = {
      21: { shotRate: 2, faceoffWinRate: 0.7, penaltyRate: 5 },
      35: { concedingRate: 2.5 },
    };
    let seasons;

    beforeAll(() => {
      seasons = SEEDS.map((seed) => simulateSeason({ seed, abilities }));
    });

    test.each([
      ['shooting', 'strengths', 21],
      ['faceoffs', 'weaknesses', 21],
      ['discipline', 'weaknesses', 21],
      ['saves', 'weaknesses', 35],
    ])('the difference in %s is detected in at least 9 of 10 seasons', (topicId, kind, number) => {
      const detectedSeasons = seasons.filter(({ players, scope }) => {
        const player = players.find((candidate) => candidate.number === number);
        return listTopicIds(getPlayerInsights(scope, player)[kind]).includes(topicId);
      });

      expect(detectedSeasons.length).toBeGreaterThanOrEqual(9);
    });
  });
});
