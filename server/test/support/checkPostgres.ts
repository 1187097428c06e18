import { exitWithError } from '../../src/exitWithError';
import { createTestDatabase } from './testDatabase';

/** Runs before the server tests. After a failed `beforeAll`, Vitest would count them as skipped. */
export default async function checkPostgres() {
  const database = await createTestDatabase().catch((error) =>
    exitWithError('The server tests failed', error),
  );
  await database.drop();
}
