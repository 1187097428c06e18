import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Tokens, TokenStore } from '../api/ServerApi';

const service = 'hockey-stats-session';

export const keychainTokenStore: TokenStore = {
  async readTokens() {
    const credentials = await getGenericPassword({ service });
    return credentials ? (JSON.parse(credentials.password) as Tokens) : null;
  },
  async writeTokens(tokens) {
    if (!tokens) {
      await resetGenericPassword({ service });
      return;
    }
    await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
      service,
      // Sync continues after the screen locks, and a backup must not copy a session to a second phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
};
