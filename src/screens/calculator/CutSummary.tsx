import { StyleSheet, View } from 'react-native';

import { Card, HoopIllustration, Text } from '@/components/common';
import { RADII, SPACING } from '@/constants/theme';
import { formatSize, getCutSize, getDesignSize } from '@/domain/fabric';
import type { FabricPlan } from '@/domain/records';

import { CutDrawing } from './CutDrawing';

/** Has one height with and without a plan, so the fields below stay still while the user types. */
export function CutSummary({ plan }: { plan: FabricPlan | null }) {
  if (!plan) {
    return (
      <Card style={styles.card}>
        <HoopIllustration motif="fabric" size={114} />
        <View style={styles.labels}>
          <Text variant="section">How much fabric?</Text>
          <Text variant="caption" tone="muted">
            Fill in the four numbers below to see what to cut.
          </Text>
        </View>
      </Card>
    );
  }

  const design = getDesignSize(plan);
  const cut = getCutSize(plan);
  return (
    <Card style={styles.card}>
      <CutDrawing design={design} cut={cut} />
      <View accessibilityLiveRegion="polite" style={styles.labels}>
        <View accessible>
          <Text variant="overline" tone="accent">
            Cut size
          </Text>
          <Text variant="figure">{formatSize(cut, plan.unit)}</Text>
        </View>
        <View accessible>
          <Text variant="overline" tone="muted">
            Design size
          </Text>
          <Text variant="name">{formatSize(design, plan.unit)}</Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 156,
    borderRadius: RADII.lg,
  },
  labels: { flex: 1, gap: SPACING.sm },
});
