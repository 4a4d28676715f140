import {
  ApiError,
  ApiSession,
  isApiError,
  type ApiErrorCode,
  type RequestOptions,
  type ServerApi,
} from '@/api';

import type { MemoryServer } from './memoryServer';
import type { MemoryAccount } from './memoryServerAccount';

/** The network between one device and a `MemoryServer`. An operation is named after its `ServerApi` method. */
export interface MemoryConnection {
  /** While set, every request fails with this code or error before it reaches the server. */
  failure: ApiErrorCode | ApiError | null;
  /** Wraps each request, to delay it, to fail it, or to drop its reply. */
  intercept: ((operation: string, send: () => Promise<unknown>) => Promise<unknown>) | null;
  /** Whether a socket can connect. */
  hasEvents: boolean;
  /** Each operation that reached the server, in order. */
  operations: string[];
}

export interface MemoryServerApi extends ServerApi {
  server: MemoryServer;
  connection: MemoryConnection;
}

export function createMemoryServerApi(server: MemoryServer): MemoryServerApi {
  const session = new ApiSession();
  const connection: MemoryConnection = { failure: null, intercept: null, hasEvents: true, operations: [] };

  async function sendPublic<Body>(
    operation: string,
    handle: () => Body,
    options?: RequestOptions,
  ): Promise<Body> {
    const assertNotAborted = (): void => {
      if (options?.signal?.aborted) throw new ApiError('aborted', `operation=${operation} was aborted`);
    };
    const send = async (): Promise<Body> => {
      const { failure } = connection;
      if (failure)
        throw isApiError(failure) ? failure : new ApiError(failure, `operation=${operation} failed`);
      connection.operations.push(operation);
      return handle();
    };
    assertNotAborted();
    const body = await (connection.intercept ? connection.intercept(operation, send) : send());
    assertNotAborted();
    return body as Body;
  }

  async function sendAuthorized<Body>(
    operation: string,
    handle: (account: MemoryAccount, token: string | null) => Body,
    options?: RequestOptions,
  ): Promise<Body> {
    const { token } = session;
    try {
      return await sendPublic(operation, () => handle(server.authenticate(token), token), options);
    } catch (error) {
      if (token !== null && isApiError(error, 'not_authenticated')) session.reportRejection(token);
      throw error;
    }
  }

  return {
    server,
    connection,
    session,
    account: {
      requestCode: (email) => sendPublic('requestCode', () => server.mailCode(email)),
      verifyCode: (email, code) => sendPublic('verifyCode', () => server.verifyCode(email, code)),
      revokeToken: (token) => sendPublic('revokeToken', () => server.revokeToken(token)),
      getAccount: () => sendAuthorized('getAccount', (account) => account.profile),
      setDisplayName: (displayName) =>
        sendAuthorized('setDisplayName', (account) => {
          account.profile = { ...account.profile, displayName: displayName?.trim() || null };
          return account.profile;
        }),
      deleteAccount: () => sendAuthorized('deleteAccount', (account) => server.deleteAccount(account)),
    },
    backup: {
      getRecords: (query, options) =>
        sendAuthorized('getRecords', (account) => account.getRecords(query), options),
      putRecords: (request, options) =>
        sendAuthorized(
          'putRecords',
          (account, token) => {
            const revision = account.putRecords(request);
            server.announceRevision(account, token);
            return { revision };
          },
          options,
        ),
      listRevisions: () =>
        sendAuthorized('listRevisions', (account) =>
          account.revisions.map(({ snapshotJson, ...summary }) => summary),
        ),
      getFile: (patternId, options) =>
        sendAuthorized('getFile', (account) => account.getFile(patternId), options),
      putFile: (patternId, bytes, sha256, options) =>
        sendAuthorized('putFile', (account) => account.putFile(patternId, bytes, sha256), options),
    },
    catalog: {
      listEntries: (query, options) =>
        sendPublic('listEntries', () => server.catalog.listEntries(query), options),
      listCollections: (options) =>
        sendPublic('listCollections', () => server.catalog.listCollections(), options),
      getEntry: (id, options) => sendPublic('getEntry', () => server.catalog.getItem(id).entry, options),
      async downloadFile({ id }, options) {
        const bytes = await sendPublic(
          'downloadFile',
          () => server.catalog.getItem(id).bytes.slice(),
          options,
        );
        options?.onProgress?.(1);
        return bytes;
      },
      downloadThumbnail: (thumbUrl, options) =>
        sendPublic('downloadThumbnail', () => server.catalog.getThumbnail(thumbUrl), options),
    },
    events: {
      connect(listeners) {
        const socket = { ...listeners, token: session.token ?? '' };
        if (connection.hasEvents) server.sockets.add(socket);
        void Promise.resolve().then(() => {
          if (server.sockets.has(socket)) socket.onReady();
        });
        return () => server.sockets.delete(socket);
      },
    },
    subscription: {
      putTransaction: (signedTransaction, options) =>
        sendAuthorized(
          'putTransaction',
          (account) => server.recordTransaction(account, signedTransaction),
          options,
        ),
    },
  };
}
