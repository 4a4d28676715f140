import { useState } from 'react';

import { useDiscardGuard } from '@/components/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export interface FormExit {
  /** True during the closing transition, in which the form still receives taps. */
  isClosing: boolean;
  /** Goes back without asking about unsaved changes. */
  closeForm(): void;
  allowLeaving(): void;
}

export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useAppNavigation();
  const { allowLeaving } = useDiscardGuard(isDirty);
  const [isClosing, setIsClosing] = useState(false);
  return {
    isClosing,
    allowLeaving,
    closeForm() {
      setIsClosing(true);
      allowLeaving();
      navigation.goBack();
    },
  };
}
