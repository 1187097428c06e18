import { z } from 'zod';
import { LANGUAGES } from '../locales/languages';
import { baseRecordSchema, idSchema, timestampSchema } from './fields';

/** PostgreSQL cannot store a NUL or an unpaired surrogate. */
// eslint-disable-next-line no-control-regex
const documentTextSchema = z.string().refine((text) => !/[\u0000\ud800-\udfff]/u.test(text));

/** A copy of a report as it was sent. The length limits keep it within one sync request. */
export const sentReportSchema = baseRecordSchema.extend({
  scope: z.enum(['single', 'game', 'sheet', 'tournament', 'season', 'all_seasons', 'player']),
  scopeId: idSchema,
  language: z.enum(LANGUAGES),
  sentAt: timestampSchema,
  subject: documentTextSchema.max(300),
  bodyText: documentTextSchema.max(10_000),
  bodyHtml: documentTextSchema.max(600_000),
});

export type SentReport = z.infer<typeof sentReportSchema>;
