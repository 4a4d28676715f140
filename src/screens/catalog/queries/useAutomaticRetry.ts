import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '@/store/hooks';

import { useIsScreenVisible } from './useIsScreenVisible';

export const RETRY_INTERVAL_MS = 15_000;

/**
 * While `hasFailed`, calls `retry` on reconnection. It also does so at an interval on a visible screen,
 * because a server or a connection can recover without a network event.
 */
export function useAutomaticRetry(hasFailed: boolean, retry: () => unknown): void {
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const isVisible = useIsScreenVisible();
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
}
