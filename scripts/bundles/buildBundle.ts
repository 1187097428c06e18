import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../app');

export interface Bundle {
  filePath: string;
  /** The absolute path of every module in the bundle. */
  sourcePaths: string[];
}

/** Builds a release bundle with the command that Xcode and Gradle run. */
export function buildBundle(platform: string, entryFile: string, filePath: string): Bundle {
  const sourceMapPath = `${filePath}.map`;
  const cliPath = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');
  execFileSync(
    process.execPath,
    [
      cliPath,
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryFile}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${filePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { cwd: APP_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { filePath, sourcePaths: sources };
}
