import {
  ACCESSIBLE,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../TokenStorage';

const service = 'padak.refreshToken';

export const keychainTokenStorage: TokenStorage = {
  usesCookie: false,

  hasSession: () => hasGenericPassword({ service }),

  async getRefreshToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : undefined;
  },

  async saveSession({ refreshToken }) {
    if (!refreshToken) {
      return;
    }
    // Uploads continue while the screen is locked, so reading must need no prompt.
    await setGenericPassword('refreshToken', refreshToken, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearSession() {
    await resetGenericPassword({ service });
  },
};
