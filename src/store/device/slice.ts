import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toLocalDate, type LocalDate } from '@/domain/goals';

interface DeviceState {
  /** A random id of this installation. */
  id: string;
  isOnline: boolean;
  isForeground: boolean;
  /** Whether a write has failed and is waiting for a retry. */
  isSaveFailing: boolean;
  /** The number of stored values that failed validation at start-up. */
  damagedValueCount: number;
  today: LocalDate;
  /** Minutes from local time to UTC. A change means travel or daylight saving time. */
  timeZoneOffset: number;
}

const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({
    id: '',
    isOnline: true,
    isForeground: true,
    isSaveFailing: false,
    damagedValueCount: 0,
    today: toLocalDate(Date.now()),
    timeZoneOffset: new Date().getTimezoneOffset(),
  }),
  reducers: {
    deviceChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { deviceChanged } = deviceSlice.actions;
