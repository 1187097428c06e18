import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs a file of server/src with exactly `environment`. `output` collects both streams. */
export function spawnServerCommand(fileName: string, environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/${fileName}`], {
    cwd: path.resolve(__dirname, '../..'),
    env: { USER: process.env.USER, PGPASSWORD: process.env.PGPASSWORD, ...environment },
  });
  const command = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await command.exitCode;
    },
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (command.output += chunk));
  return command;
}

/** Starts the server on a loopback port, and resolves when it listens. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const command = spawnServerCommand('main.ts', { PORT: '0', ...environment });
  const url = await new Promise<string>((resolve, reject) => {
    command.child.stdout.on('data', () => {
      const match = command.output.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (match) resolve(match[0]);
    });
    void command.exitCode.then(() => reject(new Error(`The server exited: ${command.output}`)));
  });
  return { command, url };
}
