import type { ExternalFile } from '@/services';

export interface ImportRequest {
  /** Null if the picker was denied access to the chosen file. */
  file: ExternalFile | null;
  sourceCatalogId?: string;
}

/** Requests by the `importId` of their `Import` route. Route parameters must be serializable, and a file is not. */
export const pendingImports = new Map<string, ImportRequest>();
