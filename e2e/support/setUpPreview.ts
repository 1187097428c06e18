import { startPreviewBuild } from '../../scripts/browser/startPreviewBuild';
import { startTestServer } from '../../server/test/support/startTestServer';

/** Serves the preview with the real server. Playwright's workers read PREVIEW_URL. */
export default async function setUpPreview() {
  const server = await startTestServer();
  process.env.PREVIEW_SERVER_URL = server.url;
  const preview = await startPreviewBuild().catch(async (error) => {
    await server.stop();
    throw error;
  });
  process.env.PREVIEW_URL = preview.url;
  return async () => {
    await preview.stop();
    await server.stop();
  };
}
