import type { ExternalFile, ExternalFiles } from '@/services';

import { Listeners } from './listeners';

export interface MemoryExternalFile extends ExternalFile {
  isRead: boolean;
  isReleased: boolean;
}

/** Text `content` is encoded as UTF-8. `overrides` can report another `size` or make `readBytes` reject. */
export function createExternalFile(
  name: string,
  content: Uint8Array | string,
  overrides: Partial<ExternalFile> = {},
): MemoryExternalFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file: MemoryExternalFile = {
    name,
    size: bytes.length,
    isRead: false,
    isReleased: false,
    async readBytes() {
      file.isRead = true;
      return new Uint8Array(bytes);
    },
    async release() {
      file.isReleased = true;
    },
    ...overrides,
  };
  return file;
}

export class MemoryExternalFiles implements ExternalFiles {
  /** The result of the next `pick`. Null cancels the picker; an error makes `pick` reject. */
  nextPick: ExternalFile | Error | null = null;
  /** The file that launched the app, reported to the first subscriber. */
  launchFile: ExternalFile | null = null;
  pickCount = 0;
  private readonly listeners = new Listeners<ExternalFile>();

  async pick(): Promise<ExternalFile | null> {
    const result = this.nextPick;
    this.nextPick = null;
    this.pickCount++;
    if (result instanceof Error) throw result;
    return result;
  }

  subscribe(listener: (file: ExternalFile) => void): () => void {
    const { launchFile } = this;
    this.launchFile = null;
    if (launchFile) void Promise.resolve(launchFile).then(listener);
    return this.listeners.add(listener);
  }

  /** Simulates "Open with Crosslet" while the app runs. */
  openWithApp(file: ExternalFile): void {
    this.listeners.emit(file);
  }
}
