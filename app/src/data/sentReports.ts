import type { RecordKey } from '@hockey/core/records/fields';
import type { SentReport } from '@hockey/core/records/sentReport';
import type { ReportSnapshot } from '@hockey/core/reports/reportSnapshot';
import { runWriteTransaction, type Database } from './database/database';
import { saveRecord } from './records/saveRecord';
import { findTeam, listTeams } from './teams';

export type SentReportSummary = Pick<
  SentReport,
  'teamId' | 'id' | 'scope' | 'language' | 'sentAt' | 'subject'
>;

export function saveSentReport(database: Database, snapshot: ReportSnapshot): Promise<SentReport> {
  return saveRecord(database, 'sent_report', {
    ...snapshot,
    id: database.generateId(),
    sentAt: database.getNow(),
  });
}

/** Returns the reports of every visible team, latest first, without reading their bodies. */
export async function listSentReports(database: Database): Promise<SentReportSummary[]> {
  const teamIds = (await listTeams(database)).map((team) => team.id);
  return database.sql
    .selectFrom('sent_report')
    .select(['teamId', 'id', 'scope', 'language', 'sentAt', 'subject'])
    .where('deleted', '=', false)
    .where('teamId', 'in', teamIds)
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** Returns null when the report or its team is deleted. A report outlives its game or season. */
export async function findSentReport(
  database: Database,
  { teamId, id }: RecordKey,
): Promise<SentReport | null> {
  if (!(await findTeam(database, teamId))) return null;
  const report = await database.sql
    .selectFrom('sent_report')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('id', '=', id)
    .where('deleted', '=', false)
    .executeTakeFirst();
  return report ?? null;
}

/** The tombstone has no content, so that it takes no storage on any phone. */
export function deleteSentReport(database: Database, key: RecordKey): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const report = await findSentReport(transaction, key);
    if (!report) return;
    await saveRecord(transaction, 'sent_report', {
      ...report,
      subject: '',
      bodyText: '',
      bodyHtml: '',
      deleted: true,
    });
  });
}
