import { AppState } from 'react-native';

import { createAppState } from './appState';

function subscribe(initialStatus) {
  AppState.currentState = initialStatus;
  const listener = jest.fn();
  createAppState().subscribe(listener);
  return { listener, emitStatus: AppState.addEventListener.mock.lastCall[1] };
}

test.each([
  ['background', false],
  ['active', true],
  ['inactive', true],
  ['unknown', true],
])('a launch with status=%s is reported as isForeground=%s', (status, expected) => {
  expect(subscribe(status).listener.mock.calls).toEqual([[expected]]);
});

test('opening the iOS app switcher counts as leaving the foreground', () => {
  const { listener, emitStatus } = subscribe('active');
  emitStatus('inactive');
  expect(listener).toHaveBeenLastCalledWith(false);
});
