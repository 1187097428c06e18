import { createReportStandIns } from '../../dev/standIns/createReportStandIns';
import { FrameHtmlView } from '../../dev/standIns/FrameHtmlView';

export function createTestReportServices() {
  const state = {
    deviceLanguages: ['en'],
    hasMailAccount: true,
    /** 'writePdf' or 'composeMail' makes that service reject. */
    failingService: null,
    /** To share a PDF, a test sets this to `importState.cacheFiles`. */
    cacheFiles: new Map(),
    composedMails: [],
  };

  async function callStandIn(name, ...parameters) {
    if (state.failingService === name) throw new Error(`${name} failed`);
    const standIns = createReportStandIns({
      textsByPath: state.cacheFiles,
      hasMailAccount: () => state.hasMailAccount,
      onCompose: (mail) => state.composedMails.push(mail),
    });
    return standIns[name](...parameters);
  }

  const services = {
    writePdf: (fileName, html) => callStandIn('writePdf', fileName, html),
    composeMail: (draft) => callStandIn('composeMail', draft),
    listDeviceLanguages: () => state.deviceLanguages,
    HtmlView: FrameHtmlView,
  };
  return { state, services };
}
