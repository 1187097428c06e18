import { describe, expect, test } from 'vitest';
import { createTranslator } from '../src/locales/translator';
import { computeBoxScore } from '../src/statistics/computeBoxScore';
import { buildPlayerTable, sortPlayerTable } from '../src/statistics/playerTable';
import { sumBoxScores } from '../src/statistics/sumBoxScores';
import { buildActions, buildBoxScore, buildEvent, buildLog, PLAYERS } from './builders';

function buildTable(events, { group = 'skaters', disabledActionIds = [], roster = PLAYERS } = {}) {
  return buildPlayerTable(buildBoxScore(events).players, roster, {
    group,
    span: 'single_game',
    actions: buildActions({ disabledActionIds }),
    translator: createTranslator('en'),
  });
}

const listPlayerIds = (table) => table.rows.map((row) => row.player.id);

test('goalies are not in the skater table', () => {
  expect(listPlayerIds(buildTable([]))).toEqual(['defender', 'centre', 'winger']);
});

test('a skater who was put in goal is in the goalie table', () => {
  const table = buildTable([buildEvent('goalie_change', '5:00', { playerId: 'centre' })], {
    group: 'goalies',
  });

  expect(listPlayerIds(table)).toEqual(['centre', 'starter', 'backup']);
});

test('disabling an action removes exactly its columns', () => {
  const remainingIds = buildTable([], { disabledActionIds: ['faceoff_won'] }).columns.map(
    ({ id }) => id,
  );

  const removedColumns = buildTable([]).columns.filter(({ id }) => !remainingIds.includes(id));

  expect(removedColumns.map(({ heading }) => heading)).toEqual(['FO%', 'FOW']);
});

test('a table shows the number that the player wore in that game', () => {
  const roster = PLAYERS.map((player) => ({ ...player, number: 99 }));

  expect(buildTable([], { roster }).rows.map((row) => row.player.number)).toEqual([4, 9, 17]);
});

test('rows without a value sort last in ascending order', () => {
  const table = buildTable([buildEvent('shot_on_goal', '1:00', { playerId: 'winger' })]);

  expect(
    listPlayerIds(sortPlayerTable(table, { columnId: 'shotPercentage', direction: 'ascending' })),
  ).toEqual(['winger', 'defender', 'centre']);
});

describe('a goalie in the season’s skater table', () => {
  function getPlusMinusText(logs) {
    const { players } = sumBoxScores(logs.map((log) => computeBoxScore(log)));
    const { columns, rows } = buildPlayerTable(players, PLAYERS, {
      group: 'skaters',
      span: 'several_games',
      actions: buildActions(),
      translator: createTranslator('en'),
    });
    const columnIndex = columns.findIndex(({ id }) => id === 'plusMinus');
    return rows.find(({ player }) => player.id === 'backup').cells[columnIndex].text;
  }

  test('has no plus-minus', () => {
    const log = buildLog({ events: [buildEvent('shot_on_goal', '1:00', { playerId: 'backup' })] });

    expect(getPlusMinusText([log])).toBe('–');
  });

  test('keeps the plus-minus of an earlier game as a forward', () => {
    const log = buildLog({ events: [buildEvent('goal', '1:00', { onIceIds: ['backup'] })] });
    const lineup = log.lineup.map((entry) => ({ ...entry, position: 'F' }));

    expect(getPlusMinusText([{ ...log, lineup }, buildLog()])).toBe('+1');
  });
});
