import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  createPhone,
  createSharedGame,
  editRecord,
  failRequest,
  readAllRecords,
  readRecords,
  recordEvent,
  signIn,
  syncPhones,
} from './support/phones';

const YEAR_MS = 365 * 24 * 3600 * 1000;
const EDITED_TYPES = ['event', 'player'];

const FAULTS = {
  none: (send) => send(),
  dropRequest: failRequest,
  dropResponse: (send) => send().then(failRequest),
  repeatRequest: (send) => send().then(send),
  replayOldestRequest: (send, history) => history.shift()().then(send),
};

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  action: fc.constantFrom(
    'record',
    'edit',
    'delete',
    'rename',
    'rename',
    'jumpClock',
    'sync',
    'sync',
    'syncAll',
  ),
  value: fc.nat(99),
  clockOffsetMs: fc.constantFrom(-YEAR_MS, -1, 0, 1, YEAR_MS),
  faults: fc.array(fc.constantFrom('none', 'none', ...Object.keys(FAULTS)), { maxLength: 5 }),
});

const server = setUpServer();

function getTimestampsById(recordsByType) {
  const records = Object.values(recordsByType).flat();
  return Object.fromEntries(records.map(({ id, updatedAt }) => [id, updatedAt]));
}

async function runScenario(steps) {
  const { owner, member, team, gameKey } = await createSharedGame(server.url);
  const phones = [owner, member, await signIn(await createPhone(server.url), owner.user.username)];
  await syncPhones(phones[2]);
  // Stopped clocks make equal timestamps, the hardest case, common.
  const startTime = Date.now();
  for (const phone of phones) phone.database.getNow = () => startTime + phone.clockOffsetMs;
  const requestHistory = [];
  const latestTimestamps = getTimestampsById(await readAllRecords(owner));

  for (const { phoneIndex, action, value, clockOffsetMs, faults } of steps) {
    const phone = phones[phoneIndex];
    const remainingFaults = [...faults];
    phone.handleRequest = (_route, send) => {
      requestHistory.push(send);
      return FAULTS[remainingFaults.shift() ?? 'none'](send, requestHistory);
    };
    const events = await readRecords(phone, 'event');
    const eventId = events[value % events.length]?.id;
    const pageSize = 1 + (value % 4);
    const actions = {
      record: () => recordEvent(phone, gameKey, value % 2 ? 'goal' : 'goal_against'),
      edit: () => eventId && editRecord(phone, 'event', eventId, { clockSeconds: value }),
      delete: () => eventId && editRecord(phone, 'event', eventId, { deleted: true }),
      rename: () => editRecord(phone, 'player', team.playerIds[9], { lastName: `Name ${value}` }),
      jumpClock: () => (phone.clockOffsetMs = clockOffsetMs),
      sync: () => phone.client.sync(pageSize),
      syncAll: () => Promise.all(phones.map(({ client }) => client.sync(pageSize))),
    };
    await actions[action]();
    for (const type of EDITED_TYPES) {
      for (const { id, updatedAt } of await readRecords(phone, type)) {
        latestTimestamps[id] = Math.max(updatedAt, latestTimestamps[id] ?? 0);
      }
    }
  }

  for (const phone of phones) phone.handleRequest = (_route, send) => send();
  await syncPhones(...phones, ...phones);
  return { phones, latestTimestamps };
}

test(
  'three phones end with equal data that has the latest edit of every record',
  { timeout: 180_000 },
  async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }), async (steps) => {
        const { phones, latestTimestamps } = await runScenario(steps);

        const [records, ...otherRecords] = await Promise.all(phones.map(readAllRecords));
        expect(otherRecords).toEqual([records, records]);
        expect(getTimestampsById(records)).toEqual(latestTimestamps);
        expect(phones.map((phone) => phone.getState().unsentCount)).toEqual([0, 0, 0]);
      }),
      { seed: 6, numRuns: 12, endOnFailure: true },
    );
  },
);
