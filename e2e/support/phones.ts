import { RECORD_TYPES } from '@hockey/core/sync/syncRecords';
import { createMemoryTokenStore } from '../../app/dev/standIns/createStorageTokenStore';
import { openMemoryConnection, openNodeDatabase } from '../../app/dev/standIns/openMemoryDatabase';
import { createApolloApi } from '../../app/src/api/createApolloApi';
import { createGameEvent, recordGameEvent } from '../../app/src/data/gameEvents';
import { listGameSummaries } from '../../app/src/data/gameSummaries';
import { saveRecord, saveRecords } from '../../app/src/data/records/saveRecord';
import { openSyncClient } from '../../app/src/sync/openSyncClient';
import { seedGame, seedTeam } from '../../app/test/support/seed';
import { createUsername, PASSWORD } from '../../server/test/support/httpClient';

/** The app without its screens: real SQLite, the sync client and Apollo over HTTP. */
export async function createPhone(serverUrl) {
  const phone = {
    connection: await openMemoryConnection(),
    clockOffsetMs: 0,
    /** The method and path of each request. */
    requests: [],
    reportedErrors: [],
    tokenStore: createMemoryTokenStore(),
    /** Replace it to drop, delay, repeat or answer requests. */
    handleRequest: (_route, send) => send(),
    getState: () => phone.client.store.getState(),
    /** Opens the sync client again, as a start of the app does. */
    async restart() {
      phone.client = await openSyncClient({
        database: phone.database,
        tokenStore: phone.tokenStore,
        createServerApi: (tokenStore) =>
          createApolloApi({ serverUrl, fetch: fetchThroughPhone }, tokenStore),
        reportError: (error) => phone.reportedErrors.push(error),
      });
    },
  };

  function fetchThroughPhone(url, init) {
    const route = `${init.method} ${new URL(url).pathname}`;
    phone.requests.push(route);
    return phone.handleRequest(route, () => fetch(url, init), init);
  }

  phone.database = await openNodeDatabase(phone.connection, () => Date.now() + phone.clockOffsetMs);
  await phone.restart();
  return phone;
}

async function startSession(phone, routeName, input) {
  const session = await phone.client.getApi().authApi[routeName]({ ...input, password: PASSWORD });
  await phone.client.signIn(session);
  phone.user = session.user;
  return phone;
}

export function signIn(phone, username) {
  return startSession(phone, 'login', { username });
}

export function signInAsNewUser(phone) {
  const username = createUsername();
  return startSession(phone, 'register', { username, email: `${username}@example.com` });
}

export async function syncPhones(...phones) {
  for (const phone of phones) await phone.client.sync();
}

export async function shareTeam(owner, member, { teamId }) {
  await syncPhones(owner);
  await owner.client.getApi().syncApi.inviteMember({ teamId, username: member.user.username });
  await member.client.getApi().syncApi.acceptInvitation({ teamId });
  await syncPhones(member);
}

/** Returns two users' phones that both have one team with one live game. */
export async function createSharedGame(serverUrl) {
  const owner = await signInAsNewUser(await createPhone(serverUrl));
  const member = await signInAsNewUser(await createPhone(serverUrl));
  const team = await seedTeam(owner.database);
  const gameKey = await seedGame(owner.database, team);
  await shareTeam(owner, member, team);
  return { owner, member, team, gameKey };
}

/** Runs `work` once, after the server has answered `route` and before the phone has the response. */
export function interceptResponse(phone, route, work) {
  const { handleRequest } = phone;
  phone.handleRequest = async (requestRoute, send) => {
    const response = await send();
    if (requestRoute === route) {
      phone.handleRequest = handleRequest;
      await work();
    }
    return response;
  };
}

export function failRequest() {
  throw new TypeError('Network request failed');
}

export function recordEvent(phone, gameKey, actionTypeId, details = {}) {
  return recordGameEvent(phone.database, gameKey, {
    actionTypeId,
    period: 1,
    clockSeconds: 60,
    ...details,
  });
}

export function recordShots({ database }, gameKey, shotCount) {
  const createShot = () =>
    createGameEvent(database, gameKey, {
      actionTypeId: 'shot_on_goal',
      period: 1,
      clockSeconds: 60,
    });
  return saveRecords(database, 'event', Array.from({ length: shotCount }, createShot));
}

export async function editRecord({ database }, type, id, changes) {
  const record = await database.sql
    .selectFrom(type)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await saveRecord(database, type, { ...record, ...changes });
}

/** Returns, for example, "live 1–0 River Hawks". */
export async function describeGame({ database }, { teamId, gameId }) {
  const game = (await listGameSummaries(database, { teamId })).find(({ id }) => id === gameId);
  return `${game.status} ${game.scoreFor}–${game.scoreAgainst} ${game.opponent}`;
}

export function readRecords({ database }, type) {
  return database.sql.selectFrom(type).selectAll().orderBy('teamId').orderBy('id').execute();
}

export async function readAllRecords(phone) {
  const recordsByType = {};
  for (const type of RECORD_TYPES) recordsByType[type] = await readRecords(phone, type);
  return recordsByType;
}
