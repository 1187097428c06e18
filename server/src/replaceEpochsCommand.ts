import { readConfig } from './readConfig';
import { openDatabase } from './database/openDatabase';
import { exitWithError } from './exitWithError';
import { replaceEpochs } from './teams/teamLifecycle';

async function main(): Promise<void> {
  const database = await openDatabase(readConfig(process.env).DATABASE_URL);
  console.log(`Replaced the epochs of ${await replaceEpochs(database)} teams`);
  await database.destroy();
}

main().catch((error) => exitWithError('Cannot replace the epochs', error));
