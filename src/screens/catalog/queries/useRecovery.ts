import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { isApiError } from '@/api';
import { useAppSelector } from '@/store/hooks';

export const RETRY_INTERVAL_MS = 15_000;

export type CatalogFailure = 'offline' | 'not-found' | 'server';

export function classifyFailure(error: unknown): CatalogFailure {
  if (isApiError(error, 'offline', 'timeout')) return 'offline';
  return isApiError(error, 'not_found') ? 'not-found' : 'server';
}

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector((state) => state.device.isForeground) && isFocused;
}

/**
 * Returns why `query` has no current data, or null. While it has failed and the screen is visible,
 * calls `retry` on reconnection and at an interval, since a connection can return without a network event.
 */
export function useRecovery(
  query: Pick<UseQueryResult, 'error' | 'errorUpdatedAt' | 'isSuccess'>,
  retry: () => unknown,
): CatalogFailure | null {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const isVisible = useIsScreenVisible();
  // react-query clears `error` while it refetches a query without data, which would flash the skeleton.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);
  const hasFailed = !query.isSuccess && query.errorUpdatedAt > 0;

  const retryIfFailed = useEffectEvent(() => {
    if (hasFailed) retry();
  });

  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  useEffect(() => {
    if (!hasFailed || !isVisible) return undefined;
    const timer = setInterval(() => retryIfFailed(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasFailed, isVisible]);

  if (!isOnline) return 'offline';
  return hasFailed ? classifyFailure(lastError) : null;
}
