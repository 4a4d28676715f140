import { useEffect, useEffectEvent } from 'react';

import { useImportPattern } from '@/hooks/useImportPattern';
import type { ExternalFile } from '@/services';
import { useDependencies } from '@/store/hooks';

/** Imports each file that another app opens with Crosslet. Call it from one screen that is always mounted. */
export function useOpenedFiles(): void {
  const { services } = useDependencies();
  const { importFile } = useImportPattern();
  const handleFile = useEffectEvent((file: ExternalFile) => importFile(file));
  useEffect(() => services.externalFiles.subscribe((file) => handleFile(file)), [services]);
}
