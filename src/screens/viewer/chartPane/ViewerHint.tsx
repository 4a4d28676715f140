import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateSettings } from '@/store/settings';
import type { StitchingSession } from '@/store/viewer';

import { FloatingCard } from './FloatingCard';

const TIPS: readonly { icon: IconName; text: string }[] = [
  { icon: 'finger-print', text: 'Tap a stitch to mark it done.' },
  { icon: 'move-outline', text: 'Drag to move around, and pinch to zoom.' },
  { icon: 'color-wand-outline', text: 'Press and hold to highlight its thread.' },
];

/** Shown until the user closes it or marks a stitch. */
export function ViewerHint({ session }: { session: StitchingSession }): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasSeenHint = useAppSelector((state) => state.settings.hasSeenViewerHint);
  const dismissHint = useCallback(() => dispatch(updateSettings({ hasSeenViewerHint: true })), [dispatch]);
  useEffect(
    () => (hasSeenHint ? undefined : session.subscribe((change) => change && dismissHint())),
    [dismissHint, hasSeenHint, session],
  );

  if (hasSeenHint) return null;
  return (
    <FloatingCard title="Ready to stitch" closeLabel="Close tips" onClose={dismissHint}>
      {TIPS.map(({ icon, text }) => (
        <View key={icon} style={styles.tip}>
          <Icon name={icon} size={18} tone="accent" />
          <Text variant="caption" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
