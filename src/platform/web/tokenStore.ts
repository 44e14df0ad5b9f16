import type {TokenStore} from '../types';

const TOKEN_KEY = 'feltside.token';

export const tokenStore: TokenStore = {
  load: async () => localStorage.getItem(TOKEN_KEY),
  save: async token => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};
