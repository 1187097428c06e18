import { z } from 'zod';
import { RECORD_SCHEMAS, type AnyRecord, type RecordType } from '../records/recordSchemas';

export const MAX_PAGE_RECORDS = 1000;
export const MAX_PAGE_BYTES = 2_000_000;

/** Parents precede their children. */
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** A record as it is transmitted. Its team is that of the request. */
export interface SyncRecord {
  type: RecordType;
  id: string;
  updatedAt: number;
  deleted: boolean;
  fields: object;
}

export interface TypedRecord {
  type: RecordType;
  record: AnyRecord;
}

export const rejectionSchema = z.object({
  index: z.int(),
  code: z.enum(['invalid_record', 'too_large']),
  fieldName: z.string().nullable(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

/** Keeps every accepted `updatedAt` below the maximum, so that a later edit can exceed it. */
const MAX_CLOCK_SKEW_MS = 100 * 365 * 24 * 3600 * 1000;

const envelopeSchema = z.compile(
  z.object({
    type: z.enum(RECORD_TYPES),
    id: z.string(),
    updatedAt: z.number(),
    deleted: z.boolean(),
    fields: z.custom<object>((value) => typeof value === 'object' && !Array.isArray(value)),
  }),
);

export function toSyncRecord(type: RecordType, record: AnyRecord): SyncRecord {
  const { teamId, id, updatedAt, deleted, ...fields } = record;
  return { type, id, updatedAt, deleted, fields };
}

/** Validates one transmitted record. A `teamId` or `id` inside `fields` has no effect. */
export function parseSyncRecord(
  teamId: string,
  value: unknown,
): TypedRecord | { invalidFieldName: string | null } {
  const envelope = envelopeSchema.safeParse(value);
  if (!envelope.success) return { invalidFieldName: getFieldName(envelope.error) };
  const { type, id, updatedAt, deleted, fields } = envelope.data;
  const record = RECORD_SCHEMAS[type].safeParse(
    Object.assign({}, fields, { teamId, id, updatedAt, deleted }),
  );
  return record.success
    ? { type, record: record.data }
    : { invalidFieldName: getFieldName(record.error) };
}

/** Validates each record of a push by itself, so that an invalid one never fails the others. */
export function parsePushedRecords(
  teamId: string,
  values: unknown[],
  now: number,
): { accepted: TypedRecord[]; rejected: Rejection[] } {
  const accepted: TypedRecord[] = [];
  const rejected: Rejection[] = [];
  values.forEach((value, index) => {
    const result = parseSyncRecord(teamId, value);
    const fieldName =
      'record' in result ? findForbiddenField(result.record, now) : result.invalidFieldName;
    if ('record' in result && fieldName === null) accepted.push(result);
    else rejected.push({ index, code: 'invalid_record', fieldName });
  });
  return { accepted, rejected };
}

export function groupRecordsByType(records: TypedRecord[]): Map<RecordType, AnyRecord[]> {
  const groups = new Map<RecordType, AnyRecord[]>();
  for (const { type, record } of records) {
    const group = groups.get(type);
    if (group) group.push(record);
    else groups.set(type, [record]);
  }
  return groups;
}

function findForbiddenField(record: AnyRecord, now: number): string | null {
  if (record.updatedAt > now + MAX_CLOCK_SKEW_MS) return 'updatedAt';
  if (!('isSample' in record)) return null;
  if (record.isSample) return 'isSample';
  // A team is deleted through its own route, which checks ownership.
  return record.deleted ? 'deleted' : null;
}

function getFieldName(error: z.ZodError): string | null {
  return error.issues[0]?.path[0]?.toString() ?? null;
}
