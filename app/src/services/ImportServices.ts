import type { Contact } from '@hockey/core/roster/contacts';

/** Can be read only once, because iOS moves its temporary copy. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes UTF-8 quickly. The result for other bytes depends on the platform. */
  readText: () => Promise<string>;
  /** Decodes UTF-8 and replaces other bytes with U+FFFD. Too slow for many megabytes. */
  readTextLossy: () => Promise<string>;
}

export interface SharedFile {
  /** An absolute path in the cache directory, without a URL scheme. */
  path: string;
  mimeType: string;
  /** Used when the user shares by mail. */
  subject?: string;
}

/** `limited` means that the user shared only some contacts, which iOS 18 and later allow. */
export type ContactsAccess = 'granted' | 'limited' | 'denied';

export interface ImportServices {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes `text` as UTF-8, replacing any file of that name, and resolves to its path. */
  writeCacheFile: (fileName: string, text: string) => Promise<string>;
  /** Deletes every file that `writeCacheFile` and `writePdf` have written. */
  deleteCacheFiles: () => Promise<void>;
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Shows the system prompt, unless the user has already decided. */
  requestContactsAccess: () => Promise<ContactsAccess>;
  /** Never prompts. */
  checkContactsAccess: () => Promise<ContactsAccess>;
  listContacts: () => Promise<Contact[]>;
  openSystemSettings: () => Promise<void>;
}
