import { createPickedFile } from '../../dev/standIns/browserFiles';
import { createContactsStandIn } from '../../dev/standIns/createContactsStandIn';
import { createFileSharingStandIn } from '../../dev/standIns/createFileSharingStandIn';

export function createTestImportServices() {
  const state = {
    /** The `{ name, content }` that the user picks next. Null cancels the picker. */
    fileToPick: null,
    cacheFiles: new Map(),
    sharedFiles: [],
    contactsAccess: 'granted',
    contacts: [],
    hasOpenedSystemSettings: false,
  };
  const services = {
    ...createFileSharingStandIn(state.cacheFiles, (file) => state.sharedFiles.push(file)),
    ...createContactsStandIn(
      () => state.contactsAccess,
      () => state.contacts,
    ),
    pickFile: async () =>
      state.fileToPick &&
      createPickedFile(state.fileToPick.name, new Blob([state.fileToPick.content])),
    async openSystemSettings() {
      state.hasOpenedSystemSettings = true;
    },
  };
  return { state, services };
}
