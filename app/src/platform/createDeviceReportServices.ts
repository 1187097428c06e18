import { getLocales } from 'react-native-localize';
import Mailer from 'react-native-mail';
import type { ReportServices } from '../services/ReportServices';
import { createMailComposer } from './createMailComposer';
import { DeviceHtmlView } from './DeviceHtmlView';
import { writeDevicePdf } from './writeDevicePdf';

export function createDeviceReportServices(): ReportServices {
  return {
    listDeviceLanguages: () => getLocales().map((locale) => locale.languageCode),
    writePdf: writeDevicePdf,
    composeMail: createMailComposer(Mailer),
    HtmlView: DeviceHtmlView,
  };
}
