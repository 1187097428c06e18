import type { GameEnding } from '@hockey/core/game/score';
import type { GameKey } from '@hockey/core/records/game';
import type { RecordsByType, RecordType } from '@hockey/core/records/recordSchemas';
import type { Rejection } from '@hockey/core/sync/syncRecords';
import type { Role } from '@hockey/core/sync/teams';
import type { Generated } from 'kysely';

/** The signed-in user. The table has at most one row, and the tokens are in the keychain. */
export interface Account {
  id: string;
  username: string;
  lastSyncAt: number | null;
}

/**
 * `pending`: to be created on the server. `active`: syncing. `purged`: local-only after Delete
 * remote data. `revoked` and `deleted`: a read-only copy of a team that the account has lost.
 */
export type LinkState = 'pending' | 'active' | 'purged' | 'revoked' | 'deleted';

/** Binds a local team to one account. */
export interface TeamLink {
  teamId: string;
  userId: string;
  username: string;
  role: Role;
  state: LinkState;
  /** Identifies the server history that `cursor` refers to. Null before the first sync. */
  epoch: string | null;
  cursor: number;
}

/** A record with a change that the server has not acknowledged. */
interface OutboxTable {
  sequence: Generated<number>;
  teamId: string;
  recordType: RecordType;
  recordId: string;
  /** Set when the server refused the record. Pushes then skip it. */
  rejectionCode: Rejection['code'] | null;
}

/** Finished games only. The score is repeated outside `boxScoreJson`, so that lists parse no JSON. */
interface BoxScoreCacheTable extends GameKey {
  statisticsVersion: number;
  ending: GameEnding;
  scoreFor: number;
  scoreAgainst: number;
  boxScoreJson: string;
}

/** An entry made on this device. `assistPlayerId` is set when it added an assist to `eventId`. */
interface UndoEntryTable extends GameKey {
  sequence: Generated<number>;
  eventId: string;
  assistPlayerId: string | null;
}

/** The synced record tables, and the tables that stay on this device. */
export interface Schema extends RecordsByType {
  outbox: OutboxTable;
  box_score_cache: BoxScoreCacheTable;
  undo_entry: UndoEntryTable;
  setting: { name: string; valueJson: string };
  device: { id: string };
  account: Account;
  team_link: TeamLink;
}
