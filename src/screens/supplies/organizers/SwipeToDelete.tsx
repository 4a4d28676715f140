import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '@/components/common';
import { createThemedStyles } from '@/hooks/useTheme';

/** In points. A shorter swipe springs back. */
const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  /** A recycled row closes when this changes. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  const renderAction = useCallback(
    () => (
      <View aria-hidden style={styles.action}>
        <Icon name="trash-outline" size={20} tone="onDanger" />
        <Text variant="label" tone="onDanger">
          Delete
        </Text>
      </View>
    ),
    [styles],
  );

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpen={() => {
        swipeableRef.current?.reset();
        // Only `close` disables the open row's tap gesture, which would cancel presses once the row is recycled.
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.danger,
  },
}));
