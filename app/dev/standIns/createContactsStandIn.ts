import type { Contact } from '@hockey/core/roster/contacts';
import type { ContactsAccess, ImportServices } from '../../src/services/ImportServices';

/** Like a phone, it refuses to list the contacts while access is denied. */
export function createContactsStandIn(
  getAccess: () => ContactsAccess,
  getContacts: () => Contact[],
): Pick<ImportServices, 'requestContactsAccess' | 'checkContactsAccess' | 'listContacts'> {
  return {
    requestContactsAccess: async () => getAccess(),
    checkContactsAccess: async () => getAccess(),
    async listContacts() {
      if (getAccess() === 'denied') throw new Error('listContacts was called with access denied');
      return getContacts();
    },
  };
}
