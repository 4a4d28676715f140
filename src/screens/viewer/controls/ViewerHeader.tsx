import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ProgressBar, Text } from '@/components/common';
import { StackHeader } from '@/components/layout';
import { COMPACT_FONT_SCALE_LIMIT, SPACING } from '@/constants/theme';
import { describeDoneCount } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import { formatCount } from '@/domain/text';
import { selectTodayProgress } from '@/store/goals';
import { useAppSelector } from '@/store/hooks';
import { selectProject } from '@/store/records';

interface ViewerHeaderProps {
  projectId: string;
  /** Undefined until the chart is open. */
  onInfoPress?: () => void;
}

export function ViewerHeader({ projectId, onInfoPress }: ViewerHeaderProps): ReactElement {
  const infoButton = (
    <IconButton
      icon="information-circle-outline"
      accessibilityLabel="Info"
      isDisabled={!onInfoPress}
      onPress={() => onInfoPress?.()}
    />
  );
  return (
    <StackHeader trailing={infoButton}>
      <ProgressSummary projectId={projectId} />
    </StackHeader>
  );
}

function ProgressSummary({ projectId }: { projectId: string }): ReactElement | null {
  const project = useAppSelector((state) => selectProject(state, projectId));
  const todayCount = useAppSelector((state) => selectTodayProgress(state).total.stitches);
  if (!project) return null;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
  return (
    <View>
      <View style={styles.titleRow}>
        <Text variant="name" accessibilityRole="header" style={styles.name} {...textProps}>
          {project.name}
        </Text>
        <Text variant="name" {...textProps}>{`${getPercentDone(project)}%`}</Text>
      </View>
      <Text variant="caption" tone="muted" {...textProps}>
        {`${describeDoneCount(project)} · ${formatCount(todayCount)} today`}
      </Text>
      <ProgressBar
        fraction={project.doneCount / project.totalCount}
        accessibilityLabel="Stitched"
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', gap: SPACING.sm },
  name: { flex: 1 },
  bar: { marginTop: SPACING.xs },
});
