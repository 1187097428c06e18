import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export function keepDeviceScreenAwake(): () => void {
  activateKeepAwake();
  return deactivateKeepAwake;
}
