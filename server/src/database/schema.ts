import type { RecordsByType, RecordType } from '@hockey/core/records/recordSchemas';
import type { RemoteTeam } from '@hockey/core/sync/teams';
import type { Generated, Kysely } from 'kysely';

export interface RecordMetadata {
  /** The team's version at the record's last change. */
  version: number;
  /** An upper bound of the record's size in a pulled page. */
  byteCount: number;
}

type RecordTables = { [Type in RecordType]: RecordsByType[Type] & RecordMetadata };

export interface Schema extends RecordTables {
  account: { id: string; username: string; email: string | null; passwordHash: string };
  session: { id: string; userId: string; generation: number; expiresAt: Date };
  reset_code: { userId: string; codeHash: string; expiresAt: Date };
  throttle: { key: string; attemptCount: number; expiresAt: Date };
  team_state: {
    teamId: string;
    ownerId: string | null;
    teamState: Generated<RemoteTeam['teamState']>;
    epoch: Generated<string>;
    version: Generated<number>;
  };
  /** An invitation is a membership that is not accepted yet. The owner has a row too. */
  membership: { teamId: string; userId: string; isAccepted: boolean };
}

/** The pool, or one of its transactions. */
export type Database = Kysely<Schema>;
