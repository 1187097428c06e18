import type { RecordKey } from '@hockey/core/records/fields';

export type ReportRoutes = { SentReports: undefined; SentReport: RecordKey };
