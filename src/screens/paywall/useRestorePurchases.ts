import { useMutation } from '@tanstack/react-query';

import { useDialog, useToast } from '@/components/common';
import { restorePurchases } from '@/store/entitlement';
import { useAppDispatch } from '@/store/hooks';

/** Asks the store for an earlier purchase and tells the user the outcome. */
export function useRestorePurchases(): { restore: () => void; isRestoring: boolean } {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(restorePurchases()),
    onSuccess(isActive) {
      if (isActive) return toast.show({ tone: 'success', message: 'Your subscription is restored' });
      void dialog.alert({
        title: 'Nothing to restore',
        message: 'The store account on this device has no active Crosslet subscription.',
      });
    },
    onError() {
      void dialog.alert({
        title: 'Purchases were not restored',
        message: 'Check your connection, sign in to the store if it asks, and try again.',
      });
    },
  });
  return { restore: () => mutate(), isRestoring: isPending };
}
