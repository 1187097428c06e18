import { createReportStandIns } from '../../dev/standIns/createReportStandIns';
import { FrameHtmlView } from '../../dev/standIns/FrameHtmlView';

/** `cacheFiles` is the map that the file-sharing stand-in reads. */
export function createTestReportServices(cacheFiles) {
  const state = {
    deviceLanguages: ['en'],
    hasMailAccount: true,
    /** 'writePdf' or 'composeMail' makes that service reject. */
    failingService: null,
    composedMails: [],
  };

  const standIns = createReportStandIns({
    textsByPath: cacheFiles,
    hasMailAccount: () => state.hasMailAccount,
    onCompose: (mail) => state.composedMails.push(mail),
  });
  const services = {
    async writePdf(fileName, html) {
      if (state.failingService === 'writePdf') throw new Error('writePdf failed');
      return standIns.writePdf(fileName, html);
    },
    async composeMail(draft) {
      if (state.failingService === 'composeMail') throw new Error('composeMail failed');
      return standIns.composeMail(draft);
    },
    listDeviceLanguages: () => state.deviceLanguages,
    HtmlView: FrameHtmlView,
  };
  return { state, services };
}
