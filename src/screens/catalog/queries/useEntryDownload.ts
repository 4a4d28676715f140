import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import type { CatalogEntry } from '@/domain/catalog';
import { useHaptics } from '@/hooks/useHaptics';
import { useImportPattern } from '@/hooks/useImportPattern';
import { downloadEntryFile, DownloadMismatchError } from '@/store/catalog';
import { useAppDispatch } from '@/store/hooks';

import { catalogKeys } from './queryKeys';
import { classifyFailure, type CatalogFailure } from './useQueryFailure';

export type DownloadFailure = CatalogFailure | 'mismatch';

interface EntryDownload {
  /** The downloaded fraction, or null while no download runs. */
  fraction: number | null;
  failure: DownloadFailure | null;
  start(): void;
  cancel(): void;
}

function classifyDownloadFailure(error: Error): DownloadFailure {
  return error instanceof DownloadMismatchError ? 'mismatch' : classifyFailure(error);
}

/** Downloads the file of `entry` and starts its import. Leaving the screen cancels the download. */
export function useEntryDownload(entry: CatalogEntry): EntryDownload {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const haptics = useHaptics();
  const { importFile } = useImportPattern();
  const controllerRef = useRef<AbortController | null>(null);
  const [fraction, setFraction] = useState(0);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      dispatch(downloadEntryFile(entry, { signal, onProgress: setFraction })),
  });

  // `reset` also detaches the callbacks that `mutate` received.
  const cancel = useCallback(() => {
    controllerRef.current?.abort();
    reset();
  }, [reset]);
  // The returned cleanup function runs when the screen loses focus.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  function start(): void {
    cancel();
    controllerRef.current = new AbortController();
    setFraction(0);
    mutate(controllerRef.current.signal, {
      onSuccess: (file) => importFile(file, { sourceCatalogId: entry.id }),
      onError() {
        haptics.playError();
        // The operator may have replaced or withdrawn the file since `entry` was fetched.
        void queryClient.invalidateQueries({ queryKey: catalogKeys.getDetail(entry.id) });
      },
    });
  }

  return {
    fraction: isPending ? fraction : null,
    failure: error ? classifyDownloadFailure(error) : null,
    start,
    cancel,
  };
}
