import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { THREAD_COLORS } from '@/constants/theme';

const PIECE_COUNT = 28;
const PIECE_SIZE = 18;
const DURATION_MS = 4200;
const { pink, gold, yellow, lightGreen, lightBlue, orange } = THREAD_COLORS;
const COLORS = [pink, gold, lightBlue, lightGreen, yellow, orange];

/** Cross stitches that fall across the screen once. With reduced motion the animation ends at once, so none shows. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [progress]);
  return (
    <View aria-hidden pointerEvents="none" style={styles.container}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <FallingCross key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function FallingCross({ index, progress }: { index: number; progress: SharedValue<number> }): ReactElement {
  const { width, height } = useWindowDimensions();
  // Multiples of an irrational number, modulo 1, spread evenly and show no pattern.
  const left = ((index * Math.SQRT2) % 1) * width;
  const delay = ((index * index * Math.E) % 1) * 0.45;
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = Math.max(0, Math.min(1, (progress.get() - delay) / 0.55));
    return {
      transform: [
        { translateX: Math.sin(fraction * 6 + index) * 18 },
        { translateY: fraction * (height + 4 * PIECE_SIZE) },
        { rotate: `${(index % 2 === 0 ? 1 : -1) * fraction * 300}deg` },
      ],
    };
  });
  const color = { backgroundColor: COLORS[index % COLORS.length] };
  return (
    <Animated.View style={[styles.cross, { left }, animatedStyle]}>
      <View style={[styles.leg, styles.slash, color]} />
      <View style={[styles.leg, styles.backslash, color]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  cross: {
    position: 'absolute',
    top: -2 * PIECE_SIZE,
    width: PIECE_SIZE,
    height: PIECE_SIZE,
    justifyContent: 'center',
  },
  leg: { position: 'absolute', width: PIECE_SIZE, height: 5, borderRadius: 3 },
  slash: { transform: [{ rotate: '-45deg' }] },
  backslash: { transform: [{ rotate: '45deg' }] },
});
