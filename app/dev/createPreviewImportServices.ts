import type { ContactsAccess, ImportServices } from '../src/services/ImportServices';
import { isSwitchOn } from './previewSwitches';
import { browserCacheFiles, downloadFile, pickBrowserFile } from './standIns/browserFiles';
import { createContactsStandIn } from './standIns/createContactsStandIn';
import { createFileSharingStandIn } from './standIns/createFileSharingStandIn';
import { generateContacts } from './standIns/generateContacts';
import { showSharedPdf } from './standIns/reportDialogs';

const LIMITED_CONTACT_COUNT = 4;

export function createPreviewImportServices(): ImportServices {
  return {
    // The stand-in's PDF holds HTML, so the share sheet shows it instead of downloading it.
    ...createFileSharingStandIn(browserCacheFiles, (file) =>
      file.mimeType === 'application/pdf' ? showSharedPdf(file) : downloadFile(file),
    ),
    ...createContactsStandIn(getContactsAccess, () =>
      getContactsAccess() === 'limited'
        ? generateContacts().slice(0, LIMITED_CONTACT_COUNT)
        : generateContacts(),
    ),
    pickFile: pickBrowserFile,
    openSystemSettings: async () =>
      alert('A phone opens its Settings app here. In the preview, use the Contacts switches.'),
  };
}

function getContactsAccess(): ContactsAccess {
  if (isSwitchOn('isContactsDenied')) return 'denied';
  return isSwitchOn('isContactsLimited') ? 'limited' : 'granted';
}
