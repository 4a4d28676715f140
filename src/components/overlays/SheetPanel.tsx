import BottomSheet, { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { createThemedStyles } from '@/hooks/useTheme';

import { SheetScrollView } from './SheetScrollables';
import { useConfirmDiscard } from './useConfirmDiscard';
import { Text } from '../common/Text';

export const SHEET_ANIMATION_DURATION_MS = 250;

const TALL_SNAP_POINTS = ['80%'];
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. It must set `isOpen` to `false`. */
  onClose: () => void;
  title: string;
  trailingText?: string;
  /** `content` pads, scrolls and fits `children`. `tall` gives them a fixed area for a `SheetList`. */
  size?: 'content' | 'tall';
  /** Disables the swipe gesture and asks for confirmation before any other dismissal. */
  isDirty?: boolean;
  children: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  trailingText,
  size = 'content',
  isDirty = false,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const tallSnapPoints = useIsCompactHeight() ? FULL_HEIGHT_SNAP_POINTS : TALL_SNAP_POINTS;
  const sheetRef = useRef<BottomSheet>(null);
  const confirmDiscard = useConfirmDiscard();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: SHEET_ANIMATION_DURATION_MS });
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  const requestClose = () => {
    if (isDirty) void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
    else onClose();
  };
  useBackButton(isOpen, requestClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  const header = (
    <View style={styles.header}>
      <Text variant="heading" accessibilityRole="header" numberOfLines={2} style={styles.headerText}>
        {title}
      </Text>
      {trailingText ? (
        <Text variant="caption" tone="muted" style={styles.headerText}>
          {trailingText}
        </Text>
      ) : null}
    </View>
  );
  const isTall = size === 'tall';

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <Pressable
        accessibilityRole="button"
        accessibilityLabel="Close sheet"
        onPress={requestClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={animationConfigs}
        snapPoints={isTall ? tallSnapPoints : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={!isDirty}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.sm}
        onClose={isOpen ? onClose : undefined}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        style={{
          marginHorizontal: Math.max(insets.left, insets.right, (windowWidth - SIZES.contentMaxWidth) / 2),
        }}
      >
        {isTall ? (
          <>
            <View style={styles.fixedHeader}>{header}</View>
            {/* The sheet has no height at its first layout, so an unbounded list would mount every row. */}
            <View style={[styles.tallContent, { maxHeight: windowHeight }]}>{children}</View>
          </>
        ) : (
          <SheetScrollView>
            {header}
            {children}
          </SheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

// The library's default handle and background are focusable by screen readers but have no action.
function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.md },
  handleIndicator: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.barMuted },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  headerText: { flexShrink: 1 },
  fixedHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tallContent: { flex: 1 },
}));
