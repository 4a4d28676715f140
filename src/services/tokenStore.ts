import * as SecureStore from 'expo-secure-store';

export interface TokenStore {
  /** Rejects while the keychain is locked, which is not a sign-out. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  delete(): Promise<void>;
}

const TOKEN_KEY = 'sessionToken';

export function createTokenStore(): TokenStore {
  // Background backup reads the token while the phone is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    read: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    delete: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
