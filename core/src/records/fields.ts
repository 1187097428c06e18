import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** The largest value that `Date` accepts, in milliseconds. */
const MAX_TIMESTAMP = 8.64e15;

/** Lowercase only, so that SQLite's text comparison agrees with PostgreSQL's uuid comparison. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** One line of text. PostgreSQL cannot store a NUL or an unpaired surrogate. */
export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH)
  // eslint-disable-next-line no-control-regex
  .regex(/^[^\u0000-\u001f\ud800-\udfff]*$/u);

export const nameSchema = optionalNameSchema.min(1);

export const sortOrderSchema = z.int().min(0).max(1_000_000);

/** The key of every record is (teamId, id). `deleted` marks a tombstone. */
export const baseRecordSchema = z.object({
  teamId: idSchema,
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export interface RecordKey {
  teamId: string;
  id: string;
}
