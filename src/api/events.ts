import type { ApiSession } from './ApiSession';

const CLOSE_NOT_AUTHENTICATED = 4401;

export interface EventListeners {
  /** The server accepted the token. Revisions created before this call were not reported. */
  onReady(): void;
  /** Another device of the account created a revision. */
  onRevision(): void;
  /** The connection failed, or the server closed it. */
  onClose(): void;
}

export interface EventsApi {
  /** Opens one connection. Returns the function that closes it, after which no listener is called. */
  connect(listeners: EventListeners): () => void;
}

function readEventType(data: unknown): unknown {
  try {
    return (JSON.parse(String(data)) as { type?: unknown }).type;
  } catch {
    return null;
  }
}

export function createEventsApi(apiUrl: string, session: ApiSession): EventsApi {
  return {
    connect({ onReady, onRevision, onClose }) {
      const { token } = session;
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/backup/events`);
      // The token is the first message, because proxies log URLs.
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => {
        const type = readEventType(data);
        if (type === 'ready') onReady();
        if (type === 'revision') onRevision();
      };
      socket.onclose = ({ code }) => {
        onClose();
        if (code === CLOSE_NOT_AUTHENTICATED && token !== null) session.reportRejection(token);
      };
      return () => {
        socket.onmessage = socket.onclose = null;
        // React Native on Android ignores the close of a socket that is still connecting.
        socket.onopen = () => socket.close();
        socket.close();
      };
    },
  };
}
