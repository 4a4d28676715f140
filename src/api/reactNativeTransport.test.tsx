import { DeviceEventEmitter } from 'react-native';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import nativeSocket from 'react-native/Libraries/WebSocket/NativeWebSocketModule';

// React Native's own XMLHttpRequest and WebSocket run here. Only their native modules are replaced.
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(), sendRequest: jest.fn(), abortRequest: jest.fn() },
}));
jest.mock('react-native/Libraries/WebSocket/NativeWebSocketModule', () => ({
  __esModule: true,
  default: {
    connect: jest.fn(),
    send: jest.fn(),
    close: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
}));

// axios chooses its adapter when it is imported.
globalThis.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
globalThis.WebSocket = jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default;

const { createServerApi } = jest.requireActual('.');

const REQUEST_ID = 1;

let api;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  RCTNetworking.addListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
  );
  api = createServerApi({ apiUrl: 'http://localhost' });
  api.session.token = 'current';
});

/** Resolves to the arguments that the native module received for the pending request. */
async function acceptRequest() {
  await jest.advanceTimersByTimeAsync(0);
  const [, , , headers, data, responseType, , timeout, onCreate] = RCTNetworking.sendRequest.mock.lastCall;
  onCreate(REQUEST_ID);
  return { headers, data, responseType, timeout };
}

function completeRequest({ status, body, error, isTimeout }) {
  if (status) DeviceEventEmitter.emit('didReceiveNetworkResponse', [REQUEST_ID, status, {}]);
  if (body) DeviceEventEmitter.emit('didReceiveNetworkData', [REQUEST_ID, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [REQUEST_ID, error, isTimeout]);
}

describe('requests', () => {
  test('an upload passes the bytes of a view with the content type that Android requires', async () => {
    const uploading = api.backup.putFile('id', Uint8Array.of(1, 2, 3, 4).subarray(1, 3), 'checksum');
    const { data, headers } = await acceptRequest();
    completeRequest({ status: 200, body: '{}' });
    await uploading;
    expect([...new Uint8Array(data)]).toEqual([2, 3]);
    expect(headers['content-type']).toBe('application/octet-stream');
  });

  test('a download resolves to the bytes of the base64 reply', async () => {
    const downloading = api.backup.getFile('id');
    await acceptRequest();
    completeRequest({ status: 200, body: btoa('\x00\xff') });
    expect([...(await downloading)]).toEqual([0, 255]);
  });

  test('a refused download has the code of the server', async () => {
    const downloading = api.backup.getFile('id');
    await acceptRequest();
    completeRequest({ status: 404, body: btoa('{"code":"not_found","detail":"No file"}') });
    await expect(downloading).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a download that breaks after its headers is offline', async () => {
    const downloading = api.backup.getFile('id');
    await acceptRequest();
    completeRequest({ status: 200, error: 'unexpected end of stream' });
    await expect(downloading).rejects.toMatchObject({ code: 'offline' });
  });

  test.each([
    ['iOS, which flags it', true],
    ['Android, which reports an ordinary error', false],
  ])('a timeout is recognized on %s', async (_description, isTimeout) => {
    const requesting = api.account.requestCode('a@example.com');
    const { timeout } = await acceptRequest();
    jest.advanceTimersByTime(timeout);
    completeRequest({ error: 'timeout', isTimeout });
    await expect(requesting).rejects.toMatchObject({ code: 'timeout' });
  });
});

describe('the socket', () => {
  function connect() {
    const listeners = { onReady: jest.fn(), onRevision: jest.fn(), onClose: jest.fn() };
    const disconnect = api.events.connect(listeners);
    const id = nativeSocket.connect.mock.lastCall[3];
    return {
      ...listeners,
      disconnect,
      emit: (name, event) => DeviceEventEmitter.emit(name, { id, ...event }),
    };
  }

  test('the token is the first message', () => {
    connect().emit('websocketOpen');
    expect(nativeSocket.send.mock.lastCall[0]).toBe('{"token":"current"}');
  });

  test('a revision event is reported', () => {
    const { emit, onRevision } = connect();
    emit('websocketMessage', { type: 'text', data: '{"type":"revision"}' });
    expect(onRevision).toHaveBeenCalledTimes(1);
  });

  test('a failed connection is reported as closed', () => {
    const { emit, onClose } = connect();
    emit('websocketFailed', { message: 'Connection refused' });
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('the close code 4401 reports the token as refused', () => {
    const listener = jest.fn();
    api.session.subscribeToRejection(listener);
    connect().emit('websocketClosed', { code: 4401 });
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a connection that opens after its close is closed again', () => {
    const { emit, disconnect } = connect();
    disconnect();
    emit('websocketOpen');
    expect(nativeSocket.close).toHaveBeenCalledTimes(2);
  });
});
