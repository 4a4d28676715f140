import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { isApiError } from '@/api';
import { useAppSelector } from '@/store/hooks';

export type CatalogFailure = 'offline' | 'not-found' | 'server';

export function classifyFailure(error: Error): CatalogFailure {
  if (isApiError(error, 'offline', 'timeout')) return 'offline';
  return isApiError(error, 'not_found') ? 'not-found' : 'server';
}

/** Returns why the screen has no current data, or null. A failure lasts until the next request has settled. */
export function useQueryFailure({
  error,
  isPending,
}: Pick<UseQueryResult, 'error' | 'isPending'>): CatalogFailure | null {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  // react-query clears `error` while a query is pending, so each retry would flash the skeleton.
  const [settledError, setSettledError] = useState(error);
  if (!isPending && error !== settledError) setSettledError(error);

  if (!isOnline) return 'offline';
  return settledError ? classifyFailure(settledError) : null;
}
