import type { MailDraft, ReportServices } from '../../src/services/ReportServices';
import { CACHE_DIRECTORY } from './createFileSharingStandIn';

export interface ComposedMail extends MailDraft {
  /** The HTML from which a phone writes the attached PDF. */
  attachmentHtml: string;
}

interface StandInOptions {
  textsByPath: Map<string, string>;
  hasMailAccount: () => boolean;
  onCompose: (mail: ComposedMail) => unknown;
}

/** A "PDF" is stored in `textsByPath` as its HTML source. */
export function createReportStandIns({
  textsByPath,
  hasMailAccount,
  onCompose,
}: StandInOptions): Pick<ReportServices, 'writePdf' | 'composeMail'> {
  return {
    async writePdf(fileName, html) {
      const path = CACHE_DIRECTORY + fileName;
      textsByPath.set(path, html);
      return path;
    },
    async composeMail(draft) {
      if (!hasMailAccount()) return 'no_account';
      const attachmentHtml = textsByPath.get(draft.attachment.path);
      if (attachmentHtml === undefined) throw new Error(`No file at path ${draft.attachment.path}`);
      await onCompose({ ...draft, attachmentHtml });
      return 'opened';
    },
  };
}
