import type { ReportServices } from '../src/services/ReportServices';
import { isSwitchOn } from './previewSwitches';
import { browserCacheFiles } from './standIns/browserFiles';
import { createReportStandIns } from './standIns/createReportStandIns';
import { FrameHtmlView } from './standIns/FrameHtmlView';
import { showMailComposer } from './standIns/reportDialogs';

export function createPreviewReportServices(): ReportServices {
  return {
    ...createReportStandIns({
      textsByPath: browserCacheFiles,
      hasMailAccount: () => !isSwitchOn('hasNoMailAccount'),
      onCompose: showMailComposer,
    }),
    listDeviceLanguages: () => navigator.languages.map((tag) => tag.replace(/-.*/, '')),
    HtmlView: FrameHtmlView,
  };
}
