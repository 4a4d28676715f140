import { ApiError, type EventListeners, type Schemas } from '@/api';

import { MemoryCatalog } from './memoryCatalog';
import { MemoryAccount } from './memoryServerAccount';

const CODE_LIFETIME_MS = 600_000;
const MAX_FAILED_ATTEMPT_COUNT = 5;

interface SignInCode {
  code: string;
  expiresAt: number;
  failedAttemptCount: number;
}

export interface MemorySocket extends EventListeners {
  token: string;
}

function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The server's rules over in-memory maps. Several test devices can share one. */
export class MemoryServer {
  readonly catalog = new MemoryCatalog();
  readonly sockets = new Set<MemorySocket>();

  private readonly accountsByEmail = new Map<string, MemoryAccount>();
  private readonly accountsByToken = new Map<string, MemoryAccount>();
  private readonly accountsByTransactionId = new Map<string, MemoryAccount>();
  private readonly codesByEmail = new Map<string, SignInCode>();
  private nextId = 1;

  findAccount(email: string): MemoryAccount | undefined {
    return this.accountsByEmail.get(normalizeEmail(email));
  }

  /** Returns the code of the latest mail to `email`. */
  getMailedCode(email: string): string {
    const signInCode = this.codesByEmail.get(normalizeEmail(email));
    if (!signInCode) throw new Error(`No code was mailed to email=${email}`);
    return signInCode.code;
  }

  mailCode(email: string): void {
    const code = String(480_000 + this.nextId++);
    const expiresAt = Date.now() + CODE_LIFETIME_MS;
    this.codesByEmail.set(normalizeEmail(email), { code, expiresAt, failedAttemptCount: 0 });
  }

  verifyCode(typedEmail: string, code: string): Schemas['Session'] {
    const email = normalizeEmail(typedEmail);
    const signInCode = this.codesByEmail.get(email);
    if (signInCode && signInCode.code !== code) signInCode.failedAttemptCount++;
    if (
      !signInCode ||
      Date.now() >= signInCode.expiresAt ||
      signInCode.failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT
    ) {
      throw new ApiError('code_expired', `email=${email} has no valid code`);
    }
    if (signInCode.code !== code) throw new ApiError('code_wrong', 'The code does not match');
    this.codesByEmail.delete(email);

    const account =
      this.findAccount(email) ??
      new MemoryAccount({ uid: `account-${this.nextId++}`, email, displayName: null });
    const token = `token-${this.nextId++}`;
    this.accountsByEmail.set(email, account);
    this.accountsByToken.set(token, account);
    return { token, account: account.profile };
  }

  authenticate(token: string | null): MemoryAccount {
    const account = this.accountsByToken.get(token ?? '');
    if (!account) throw new ApiError('not_authenticated', 'The token is missing or revoked');
    return account;
  }

  revokeToken(token: string): void {
    this.accountsByToken.delete(token);
  }

  /** Signs out every device of `account`. Each learns of it from its next request. */
  revokeTokens(account: MemoryAccount): void {
    for (const [token, owner] of this.accountsByToken) if (owner === account) this.revokeToken(token);
  }

  deleteAccount(account: MemoryAccount): void {
    this.revokeTokens(account);
    this.accountsByEmail.delete(account.profile.email);
    for (const [id, owner] of this.accountsByTransactionId) {
      if (owner === account) this.accountsByTransactionId.delete(id);
    }
  }

  /** Accepts the transactions of `SandboxBilling`. */
  recordTransaction(account: MemoryAccount, signedTransaction: string): Schemas['Entitlement'] {
    const json = /^sandbox:(.+)/.exec(signedTransaction)?.[1];
    if (!json) throw new ApiError('transaction_invalid', 'Expected a sandbox transaction');
    const transaction = JSON.parse(json) as {
      originalTransactionId: string;
      productId: string;
      expiresDate: number;
    };
    if ((this.accountsByTransactionId.get(transaction.originalTransactionId) ?? account) !== account) {
      throw new ApiError('transaction_in_use', 'The subscription belongs to another account');
    }
    this.accountsByTransactionId.set(transaction.originalTransactionId, account);
    account.subscriptionExpiresAt = transaction.expiresDate;
    return {
      active: Date.now() < transaction.expiresDate,
      plan: transaction.productId.endsWith('yearly') ? 'yearly' : 'monthly',
      expiresAt: new Date(transaction.expiresDate).toISOString(),
    };
  }

  /** Tells the other devices of `account` about a revision that `originToken` created. */
  announceRevision(account: MemoryAccount, originToken: string | null): void {
    for (const socket of this.sockets) {
      if (socket.token !== originToken && this.accountsByToken.get(socket.token) === account)
        socket.onRevision();
    }
  }
}
