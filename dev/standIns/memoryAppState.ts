import type { AppState } from '@/services';

import { Listeners } from './listeners';

export class MemoryAppState implements AppState {
  private readonly listeners = new Listeners<boolean>();

  subscribe(listener: (isForeground: boolean) => void): () => void {
    return this.listeners.add(listener);
  }

  setForeground(isForeground: boolean): void {
    this.listeners.emit(isForeground);
  }
}
