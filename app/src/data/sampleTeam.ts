import { getEndTime } from '@hockey/core/game/gameLog';
import { getGameClockId } from '@hockey/core/records/gameClock';
import type { RecordsByType, RecordType } from '@hockey/core/records/recordSchemas';
import { generateSampleTeam, type SampleOptions } from '@hockey/core/sample/generateSampleTeam';
import { runWriteTransaction, type Database } from './database/database';
import { splitIntoBatches } from './records/splitIntoBatches';
import { writeRows } from './records/writeRows';

/** Stores a generated team without outbox entries, because it is never synced. Returns its id. */
export function createSampleTeam(
  database: Database,
  options?: Partial<SampleOptions>,
): Promise<string> {
  return runWriteTransaction(database, async (transaction) => {
    const { deviceId, generateId } = transaction;
    const sample = generateSampleTeam({ now: transaction.getNow(), generateId }, options);
    const { team, games } = sample;
    const { teamId, updatedAt } = team;
    // With a clock at its end, a reopened game resumes there.
    const clocks = games.map((log) => {
      const { period, clockSeconds } = getEndTime(log);
      const gameId = log.game.id;
      return {
        teamId,
        id: getGameClockId(gameId, deviceId),
        updatedAt,
        deleted: false,
        gameId,
        deviceId,
        period,
        elapsedMs: clockSeconds * 1000,
        startedAt: null,
        isShootout: false,
      };
    });

    async function writeRecords<Type extends RecordType>(
      type: Type,
      records: RecordsByType[Type][],
    ): Promise<void> {
      for (const batch of splitIntoBatches(records))
        await writeRows(transaction, teamId, type, batch);
    }

    await writeRecords('team', [team]);
    await writeRecords('player', sample.players);
    await writeRecords('action_type', sample.actionTypes);
    await writeRecords('season', sample.seasons);
    await writeRecords('tournament', sample.tournaments);
    await writeRecords(
      'game',
      games.map((log) => log.game),
    );
    await writeRecords(
      'lineup',
      games.flatMap((log) => log.lineup),
    );
    await writeRecords(
      'event',
      games.flatMap((log) => log.events),
    );
    await writeRecords(
      'game_result',
      games.map((log) => log.result),
    );
    await writeRecords('game_clock', clocks);
    return teamId;
  });
}
