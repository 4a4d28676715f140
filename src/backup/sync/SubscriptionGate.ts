import { isApiError, type SubscriptionApi } from '@/api';

export type PauseCause = 'purchase-refused' | 'purchase-in-use';

/** Sends each new signed transaction to the server, and pauses uploads from a 403 until the next transaction. */
export class SubscriptionGate {
  pauseCause: PauseCause | null = null;
  private sentTransaction: string | null = null;
  private isTransactionInUse = false;

  constructor(private readonly api: SubscriptionApi) {}

  async sendTransaction(signedTransaction: string | null, signal: AbortSignal): Promise<void> {
    if (signedTransaction === null || signedTransaction === this.sentTransaction) return;
    this.reset();
    try {
      await this.api.putTransaction(signedTransaction, { signal });
    } catch (error) {
      // A refusal does not pause uploads by itself, because the account may have another subscription.
      if (!isApiError(error, 'transaction_invalid', 'transaction_in_use')) throw error;
      this.isTransactionInUse = error.code === 'transaction_in_use';
    }
    this.sentTransaction = signedTransaction;
  }

  pauseUploads(): PauseCause {
    this.pauseCause = this.isTransactionInUse ? 'purchase-in-use' : 'purchase-refused';
    return this.pauseCause;
  }

  reset(): void {
    this.pauseCause = null;
    this.sentTransaction = null;
    this.isTransactionInUse = false;
  }
}
