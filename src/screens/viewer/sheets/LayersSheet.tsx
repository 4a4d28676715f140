import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, CheckboxRow, SegmentedControl, Sheet, Text } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { listLayers, type LayerId } from '@/domain/pattern';
import type { Settings } from '@/domain/settings';
import { formatCount } from '@/domain/text';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { selectIsPremium } from '@/store/entitlement';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateProject } from '@/store/records';
import { updateSettings } from '@/store/settings';
import type { StitchingSession } from '@/store/viewer';

import { useHiddenLayerIds } from '../useViewerState';

const STYLE_OPTIONS: readonly { value: Settings['chartStyle']; label: string }[] = [
  { value: 'symbols', label: 'Symbols' },
  { value: 'colors', label: 'Colours' },
  { value: 'both', label: 'Both' },
];

interface LayersSheetProps {
  session: StitchingSession;
  isOpen: boolean;
  onClose: () => void;
}

export function LayersSheet({ session, isOpen, onClose }: LayersSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { ensureAllowed } = usePremiumGate();
  const isPremium = useAppSelector(selectIsPremium);
  const chartStyle = useAppSelector((state) => state.settings.chartStyle);
  const hiddenLayerIds = useHiddenLayerIds(session.projectId);

  async function setLayerVisible(layerId: LayerId, isVisible: boolean): Promise<void> {
    // The sheet would cover the Paywall.
    if (!isPremium) onClose();
    if (!(await ensureAllowed('layers'))) return;
    const otherIds = hiddenLayerIds.filter((id) => id !== layerId);
    dispatch(
      updateProject(session.projectId, { hiddenLayerIds: isVisible ? otherIds : [...otherIds, layerId] }),
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Layers">
      <View style={styles.section}>
        <Text variant="overline" tone="muted">
          Show the chart as
        </Text>
        <SegmentedControl
          options={STYLE_OPTIONS}
          value={chartStyle}
          onChange={(value) => dispatch(updateSettings({ chartStyle: value }))}
          accessibilityLabel="Show the chart as"
        />
      </View>
      <View>
        <View style={styles.heading}>
          <Text variant="overline" tone="muted">
            Kinds of stitch
          </Text>
          {!isPremium && <Badge label="Premium" tone="accent" icon="sparkles" />}
        </View>
        {listLayers(session.chart.threads).map(({ id, name, stitchCount }) => (
          <CheckboxRow
            key={id}
            title={name}
            trailing={<Text tone="muted">{formatCount(stitchCount)}</Text>}
            isChecked={!hiddenLayerIds.includes(id)}
            onChange={(isVisible) => void setLayerVisible(id, isVisible)}
          />
        ))}
        <Text variant="caption" tone="muted">
          A hidden layer cannot be tapped, and keeps its progress.
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 24 },
});
