import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { createThemedStyles } from '@/hooks/useTheme';

import { ContentColumn } from './ContentColumn';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ROUTE_ICONS: Record<string, { selected: IconName; unselected: IconName }> = {
  Projects: { selected: 'albums', unselected: 'albums-outline' },
  Patterns: { selected: 'grid', unselected: 'grid-outline' },
  Supplies: { selected: 'color-palette', unselected: 'color-palette-outline' },
  Goals: { selected: 'flame', unselected: 'flame-outline' },
  More: { selected: 'ellipsis-horizontal-circle', unselected: 'ellipsis-horizontal-circle-outline' },
};

/** iOS has no trait for `tablist`, and Android rejects `tabbar`. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const INDICATOR_SPRING = { duration: 300, dampingRatio: 0.7 };

/** Overlays the bottom of the tab screens, which clear it with `useBottomInset`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const selectTab = (index: number) => {
    const route = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index === state.index || event.defaultPrevented) return;
    haptics.playSelection();
    navigation.navigate(route.name, route.params);
  };

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, 0) }]}
    >
      <ContentColumn>
        <View accessibilityRole={TAB_BAR_ROLE} style={styles.tabs}>
          {state.routes.map((route, index) => (
            <Tab
              key={route.key}
              routeName={route.name}
              isSelected={index === state.index}
              onPress={() => selectTab(index)}
            />
          ))}
        </View>
      </ContentColumn>
    </View>
  );
}

function Tab({
  routeName,
  isSelected,
  onPress,
}: {
  routeName: string;
  isSelected: boolean;
  onPress: () => void;
}) {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();
  const tone = isSelected ? 'primary' : 'muted';
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: isSelected ? 1 : 0,
    transform: [{ scaleX: withSpring(isSelected ? 1 : 0.5, INDICATOR_SPRING) }],
  }));
  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={routeName}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={routeName}
      onPress={onPress}
      style={[styles.tab, isCompact && styles.compactTab]}
    >
      <View style={[styles.iconBox, isCompact && styles.compactIconBox]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, indicatorStyle]} />
        <Icon name={ROUTE_ICONS[routeName][isSelected ? 'selected' : 'unselected']} tone={tone} />
      </View>
      <Text variant="small" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {routeName}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs, paddingVertical: 10 },
  compactTab: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.xs },
  iconBox: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  compactIconBox: { width: 40 },
  indicator: { borderRadius: radii.md, backgroundColor: colors.primaryTint },
}));
