import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '@/store/hooks';

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.device.isForeground);
  return isFocused && isForeground;
}
