import type { GameEnding } from '@hockey/core/game/score';
import type { GameKey, GameStatus } from '@hockey/core/records/game';
import type { RecordsByType, RecordType } from '@hockey/core/records/recordSchemas';
import type { Generated } from 'kysely';

/** A record with a change that the server has not acknowledged. */
interface OutboxTable {
  sequence: Generated<number>;
  teamId: string;
  recordType: RecordType;
  recordId: string;
}

/** The score is repeated outside `boxScoreJson`, so that game lists parse no JSON. */
interface BoxScoreCacheTable extends GameKey {
  statisticsVersion: number;
  status: GameStatus;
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
}
