import { readConfig } from './readConfig';
import { exitWithError } from './exitWithError';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const server = await startServer(readConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
}

main().catch((error) => exitWithError('Cannot start the server', error));
