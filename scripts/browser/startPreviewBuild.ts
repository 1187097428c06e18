import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface PreviewBuild {
  url: string;
  /** Every file in it is served under `url`. */
  outputDirectory: string;
  stop: () => Promise<void>;
}

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../app/dev');

/**
 * Builds the preview for production and serves it on a free loopback port. `pageDirectory` holds the
 * index.html, and is relative to app/dev.
 */
export async function startPreviewBuild(pageDirectory: string = '.'): Promise<PreviewBuild> {
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'hockey-preview-'));
  const configuration = {
    configFile: path.join(PREVIEW_DIRECTORY, 'vite.config.mts'),
    root: path.join(PREVIEW_DIRECTORY, pageDirectory),
    logLevel: 'error',
    build: { outDir: outputDirectory, emptyOutDir: true },
  } as const;
  await build(configuration);
  const server = await preview({ ...configuration, preview: { port: 0 } });
  const url = server.resolvedUrls?.local[0];
  if (!url) throw new Error('The preview server has no local URL');
  return {
    url,
    outputDirectory,
    async stop() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
