import type { Contact } from '@hockey/core/roster/contacts';
import { Platform } from 'react-native';
import Contacts from 'react-native-contacts';
import { check, PERMISSIONS, request, type PermissionStatus } from 'react-native-permissions';
import type { ContactsAccess } from '../services/ImportServices';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CONTACTS : PERMISSIONS.ANDROID.READ_CONTACTS;

export async function requestDeviceContactsAccess(): Promise<ContactsAccess> {
  return getAccess(await request(PERMISSION));
}

export async function checkDeviceContactsAccess(): Promise<ContactsAccess> {
  return getAccess(await check(PERMISSION));
}

export async function listDeviceContacts(): Promise<Contact[]> {
  const contacts = await Contacts.getAllWithoutPhotos();
  return contacts.map(({ recordID, givenName, familyName }) => ({
    id: recordID,
    // Android returns null for a missing name, and repeats the display name for a missing givenName.
    firstName: givenName === familyName ? '' : (givenName ?? ''),
    lastName: familyName ?? '',
  }));
}

function getAccess(status: PermissionStatus): ContactsAccess {
  return status === 'granted' || status === 'limited' ? status : 'denied';
}
