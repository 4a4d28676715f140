import type { SharedFile, Sharing } from '@/services';

export interface ReceivedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export async function receiveFile({ name, mimeType, chunks }: SharedFile): Promise<ReceivedFile> {
  const copies: Uint8Array[] = [];
  for await (const chunk of chunks) copies.push(new Uint8Array(chunk));
  const bytes = new Uint8Array(copies.reduce((total, copy) => total + copy.length, 0));
  let offset = 0;
  for (const copy of copies) {
    bytes.set(copy, offset);
    offset += copy.length;
  }
  return { name, mimeType, bytes };
}

export class MemorySharing implements Sharing {
  readonly sharedFiles: ReceivedFile[] = [];
  readonly sharedTexts: string[] = [];
  /** While false, sharing rejects. */
  isAvailable = true;

  async shareFile(file: SharedFile): Promise<void> {
    this.assertAvailable();
    this.sharedFiles.push(await receiveFile(file));
  }

  async shareText(text: string): Promise<void> {
    this.assertAvailable();
    this.sharedTexts.push(text);
  }

  async deleteSharedFile(): Promise<void> {
    this.sharedFiles.length = 0;
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('The share sheet is unavailable');
  }
}
