import type {TokenStore} from './types';

const KEY = 'editor-session';

/** Town offices share their computers, so the token goes when the tab is closed. */
export const tokenStore: TokenStore = {
  read: async () => sessionStorage.getItem(KEY),
  write: async token => sessionStorage.setItem(KEY, token),
  clear: async () => sessionStorage.removeItem(KEY),
};
