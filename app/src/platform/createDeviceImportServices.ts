import { Linking } from 'react-native';
import type { ImportServices } from '../services/ImportServices';
import {
  checkDeviceContactsAccess,
  listDeviceContacts,
  requestDeviceContactsAccess,
} from './deviceContacts';
import { pickDeviceFile, shareDeviceFile, writeDeviceCacheFile } from './deviceFiles';

export function createDeviceImportServices(): ImportServices {
  return {
    pickFile: pickDeviceFile,
    writeCacheFile: writeDeviceCacheFile,
    shareFile: shareDeviceFile,
    requestContactsAccess: requestDeviceContactsAccess,
    checkContactsAccess: checkDeviceContactsAccess,
    listContacts: listDeviceContacts,
    openSystemSettings: () => Linking.openSettings(),
  };
}
