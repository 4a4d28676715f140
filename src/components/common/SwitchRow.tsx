import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, isDisabled = false, style, ...contentProps }: SwitchRowProps) {
  const haptics = useHaptics();
  const toggleSwitch = () => {
    haptics.playSelection();
    onChange(!isOn);
  };
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      style={style}
    >
      <RowContent {...contentProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, positionStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
