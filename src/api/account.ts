import type { HttpClient } from './HttpClient';
import type { Schemas } from './types';

export type Account = Schemas['Account'];

export interface AccountApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Schemas['Session']>;
  revokeToken(token: string): Promise<void>;
  getAccount(): Promise<Account>;
  setDisplayName(displayName: string | null): Promise<Account>;
  deleteAccount(): Promise<void>;
}

export function createAccountApi(client: HttpClient): AccountApi {
  return {
    requestCode(email) {
      const data: Schemas['SignInCodeRequest'] = { email };
      return client.sendPublic({ method: 'POST', url: '/auth/request-code', data });
    },
    verifyCode(email, code) {
      const data: Schemas['VerifyRequest'] = { email, code };
      return client.sendPublic({ method: 'POST', url: '/auth/verify', data });
    },
    revokeToken: (token) => client.sendAuthorized({ method: 'POST', url: '/auth/logout' }, token),
    getAccount: () => client.sendAuthorized({ url: '/account' }),
    setDisplayName(displayName) {
      const data: Schemas['PatchedAccountUpdateRequest'] = { displayName };
      return client.sendAuthorized({ method: 'PATCH', url: '/account', data });
    },
    deleteAccount: () => client.sendAuthorized({ method: 'DELETE', url: '/account' }),
  };
}
