import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { createThemedStyles } from '@/hooks/useTheme';

import { ContentColumn, ContentWidthContext } from './ContentColumn';
import { useBottomInset } from './useBottomInset';
import { useToastClearance } from './useToastClearance';

interface ScreenProps {
  /** A `ScreenHeader` or `StackHeader`, which covers the top safe area and styles the status bar. */
  header?: ReactNode;
  /** Pinned to the bottom edge. It moves above the keyboard, except in a short window, where the field needs the room. */
  footer?: ReactNode;
  /** Raises the maximum content width, for grids. */
  isWide?: boolean;
  children: ReactNode;
}

/** A screen whose unpadded body fills the remaining height, for content that scrolls itself. */
export function Screen({ children, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  return (
    <ScreenFrame {...frameProps}>
      <ContentColumn style={styles.fill}>{children}</ContentColumn>
    </ScreenFrame>
  );
}

export function ScrollScreen({
  children,
  refreshControl,
  ...frameProps
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>) {
  const styles = useStyles();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.grow}
      >
        <PaddedContent>{children}</PaddedContent>
      </ScrollView>
    </ScreenFrame>
  );
}

/** A scrolling screen that keeps the focused field above the keyboard and the footer. */
export function FormScreen({ children, ...frameProps }: ScreenProps) {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={(isCompact ? 0 : footerHeight) + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <PaddedContent>{children}</PaddedContent>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

function PaddedContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <ContentColumn style={styles.grow}>
      <View style={[styles.paddedContent, { paddingBottom }]}>{children}</View>
    </ContentColumn>
  );
}

function ScreenFrame({
  header,
  footer,
  isWide = false,
  onFooterHeightChange,
  children,
}: ScreenProps & { onFooterHeightChange?: (height: number) => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const isInNavigator = useContext(NavigationContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ContentWidthContext value={isWide ? SIZES.gridMaxWidth : SIZES.contentMaxWidth}>
      <View style={[styles.screen, !header && { paddingTop: insets.top }]}>
        {isInNavigator && <ToastClearance footerHeight={footer ? footerHeight : 0} />}
        {header}
        {children}
        {footer ? (
          <KeyboardStickyView
            enabled={!isCompact}
            offset={{ opened: insets.bottom }}
            style={[styles.footer, { paddingBottom: insets.bottom }]}
          >
            <ContentColumn>
              <View
                onLayout={({ nativeEvent: { layout } }) => {
                  setFooterHeight(layout.height);
                  onFooterHeightChange?.(layout.height);
                }}
                style={styles.footerContent}
              >
                {footer}
              </View>
            </ContentColumn>
          </KeyboardStickyView>
        ) : null}
      </View>
    </ContentWidthContext>
  );
}

/** A component, because the start-up failure screen has no navigator and so must not call the hook. */
function ToastClearance({ footerHeight }: { footerHeight: number }) {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  useToastClearance(tabBarHeight ?? insets.bottom + footerHeight);
  return null;
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  paddedContent: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
