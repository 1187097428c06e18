import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildPlayerRecord } from '../server/test/support/httpClient';
import { setUpServer } from '../server/test/support/setUpServer';
import {
  BACKENDS,
  createTeam,
  expectError,
  pullAllRecords,
  seedUsersAndTeam,
} from './support/contract';

describe.each(Object.keys(BACKENDS))('%s', (backendName) => {
  const backend = setUpServer(BACKENDS[backendName]);
  let owner, otherUser, team;

  beforeEach(async () => {
    ({ owner, otherUser, team } = await seedUsersAndTeam(backend));
  });

  describe('edits of one record', () => {
    const id = randomUUID();
    const buildEdit = (updatedAt, number) => buildPlayerRecord({ number }, { id, updatedAt });

    test('the greatest updatedAt of one push wins', async () => {
      const records = [buildEdit(1, 11), buildEdit(3, 33), buildEdit(2, 22)];

      await owner.pushRecords({ ...team, records });

      expect(await pullAllRecords(owner, team)).toEqual([buildEdit(3, 33)]);
    });

    test.each([2, 3])(
      'updatedAt %i does not replace a stored updatedAt of 3',
      async (updatedAt) => {
        await owner.pushRecords({ ...team, records: [buildEdit(3, 33)] });

        await owner.pushRecords({ ...team, records: [buildEdit(updatedAt, 44)] });

        expect(await pullAllRecords(owner, team)).toEqual([buildEdit(3, 33)]);
      },
    );
  });

  test('invalid records are rejected one by one', async () => {
    const validRecord = buildPlayerRecord({ lastName: `'); -- "\\🏒` });
    const records = [
      buildPlayerRecord({ number: 120 }),
      buildPlayerRecord({ lastName: 'a\u0000' }),
      buildPlayerRecord({ firstName: '\ud83c' }),
      buildPlayerRecord({}, { updatedAt: 8.64e15 }),
      buildPlayerRecord({}, { type: 'account' }),
      null,
      validRecord,
    ];

    const { rejected } = await owner.pushRecords({ ...team, records });

    expect(rejected.map(({ fieldName }) => fieldName)).toEqual([
      'number',
      'lastName',
      'firstName',
      'updatedAt',
      'type',
      null,
    ]);
    expect(await pullAllRecords(owner, team)).toEqual([validRecord]);
  });

  test('a push of 1,001 records is refused', async () => {
    await expectError(
      owner.pushRecords({ ...team, records: Array(1001).fill(buildPlayerRecord()) }),
      'invalid_request',
    );
  });

  test('a pull continues from its cursor', async () => {
    const records = [buildPlayerRecord(), buildPlayerRecord(), buildPlayerRecord()];
    await owner.pushRecords({ ...team, records });

    expect(await owner.pullRecords({ ...team, since: 0, limit: 2 })).toEqual({
      records: records.slice(0, 2),
      cursor: 2,
      hasMore: true,
    });
    expect(await owner.pullRecords({ ...team, since: 2 })).toEqual({
      records: records.slice(2),
      cursor: 3,
      hasMore: false,
    });
  });

  test('another epoch is refused', async () => {
    await expectError(
      owner.pushRecords({ ...team, epoch: randomUUID(), records: [] }),
      'epoch_mismatch',
    );
  });

  test('forged team and record ids do not reach another team', async () => {
    const record = buildPlayerRecord();
    await owner.pushRecords({ ...team, records: [record] });
    const otherTeam = await createTeam(otherUser);
    const forgedRecord = buildPlayerRecord(
      { ...team, number: 1 },
      { ...team, id: record.id, updatedAt: 2000 },
    );

    await otherUser.pushRecords({ ...otherTeam, records: [forgedRecord] });

    expect(await pullAllRecords(owner, team)).toEqual([record]);
  });
});
