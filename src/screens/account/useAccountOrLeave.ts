import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Account } from '@/api';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAccount } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

/** Returns the account, and goes back to the tabs after a sign-out, a deletion or an expired session. */
export function useAccountOrLeave(): Account | null {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const account = useAppSelector(selectAccount);
  useEffect(() => {
    if (!account && isFocused) navigation.popToTop();
  }, [account, isFocused, navigation]);
  return account;
}
