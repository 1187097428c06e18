import { ApiError } from '@hockey/core/sync/ApiError';
import { beforeEach, expect, test, vi } from 'vitest';
import { createMemoryTokenStore } from '../../dev/standIns/createStorageTokenStore';
import { createFakeApi } from '../../dev/standIns/fakeServer/createFakeApi';
import { createFakeServerState } from '../../dev/standIns/fakeServer/FakeServerState';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { createSyncScheduler } from '../../src/sync/createSyncScheduler';
import { openSyncClient } from '../../src/sync/openSyncClient';
import { seedTeam } from '../support/seed';

let database, client, scheduler, errorCode, requestSeconds;

beforeEach(async () => {
  const serverState = createFakeServerState();
  errorCode = null;
  requestSeconds = [];
  function runWithServerState(work) {
    requestSeconds.push(Date.now() / 1000);
    if (errorCode) throw new ApiError(errorCode);
    return work(serverState);
  }
  database = await openMemoryDatabase();
  client = await openSyncClient({
    database,
    tokenStore: createMemoryTokenStore(),
    createServerApi: (tokenStore) => createFakeApi(runWithServerState, tokenStore),
    reportError: () => undefined,
  });
  await client.signIn(
    await client.getApi().authApi.register({ username: 'coach', password: 'correct horse' }),
  );

  vi.useFakeTimers({ now: 0 });
  const randomSpy = vi.spyOn(Math, 'random').mockReturnValue(1);
  scheduler = createSyncScheduler(client, database);
  const stopScheduler = scheduler.start();
  await vi.advanceTimersByTimeAsync(0);
  requestSeconds = [];
  return () => {
    stopScheduler();
    randomSpy.mockRestore();
    vi.useRealTimers();
  };
});

test('a write is sent within a second', async () => {
  await seedTeam(database);

  await vi.advanceTimersByTimeAsync(1000);

  expect(await database.sql.selectFrom('outbox').selectAll().execute()).toEqual([]);
});

test('an idle app polls every 30 seconds', async () => {
  await vi.advanceTimersByTimeAsync(70_000);

  expect(requestSeconds).toEqual([30, 60]);
});

test('a live game on screen polls every 2 seconds', async () => {
  scheduler.watchLiveGame();

  await vi.advanceTimersByTimeAsync(7000);

  expect(requestSeconds).toEqual([0, 2, 4, 6]);
});

test('failures back off exponentially, whatever is written meanwhile', async () => {
  errorCode = 'server_error';
  scheduler.requestSync();
  await vi.advanceTimersByTimeAsync(7000);

  await seedTeam(database);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62]);
});

test('a required update pauses sync', async () => {
  errorCode = 'upgrade_required';

  await vi.advanceTimersByTimeAsync(600_000);

  expect(requestSeconds).toEqual([30]);
});

test('the app does not poll in the background', async () => {
  scheduler.setIsForeground(false);

  await vi.advanceTimersByTimeAsync(100_000);

  expect(requestSeconds).toEqual([]);
});

test('a return to the foreground syncs at once', async () => {
  scheduler.setIsForeground(false);
  await vi.advanceTimersByTimeAsync(5000);

  scheduler.setIsForeground(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(requestSeconds).toEqual([5]);
});
