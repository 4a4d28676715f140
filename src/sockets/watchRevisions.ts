import type { EventsApi } from '@/api';
import { getRetryDelay } from '@/backup';

/**
 * Keeps a socket open, and calls `onRevision` whenever the backup may have a new revision. That includes each
 * connection, because the server does not repeat what a device missed. Returns the function that stops it.
 */
export function watchRevisions(events: EventsApi, onRevision: () => void): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let disconnect = connect();

  function connect(): () => void {
    return events.connect({
      onRevision,
      onReady() {
        failureCount = 0;
        onRevision();
      },
      onClose() {
        reconnectTimer = setTimeout(() => (disconnect = connect()), getRetryDelay(++failureCount));
      },
    });
  }

  return () => {
    clearTimeout(reconnectTimer);
    disconnect();
  };
}
