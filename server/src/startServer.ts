import { buildApp } from './buildApp';
import type { Config } from './readConfig';
import { openDatabase } from './database/openDatabase';
import type { Database } from './database/schema';

const CLEANUP_INTERVAL_MS = 3600 * 1000;

/** Applies the migrations and listens. `stop` lets the requests in progress finish. */
export async function startServer(
  config: Config,
): Promise<{ url: string; stop: () => Promise<void> }> {
  const database = await openDatabase(config.DATABASE_URL);
  const app = await buildApp(config, database);
  const cleanupInterval = setInterval(() => {
    deleteExpiredRows(database).catch((err) => app.log.error({ err }, 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS);
  // A connection that was busy when `stop` was called would otherwise stay open until its idle timeout.
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) void reply.header('connection', 'close');
  });
  app.addHook('onClose', async () => {
    clearInterval(cleanupInterval);
    await database.destroy();
  });
  return {
    url: await app.listen({ port: config.PORT, host: config.HOST }),
    stop: () => app.close(),
  };
}

async function deleteExpiredRows(database: Database): Promise<void> {
  for (const tableName of ['session', 'reset_code', 'throttle'] as const) {
    await database.deleteFrom(tableName).where('expiresAt', '<', new Date()).execute();
  }
}
