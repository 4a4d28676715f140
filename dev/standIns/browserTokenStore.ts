import { del, get, set } from 'idb-keyval';

import type { TokenStore } from '@/services';

const TOKEN_KEY = 'sessionToken';

export const browserTokenStore: TokenStore = {
  read: async () => (await get<string>(TOKEN_KEY)) ?? null,
  write: (token) => set(TOKEN_KEY, token),
  delete: () => del(TOKEN_KEY),
};
