import { findDuplicatePairs } from '@hockey/core/sync/duplicateEvents';
import { beforeEach, describe, expect, test } from 'vitest';
import { listGameEvents } from '../app/src/data/gameLogs';
import { finishGame } from '../app/src/data/games';
import { listPlayers, savePlayer } from '../app/src/data/players';
import { keepBothEvents, keepOneEvent } from '../app/src/data/sync/duplicateEvents';
import { findTeamSharing } from '../app/src/data/sync/teamSharing';
import { undoLastEntry } from '../app/src/data/undoEntries';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  createSharedGame,
  describeGame,
  editRecord,
  interceptResponse,
  recordEvent,
  syncPhones,
} from './support/phones';

const server = setUpServer();
let owner, member, team, gameKey;

beforeEach(async () => {
  ({ owner, member, team, gameKey } = await createSharedGame(server.url));
});

async function getLastName({ database }, playerId) {
  return (await listPlayers(database, team.teamId)).find(({ id }) => id === playerId).lastName;
}

test('a goal and a goal against from two offline phones make 1–1 on both', async () => {
  await recordEvent(owner, gameKey, 'goal');
  await recordEvent(member, gameKey, 'goal_against');
  expect(await describeGame(owner, gameKey)).toBe('live 1–0 River Hawks');

  await syncPhones(owner, member, owner);

  expect(await describeGame(owner, gameKey)).toBe('live 1–1 River Hawks');
  expect(await describeGame(member, gameKey)).toBe('live 1–1 River Hawks');
});

test('a goal that is undone during its push stays deleted', async () => {
  await recordEvent(member, gameKey, 'save');
  await recordEvent(owner, gameKey, 'goal');
  interceptResponse(owner, 'POST /sync/records', () => undoLastEntry(owner.database, gameKey));

  await syncPhones(member, owner, member, owner, member);

  expect(await describeGame(owner, gameKey)).toBe('live 0–0 River Hawks');
  expect(await describeGame(member, gameKey)).toBe('live 0–0 River Hawks');
});

test('an edit made during a pull of the same record survives', async () => {
  const playerId = team.playerIds[9];
  await editRecord(member, 'player', playerId, { lastName: 'Pulled' });
  interceptResponse(owner, 'GET /sync', () =>
    editRecord(owner, 'player', playerId, { lastName: 'Edited' }),
  );

  await syncPhones(member, owner, owner, member);

  expect(await getLastName(member, playerId)).toBe('Edited');
});

test('an offline edit of the opponent leaves a finished game finished', async () => {
  await finishGame(owner.database, gameKey, {
    endPeriod: 3,
    endClockSeconds: null,
    shootoutWinner: null,
  });
  await editRecord(member, 'game', gameKey.gameId, { opponent: 'North Stars' });

  await syncPhones(owner, member, owner);

  expect(await describeGame(owner, gameKey)).toBe('finished 0–0 North Stars');
});

test('two players who were both given number 9 sync, with a warning', async () => {
  await editRecord(owner, 'player', team.playerIds[9], { active: false });
  for (const { database } of [owner, member]) {
    await savePlayer(database, {
      teamId: team.teamId,
      id: database.generateId(),
      firstName: '',
      lastName: 'Rossi',
      number: 9,
      position: 'F',
      active: true,
    });
  }

  await syncPhones(owner, member, owner);

  expect(await listPlayers(owner.database, team.teamId)).toHaveLength(7);
  expect((await findTeamSharing(member.database, team.teamId)).duplicateNumbers).toEqual([9]);
});

test('an edit from a phone whose clock is a year ahead can be corrected', async () => {
  const playerId = team.playerIds[9];
  member.clockOffsetMs = 365 * 24 * 3600 * 1000;
  await editRecord(member, 'player', playerId, { lastName: 'Future' });
  await syncPhones(member, owner);

  await editRecord(owner, 'player', playerId, { lastName: 'Corrected' });
  await syncPhones(owner, member);

  expect(await getLastName(member, playerId)).toBe('Corrected');
});

describe('a goal that both phones entered', () => {
  async function listPairs({ database }) {
    return findDuplicatePairs(await listGameEvents(database, gameKey));
  }

  beforeEach(async () => {
    for (const phone of [owner, member]) {
      await recordEvent(phone, gameKey, 'shot_on_goal', { playerId: team.playerIds[17] });
      await recordEvent(phone, gameKey, 'goal', { playerId: team.playerIds[17] });
    }
    await syncPhones(owner, member, owner);
  });

  test('Keep both ends the question on the other phone too', async () => {
    await keepBothEvents(owner.database, (await listPairs(owner))[0]);
    await syncPhones(owner, member);

    expect(await listPairs(member)).toEqual([]);
    expect(await describeGame(member, gameKey)).toBe('live 2–0 River Hawks');
  });

  test('Keep one leaves one goal and one shot even when the phones choose differently', async () => {
    const [pair] = await listPairs(owner);
    await keepOneEvent(owner.database, pair, pair[0].id);
    await keepOneEvent(member.database, pair, pair[1].id);

    await syncPhones(owner, member, owner);

    const events = await listGameEvents(owner.database, gameKey);
    expect(events).toMatchObject([
      { actionTypeId: 'shot_on_goal' },
      { actionTypeId: 'goal', shotEventId: events[0].id },
    ]);
  });
});
