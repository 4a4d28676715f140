import { useMemo, useRef } from 'react';

import type { ExternalFile } from '@/services';
import { useDependencies } from '@/store/hooks';
import { pendingImports, type ImportRequest } from '@/store/projects';

import { useAppNavigation } from './useAppNavigation';

interface PatternImporter {
  /** Opens the system picker, then imports the chosen file. */
  importFromPicker(): Promise<void>;
  /** Imports `file` and releases it, whatever the outcome. */
  importFile(file: ExternalFile, options?: Pick<ImportRequest, 'sourceCatalogId'>): void;
}

/**
 * Starts imports on the `Import` screen, which handles progress, prompts, errors and the free limit.
 * With `navigationMethod` set to `replace`, that screen takes the place of the calling one.
 */
export function useImportPattern(navigationMethod: 'push' | 'replace' = 'push'): PatternImporter {
  const navigation = useAppNavigation();
  const { services } = useDependencies();
  const isPickingRef = useRef(false);

  return useMemo(() => {
    function startImport(request: ImportRequest): void {
      const importId = services.crypto.createUuid();
      pendingImports.set(importId, request);
      navigation[navigationMethod]('Import', { importId });
    }

    return {
      async importFromPicker() {
        // The system picker rejects a second request while it is open.
        if (isPickingRef.current) return;
        isPickingRef.current = true;
        try {
          const file = await services.externalFiles.pick();
          if (file) startImport({ file });
        } catch {
          startImport({ file: null });
        } finally {
          isPickingRef.current = false;
        }
      },
      importFile: (file, options) => startImport({ file, ...options }),
    };
  }, [navigation, navigationMethod, services]);
}
