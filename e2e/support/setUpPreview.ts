import { startPreviewBuild } from '../../scripts/browser/startPreviewBuild';

/** Playwright's workers read PREVIEW_URL when they load the configuration. */
export default async function setUpPreview() {
  const preview = await startPreviewBuild();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
