import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT_LIMIT = 500;

/** Returns `true` in a short window, such as a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT_LIMIT;
}
