import type { Runtime } from '@/runtime';
import { requestSignInCode, verifySignInCode } from '@/store/account';

import type { TestApi } from './createTestApi';

export const TEST_EMAIL = 'stitcher@example.com';

/** Signs a started `runtime` in to the server of `api`, and resolves once its first sync has ended. */
export async function signInTestAccount(
  { store, backup }: Runtime,
  api: TestApi,
  email = TEST_EMAIL,
): Promise<void> {
  await store.dispatch(requestSignInCode(email));
  const code = api.server.getMailedCode(email);
  await store.dispatch(verifySignInCode({ email, code, confirmMerge: async () => true }));
  await backup.requestSync();
}
