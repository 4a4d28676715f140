import type { Network } from '@/services';

import { Listeners } from './listeners';

export class MemoryNetwork implements Network {
  isOnline = true;
  private readonly listeners = new Listeners<boolean>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}
