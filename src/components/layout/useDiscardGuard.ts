import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMemo, useRef } from 'react';

import { useConfirmDiscard } from '../overlays/useConfirmDiscard';

/**
 * Asks for confirmation before the screen is removed while `isDirty`. Call `allowLeaving` before
 * navigating after a save, when `isDirty` has not been re-rendered yet.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(action);
    else void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  return useMemo(
    () => ({
      allowLeaving: () => {
        isLeavingAllowedRef.current = true;
      },
    }),
    [],
  );
}
