import type { Sharing } from '@/services';

import { receiveFile } from './memorySharing';

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Delivers whatever the app shares as a download. */
export const browserSharing: Sharing = {
  async shareFile(file) {
    const { name, mimeType, bytes } = await receiveFile(file);
    downloadBlob(name, new Blob([bytes], { type: mimeType }));
  },
  // A download leaves no copy with the app.
  deleteSharedFile: async () => undefined,
  async shareText(text) {
    downloadBlob('shared.txt', new Blob([text], { type: 'text/plain' }));
  },
};
