import { z } from 'zod';

import { toLocalDate } from '@/domain/goals';

import type { AppThunk } from '../types';
import { deviceChanged } from './slice';

const DEVICE_ID_KEY = 'device/id';

/** Polling notices midnight and a change of time zone alike. */
const DATE_POLL_INTERVAL_MS = 30_000;

/** Gives this installation a new id. Logs written under the previous id count as another device's. */
export function resetDeviceId(): AppThunk {
  return (dispatch, _getState, { services, storage }) => {
    const id = services.crypto.createUuid();
    dispatch(deviceChanged({ id }));
    void storage.values.write(DEVICE_ID_KEY, id);
  };
}

export function loadDeviceId(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const id = await storage.values.read(DEVICE_ID_KEY, z.string());
    if (id) dispatch(deviceChanged({ id }));
    else dispatch(resetDeviceId());
  };
}

export function refreshToday(): AppThunk {
  return (dispatch, getState) => {
    const now = new Date();
    const today = toLocalDate(now);
    const timeZoneOffset = now.getTimezoneOffset();
    const { device } = getState();
    if (today !== device.today || timeZoneOffset !== device.timeZoneOffset) {
      dispatch(deviceChanged({ today, timeZoneOffset }));
    }
  };
}

/** Keeps the connection, foreground and date state current. Returns the function that stops it. */
export function watchDevice(): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    const timer = setInterval(() => dispatch(refreshToday()), DATE_POLL_INTERVAL_MS);
    const unsubscribeNetwork = services.network.subscribe((isOnline) =>
      dispatch(deviceChanged({ isOnline })),
    );
    const unsubscribeAppState = services.appState.subscribe((isForeground) => {
      dispatch(deviceChanged({ isForeground }));
      dispatch(refreshToday());
    });
    return () => {
      clearInterval(timer);
      unsubscribeNetwork();
      unsubscribeAppState();
    };
  };
}
