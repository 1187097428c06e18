import { beforeEach, describe, expect, test, vi } from 'vitest';
import { listTeamActions, saveTeamActions } from '../app/src/data/actionTypes';
import { subscribeToCommits } from '../app/src/data/database/database';
import { listGameEvents } from '../app/src/data/gameLogs';
import { saveRecord } from '../app/src/data/records/saveRecord';
import { listRejectedRecords } from '../app/src/data/sync/outbox';
import { seedGame } from '../app/test/support/seed';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  createPhone,
  createSharedGame,
  describeGame,
  editRecord,
  failRequest,
  interceptResponse,
  readAllRecords,
  readRecords,
  recordEvent,
  recordShots,
  shareTeam,
  signInAsNewUser,
  syncPhones,
} from './support/phones';

const server = setUpServer();
let owner, member, team, gameKey;

beforeEach(async () => {
  ({ owner, member, team, gameKey } = await createSharedGame(server.url));
});

function saveReport({ database }, bodyHtml) {
  return saveRecord(database, 'sent_report', {
    teamId: team.teamId,
    id: database.generateId(),
    scope: 'game',
    scopeId: gameKey.gameId,
    language: 'ru',
    sentAt: 1,
    subject: 'Отчёт 🏒',
    bodyText: 'a\n"b"\\',
    bodyHtml,
  });
}

async function syncAndListProgress({ client }, pageSize) {
  const fractions = new Set();
  client.store.subscribe(({ progress }) => progress && fractions.add(progress.fraction));
  await client.sync(pageSize);
  return [...fractions];
}

describe('transfer', () => {
  test('acceptance 12: a game recorded offline reaches a phone that synced in the meantime', async () => {
    const { handleRequest } = owner;
    owner.handleRequest = failRequest;
    const offlineGameKey = await seedGame(owner.database, team, {
      status: 'finished',
      events: [{ actionTypeId: 'goal' }],
    });
    await recordEvent(member, gameKey, 'save');
    await syncPhones(owner, member);

    owner.handleRequest = handleRequest;
    await syncPhones(owner, member);

    expect(await describeGame(member, offlineGameKey)).toBe('finished 1–0 River Hawks');
  });

  test('a new member gets the whole history, with every record type', async () => {
    const goal = {
      actionTypeId: 'goal',
      x: 0.1 + 0.2,
      y: 1 / 3,
      onIceIds: Object.values(team.playerIds),
    };
    await seedGame(owner.database, team, { status: 'finished', events: [goal] });
    await recordShots(owner, gameKey, 1500);
    await saveTeamActions(
      owner.database,
      team.teamId,
      await listTeamActions(owner.database, team.teamId),
    );
    await saveReport(owner, '<p>1–0</p>');
    const newMember = await signInAsNewUser(await createPhone(server.url));

    await shareTeam(owner, newMember, team);

    const records = await readAllRecords(newMember);
    expect(records).toEqual(await readAllRecords(owner));
    expect(Object.values(records)).not.toContainEqual([]);
  });

  test('an interrupted download resumes at its second page after a restart', async () => {
    await recordShots(owner, gameKey, 25);
    await syncPhones(owner);
    interceptResponse(member, 'GET /sync', () =>
      interceptResponse(member, 'GET /sync', failRequest),
    );
    await member.client.sync(10);
    await member.restart();
    member.requests = [];

    await member.client.sync(10);

    expect(member.requests).toEqual(['GET /teams', 'GET /sync', 'GET /sync']);
    expect(await listGameEvents(member.database, gameKey)).toHaveLength(25);
  });

  test('an upload of four pages shows its progress', async () => {
    await recordShots(owner, gameKey, 40);

    expect(await syncAndListProgress(owner, 10)).toEqual([0, 0.25, 0.5, 0.75]);
  });

  test('a download of four pages shows the fraction of the team’s records on the phone', async () => {
    await recordShots(owner, gameKey, 35);
    await syncPhones(owner);

    // The member has 15 of the 50 records already.
    expect(await syncAndListProgress(member, 10)).toEqual([0.3, 0.5, 0.7, 0.9]);
  });

  test('a phone does not download the records that it has just sent', async () => {
    await recordEvent(owner, gameKey, 'goal');
    owner.requests = [];

    await syncPhones(owner, owner);

    expect(owner.requests).toEqual(['GET /teams', 'POST /sync/records', 'GET /teams']);
  });

  test('a following phone pulls only when the team has changed', async () => {
    await recordEvent(owner, gameKey, 'goal');
    member.requests = [];

    await syncPhones(owner, member, member);

    expect(member.requests).toEqual(['GET /teams', 'GET /sync', 'GET /teams']);
  });

  test('a download holds at most two pages that are not stored yet', async () => {
    await recordShots(owner, gameKey, 50);
    await syncPhones(owner);
    let pageCount = 0;
    let maxPageCount = 0;
    subscribeToCommits(member.database, () => (pageCount -= 1));
    member.handleRequest = (route, send) => {
      if (route === 'GET /sync') pageCount += 1;
      maxPageCount = Math.max(maxPageCount, pageCount);
      return send();
    };

    await member.client.sync(10);

    expect(maxPageCount).toBe(2);
  });

  test('neither a push nor an idle poll notifies the commit listeners', async () => {
    await recordEvent(owner, gameKey, 'goal');
    const listener = vi.fn();
    subscribeToCommits(owner.database, listener);

    await syncPhones(owner, owner);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports that together exceed 2 MB all arrive', async () => {
    for (let index = 0; index < 3; index += 1) await saveReport(owner, 'я'.repeat(500_000));

    await syncPhones(owner, member);

    expect((await readAllRecords(member)).sent_report).toHaveLength(3);
  });

  test('pages shrink for a proxy with a lower body limit', async () => {
    await recordShots(owner, gameKey, 300);
    owner.handleRequest = (_route, send, { body = '' }) =>
      body.length > 50_000 ? new Response('<html>', { status: 413 }) : send();

    await syncPhones(owner, member);

    expect(await listGameEvents(member.database, gameKey)).toHaveLength(300);
  });
});

