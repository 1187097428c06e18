import { Linking } from 'react-native';
import type { ImportServices } from '../services/ImportServices';
import { deleteDeviceCacheFiles, writeDeviceCacheFile } from './deviceCacheFiles';
import {
  checkDeviceContactsAccess,
  listDeviceContacts,
  requestDeviceContactsAccess,
} from './deviceContacts';
import { pickDeviceFile, shareDeviceFile } from './deviceFiles';

export function createDeviceImportServices(): ImportServices {
  return {
    pickFile: pickDeviceFile,
    writeCacheFile: writeDeviceCacheFile,
    deleteCacheFiles: deleteDeviceCacheFiles,
    shareFile: shareDeviceFile,
    requestContactsAccess: requestDeviceContactsAccess,
    checkContactsAccess: checkDeviceContactsAccess,
    listContacts: listDeviceContacts,
    openSystemSettings: () => Linking.openSettings(),
  };
}
