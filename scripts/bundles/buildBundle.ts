import { readFileSync } from 'node:fs';
import { runReactNativeCli, type Platform } from './runReactNativeCli';

export interface Bundle {
  filePath: string;
  /** The absolute path of every module in the bundle. */
  sourcePaths: string[];
}

/** Builds a release bundle with the command that Xcode and Gradle run. */
export function buildBundle(platform: Platform, entryFile: string, filePath: string): Bundle {
  const sourceMapPath = `${filePath}.map`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return { filePath, sourcePaths: sources };
}
