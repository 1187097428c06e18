// Starts the browser preview. With DATABASE_URL it also starts the real server, which the preview
// reaches through Vite's proxy. Arguments are passed on to Vite.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { readConfig } from '../server/src/readConfig';
import { exitWithError } from '../server/src/exitWithError';
import { startServer } from '../server/src/startServer';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Kept in a file that Git ignores, so that a restart signs nobody out. */
function getDevelopmentSecret(): string {
  const filePath = path.join(ROOT_DIRECTORY, '.dev-token-secret');
  if (!existsSync(filePath))
    writeFileSync(filePath, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(filePath, 'utf8');
}

async function main(): Promise<void> {
  const server = process.env.DATABASE_URL
    ? await startServer(readConfig({ TOKEN_SECRET: getDevelopmentSecret(), ...process.env }))
    : null;
  console.log(
    server
      ? `Sync uses the real server at ${server.url}`
      : 'DATABASE_URL is not set, so sync uses a fake server inside the browser',
  );

  const vitePath = path.join(path.dirname(require.resolve('vite/package.json')), 'bin/vite.js');
  const vite = spawn(
    process.execPath,
    [vitePath, '--config', 'app/dev/vite.config.mts', ...process.argv.slice(2)],
    {
      cwd: ROOT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, PREVIEW_SERVER_URL: server?.url },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => vite.kill());
  vite.on('exit', (exitCode) => {
    process.exitCode = exitCode ?? 0;
    void server?.stop();
  });
}

main().catch((error) => exitWithError('Cannot start the server', error));
