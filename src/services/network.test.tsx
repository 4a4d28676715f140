import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

function subscribe(initialState) {
  getNetworkStateAsync.mockReturnValue(initialState);
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  return { listener, emitState: addNetworkStateListener.mock.lastCall[0] };
}

const flushPromises = () => new Promise(setImmediate);

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the initial state %j is reported as isOnline=%s', async (state, expected) => {
  const { listener } = subscribe(Promise.resolve(state));
  await flushPromises();
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('a late initial state does not replace a newer change', async () => {
  const { listener, emitState } = subscribe(Promise.resolve({ isConnected: false }));
  emitState({ isConnected: true });
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);
});
