import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';

/** Returns the number of grid columns that fit a wide screen. Larger text widens the columns. */
export function useColumnCount(minColumnWidth = 160): number {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableWidth = Math.min(width - insets.left - insets.right, SIZES.gridMaxWidth);
  // Only the caption of a card scales with the text, so the column grows by less than `fontScale`.
  const columnWidth = minColumnWidth * Math.sqrt(Math.max(1, fontScale));
  return Math.max(1, Math.floor(availableWidth / columnWidth));
}
