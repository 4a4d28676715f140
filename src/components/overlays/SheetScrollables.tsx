import { BottomSheetScrollView, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.lg, paddingBottom: insets.bottom + SPACING.xl };
}

/** A padded scroll view that cooperates with the pan gesture of the enclosing `Sheet`. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const padding = useContentPadding();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, gap: SPACING.lg }}
    >
      {children}
    </BottomSheetScrollView>
  );
}

/** A padded `FlashList` that cooperates with the pan gesture of the enclosing tall `Sheet`. */
export function SheetList<Item>(listProps: FlashListProps<Item>) {
  const padding = useContentPadding();
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      renderScrollComponent={ScrollComponent}
      {...listProps}
    />
  );
}
