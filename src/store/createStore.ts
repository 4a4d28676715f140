import { configureStore, type Store } from '@reduxjs/toolkit';

import { rootReducer } from './rootReducer';
import type { AppDispatch, Dependencies, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(dependencies: Dependencies): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every record on every tap.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
