import { Platform } from 'react-native';
import type Mailer from 'react-native-mail';
import type { ReportServices } from '../services/ReportServices';

/** Android calls back only on failure, so no callback within this timeout means success. */
const ANDROID_ERROR_TIMEOUT_MS = 2000;

export function createMailComposer(mailer: typeof Mailer): ReportServices['composeMail'] {
  return ({ subject, bodyHtml, bodyText, attachment: { path, fileName, mimeType } }) =>
    new Promise((resolve, reject) => {
      const isAndroid = Platform.OS === 'android';
      const options = {
        subject,
        // Android mail apps drop HTML tables from a body.
        body: isAndroid ? bodyText : bodyHtml,
        isHTML: !isAndroid,
        attachments: [{ path, mimeType, name: fileName }],
      };
      mailer.mail(options, (error) => {
        if (!error) resolve('opened');
        else if (error === 'not_available') resolve('no_account');
        else reject(new Error(`Mailer.mail failed: ${error}`));
      });
      if (isAndroid) setTimeout(() => resolve('opened'), ANDROID_ERROR_TIMEOUT_MS);
    });
}
