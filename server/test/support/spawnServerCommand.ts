import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Runs a file of server/src with exactly `environment`. `output` collects both streams. */
export function spawnServerCommand(fileName, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/${fileName}`], {
    cwd: path.resolve(__dirname, '../..'),
    env: { USER: process.env.USER, PGPASSWORD: process.env.PGPASSWORD, ...environment },
  });
  const command = {
    child,
    output: '',
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (command.output += chunk));
  return command;
}
