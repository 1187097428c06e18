/** The stand-ins' states that the preview page can switch, with their labels. */
export const PREVIEW_SWITCHES = [
  { name: 'isOffline', label: 'Offline' },
  { name: 'isContactsDenied', label: 'Contacts denied' },
  { name: 'isContactsLimited', label: 'Contacts limited' },
  { name: 'hasNoMailAccount', label: 'No mail account' },
  { name: 'isStorageFull', label: 'Storage full' },
] as const;

/** These apply only with the `fixture` parameter. */
export const FIXTURE_SWITCHES = [
  { name: 'isStorageSlow', label: 'Storage slow' },
  { name: 'isStorageUnreadable', label: 'Storage unreadable' },
  { name: 'shouldLiveEntryCrash', label: 'Live entry crashes' },
  { name: 'isUpgradeRequired', label: 'Server needs a newer app' },
  { name: 'hasNoServer', label: 'No server, after a reload' },
] as const;

export type SwitchName = (typeof PREVIEW_SWITCHES | typeof FIXTURE_SWITCHES)[number]['name'];

/** Session storage is shared by the preview page and its frame, and by no other tab. */
export function isSwitchOn(name: SwitchName): boolean {
  return sessionStorage.getItem(name) === 'true';
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  sessionStorage.setItem(name, String(isOn));
}
