import { z } from 'zod';
import { RECORD_SCHEMAS, type AnyRecord, type RecordType } from '../records/recordSchemas';
import { RECORD_TYPES } from '../sync/syncRecords';

/** For each field name, that field of every record in a page. */
export type Columns = Record<string, unknown[]>;

export interface BackupPage {
  type: RecordType;
  records: AnyRecord[];
}

/** Dictionary encoding: the field of record n is `values[indexes[n]]`. It halves the file. */
const encodedColumnSchema = z.object({
  name: z.string(),
  // The elements are validated once, as the fields of each record.
  values: z.custom<unknown[]>(Array.isArray),
  indexes: z.custom<number[]>(Array.isArray),
});

type EncodedColumn = z.infer<typeof encodedColumnSchema>;

const encodedPageSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    recordCount: z.int().min(1),
    columns: z.array(encodedColumnSchema),
  })
  .refine(({ type, recordCount }) => recordCount <= getPageSize(type), {
    error: 'recordCount exceeds the page size of type',
  })
  .refine(
    ({ recordCount, columns }) => columns.every(({ indexes }) => indexes.length === recordCount),
    { error: 'The length of indexes differs from recordCount' },
  );

/** Bounds the time and memory of one step. A sent report can be as large as 1,000 other records. */
export function getPageSize(type: RecordType): number {
  return type === 'sent_report' ? 1 : 1000;
}

export function serializePage(type: RecordType, recordCount: number, columns: Columns): string {
  return JSON.stringify({
    type,
    recordCount,
    columns: Object.entries(columns).map(([name, values]) => encodeColumn(name, values)),
  });
}

/** Assigns the records to `teamId`. Throws a SyntaxError or a ZodError when `line` is invalid. */
export function parsePage(line: string, teamId: string): BackupPage {
  const { type, recordCount, columns } = encodedPageSchema.parse(JSON.parse(line));
  const records: AnyRecord[] = [];
  // `parse` returns a copy, so one input object serves every record.
  const fields: Record<string, unknown> = {};
  for (let recordIndex = 0; recordIndex < recordCount; recordIndex += 1) {
    for (const { name, values, indexes } of columns) {
      fields[name] = values[indexes[recordIndex] ?? -1];
    }
    fields.teamId = teamId;
    if (type === 'team') fields.id = teamId;
    records.push(RECORD_SCHEMAS[type].parse(fields));
  }
  return { type, records };
}

function encodeColumn(name: string, values: unknown[]): EncodedColumn {
  const indexesByValue = new Map<unknown, number>();
  const indexes = values.map((value) => {
    let index = indexesByValue.get(value);
    if (index === undefined) {
      index = indexesByValue.size;
      indexesByValue.set(value, index);
    }
    return index;
  });
  return { name, values: [...indexesByValue.keys()], indexes };
}
