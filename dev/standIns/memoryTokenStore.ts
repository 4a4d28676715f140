import type { TokenStore } from '@/services';

export class MemoryTokenStore implements TokenStore {
  token: string | null = null;
  /** While true, every call rejects, as the keychain does before the first unlock. */
  isLocked = false;

  async read(): Promise<string | null> {
    this.assertUnlocked();
    return this.token;
  }

  async write(token: string): Promise<void> {
    this.assertUnlocked();
    this.token = token;
  }

  async delete(): Promise<void> {
    this.assertUnlocked();
    this.token = null;
  }

  private assertUnlocked(): void {
    if (this.isLocked) throw new Error('The keychain is locked');
  }
}
