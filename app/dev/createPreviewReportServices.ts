import type { ImportServices } from '../src/services/ImportServices';
import type { ReportServices } from '../src/services/ReportServices';
import { isSwitchOn } from './previewSwitches';
import { browserCacheFiles, downloadFile } from './standIns/browserFiles';
import { createFileSharingStandIn } from './standIns/createFileSharingStandIn';
import { createReportStandIns } from './standIns/createReportStandIns';
import { FrameHtmlView } from './standIns/FrameHtmlView';
import { showMailComposer, showSharedPdf } from './standIns/reportDialogs';

export function createPreviewReportServices(): ReportServices & Pick<ImportServices, 'shareFile'> {
  return {
    // The stand-in's PDF holds HTML, so the share sheet shows it instead of downloading it.
    ...createFileSharingStandIn(browserCacheFiles, (file) =>
      file.mimeType === 'application/pdf' ? showSharedPdf(file) : downloadFile(file),
    ),
    ...createReportStandIns({
      textsByPath: browserCacheFiles,
      hasMailAccount: () => !isSwitchOn('hasNoMailAccount'),
      onCompose: showMailComposer,
    }),
    listDeviceLanguages: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    HtmlView: FrameHtmlView,
  };
}
