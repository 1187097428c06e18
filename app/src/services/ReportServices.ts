import type { ComponentType } from 'react';

export interface MailAttachment {
  /** An absolute path in the cache directory, without a URL scheme. */
  path: string;
  fileName: string;
  mimeType: string;
}

export interface MailDraft {
  subject: string;
  bodyHtml: string;
  /** Replaces `bodyHtml` where mail apps drop HTML tables. */
  bodyText: string;
  attachment: MailAttachment;
}

/** Android does not report whether the user went on to send the mail. */
export type ComposeResult = 'opened' | 'no_account';

export interface HtmlViewProps {
  html: string;
  label: string;
}

export interface ReportServices {
  /** Returns the user's languages as ISO 639 codes, most preferred first. */
  listDeviceLanguages: () => string[];
  /** Writes a PDF into the cache directory, replacing any file of that name, and resolves to its path. */
  writePdf: (fileName: string, html: string) => Promise<string>;
  /** Opens the mail composer. Also resolves when the user cancels. */
  composeMail: (draft: MailDraft) => Promise<ComposeResult>;
  /** Fills its parent. It runs no script. */
  HtmlView: ComponentType<HtmlViewProps>;
}
