import { REPORT_COLORS } from '@hockey/core/reports/html/markup';
import { expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { deleteSentReport, listSentReports, saveSentReport } from '../../src/data/sentReports';
import { linkTeam } from '../../src/data/sync/teamLinks';
import { deleteTeam } from '../../src/data/teams';
import { buildFileName } from '../../src/services/buildFileName';
import { THEMES } from '../../src/ui/theme';
import { seedTeam } from '../support/seed';

async function seedReports(subjects) {
  const database = await openMemoryDatabase();
  const { teamId } = await seedTeam(database);
  for (const subject of subjects) {
    await saveSentReport(database, {
      teamId,
      scope: 'all_seasons',
      scopeId: teamId,
      language: 'en',
      subject,
      bodyText: 'Text',
      bodyHtml: '<p>Text</p>',
    });
  }
  return { database, teamId };
}

test('the latest report is listed first', async () => {
  const { database } = await seedReports(['First', 'Second']);

  expect((await listSentReports(database)).map(({ subject }) => subject)).toEqual([
    'Second',
    'First',
  ]);
});

test('the reports of a deleted team are not listed', async () => {
  const { database, teamId } = await seedReports(['First']);

  await deleteTeam(database, teamId);

  expect(await listSentReports(database)).toEqual([]);
});

test('the reports of a signed-out account’s team are not listed', async () => {
  const { database, teamId } = await seedReports(['First']);
  const account = { id: database.generateId(), username: 'coach' };

  await linkTeam(database, account, { teamId, role: 'owner', state: 'active' });

  expect(await listSentReports(database)).toEqual([]);
});

test('a deleted report keeps no content', async () => {
  const { database } = await seedReports(['First']);

  await deleteSentReport(database, (await listSentReports(database))[0]);

  expect(await database.sql.selectFrom('sent_report').selectAll().execute()).toMatchObject([
    { deleted: true, subject: '', bodyText: '', bodyHtml: '' },
  ]);
});

test.each([
  ['Протокол · Ice Wolves 4–2 Hawks', 'Протокол-Ice-Wolves-4-2-Hawks.pdf'],
  ['../a\\b: "c"', 'a-b-c.pdf'],
  ['a\u202eb', 'a-b.pdf'],
])('the subject %j gives the file name %s', (subject, expected) => {
  expect(buildFileName(subject, 'pdf')).toBe(expected);
});

test('reports use the colours of the light theme', () => {
  expect(THEMES.light.colors).toMatchObject(REPORT_COLORS);
});
