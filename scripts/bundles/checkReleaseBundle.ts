import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { buildBundle } from './buildBundle';
import { APP_DIRECTORY, type Platform } from './runReactNativeCli';

const FORBIDDEN_SOURCE_PATTERN =
  /^(app|core)\/(dev|test)\/|node_modules\/(msw|sql\.js|react-native-web)\//;

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export function checkReleaseBundle(platform: Platform, outputDirectory: string): void {
  const { filePath, sourcePaths } = buildBundle(
    platform,
    'index.js',
    path.join(outputDirectory, `${platform}.js`),
  );
  const relativePaths = sourcePaths.map((sourcePath) =>
    path.relative(path.dirname(APP_DIRECTORY), sourcePath).replaceAll(path.sep, '/'),
  );
  if (!relativePaths.includes('app/index.js')) {
    throw new Error(`The ${platform} source map does not list app/index.js`);
  }
  const forbiddenPaths = relativePaths.filter((relativePath) =>
    FORBIDDEN_SOURCE_PATTERN.test(relativePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${forbiddenPaths.join('\n')}`);
  }

  const bytecodePath = `${filePath}.hbc`;
  execFileSync(getHermescPath(), ['-emit-binary', '-O', '-w', '-out', bytecodePath, filePath], {
    stdio: 'inherit',
  });
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  return path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    relativePath,
  );
}
