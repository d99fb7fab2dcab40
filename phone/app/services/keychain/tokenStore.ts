import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from './types';

const service = 'editor-session';

export const tokenStore: TokenStore = {
  async read() {
    // An item that can no longer be decrypted is as good as none: signing in replaces it.
    const item = await getGenericPassword({service}).catch(() => null);
    return item ? item.password : null;
  },
  async write(token) {
    await setGenericPassword('editor', token, {
      service,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
