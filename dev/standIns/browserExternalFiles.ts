import { getDocumentAsync } from 'expo-document-picker';

import type { ExternalFile } from '@/services';

import { MemoryExternalFiles } from './memoryExternalFiles';

/** Picks with the browser's file chooser. */
export class BrowserExternalFiles extends MemoryExternalFiles {
  override async pick(): Promise<ExternalFile | null> {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0].file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: async () => undefined,
    };
  }
}
