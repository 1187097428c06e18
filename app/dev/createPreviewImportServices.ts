import type { ContactsAccess, ImportServices } from '../src/services/ImportServices';
import { isSwitchOn } from './previewSwitches';
import { browserCacheFiles, downloadFile, pickBrowserFile } from './standIns/browserFiles';
import { createContactsStandIn } from './standIns/createContactsStandIn';
import { createFileSharingStandIn } from './standIns/createFileSharingStandIn';
import { generateContacts } from './standIns/generateContacts';

const LIMITED_CONTACT_COUNT = 4;

export function createPreviewImportServices(): ImportServices {
  return {
    ...createFileSharingStandIn(browserCacheFiles, downloadFile),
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