describe('an upload of three pages', () => {
  beforeEach(() => recordShots(owner, gameKey, 30));

  test('reads the second page before the first response arrives', async () => {
    const executeSpy = vi.spyOn(owner.connection, 'execute');
    const countPageReads = () =>
      executeSpy.mock.calls.filter(([sql]) => sql.startsWith('select * from "event"')).length;
    interceptResponse(owner, 'POST /sync/records', () =>
      vi.waitUntil(() => countPageReads() === 2, 10_000),
    );

    await owner.client.sync(10);

    expect(owner.getState().outcome).toBe('synced');
  });

  test('sends no page after a failed one', async () => {
    interceptResponse(owner, 'POST /sync/records', failRequest);

    await owner.client.sync(10);

    expect(await server.countRows('event', team)).toBe(10);
  });

  test('keeps an edit of a record whose page was read already', async () => {
    const { id } = (await readRecords(owner, 'event'))[15];
    interceptResponse(owner, 'POST /sync/records', () =>
      editRecord(owner, 'event', id, { clockSeconds: 99 }),
    );

    await owner.client.sync(10);
    await syncPhones(owner, member);

    expect((await readRecords(member, 'event'))[15].clockSeconds).toBe(99);
  });
});

describe('rejected records', () => {
  /** Bypasses the phone's validation, as a fault in one version of the app might. */
  async function queueInvalidPlayer() {
    await editRecord(owner, 'player', team.playerIds[9], {});
    await owner.database.sql
      .updateTable('player')
      .set({ number: 120 })
      .where('number', '=', 9)
      .execute();
  }

  test('one invalid record does not block the 300 behind it', async () => {
    await queueInvalidPlayer();
    await recordShots(owner, gameKey, 300);

    await syncPhones(owner, member);

    expect(await listGameEvents(member.database, gameKey)).toHaveLength(300);
    expect(owner.getState()).toMatchObject({ unsentCount: 1, rejectedCount: 1 });
  });

  test('a rejected record is skipped until Sync now', async () => {
    await queueInvalidPlayer();
    await syncPhones(owner);
    owner.requests = [];

    await owner.client.sync();
    await owner.client.syncNow();

    expect(owner.requests).toEqual(['GET /teams', 'GET /teams', 'POST /sync/records']);
  });

  test('an edit sends a rejected record again', async () => {
    await queueInvalidPlayer();
    await syncPhones(owner);

    await editRecord(owner, 'player', team.playerIds[9], { number: 12 });
    await syncPhones(owner);

    expect(owner.getState().unsentCount).toBe(0);
  });

  test('a report that exceeds a request is rejected alone', async () => {
    await saveReport(owner, '\u0001'.repeat(400_000));
    await recordEvent(owner, gameKey, 'goal');

    await syncPhones(owner, member);

    expect(await listRejectedRecords(owner.database, team.teamId, 10)).toMatchObject([
      { code: 'too_large' },
    ]);
    expect(await describeGame(member, gameKey)).toBe('live 1–0 River Hawks');
  });
});
