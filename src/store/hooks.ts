import { useMemo } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from './createStore';
import type { AppDispatch, Dependencies, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** The services, storage and API that thunks receive. */
export function useDependencies(): Dependencies {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, dependencies) => dependencies), [dispatch]);
}
