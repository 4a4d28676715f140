import { memo } from 'react';
import { View } from 'react-native';

import { ProjectThumbnail } from '@/chart/picture';
import { Badge, IconButton, Text } from '@/components/common';
import { SIZES } from '@/constants/theme';
import { describeDoneCount, describeLastActivity } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import { createThemedStyles } from '@/hooks/useTheme';

import { ProjectButton, type ProjectCardProps } from './ProjectButton';
import { ProjectProgress } from './ProjectProgress';

const READ_ONLY_LABEL = 'Read-only';

interface ListCardProps extends ProjectCardProps {
  isReadOnly: boolean;
  /** Shown in a list that mixes statuses. */
  statusLabel?: string;
}

export const ProjectCard = memo(function ProjectCard({
  isReadOnly,
  statusLabel,
  ...cardProps
}: ListCardProps) {
  const styles = useStyles();
  const { project, today, onShowMenu } = cardProps;
  const notes = [statusLabel, isReadOnly ? READ_ONLY_LABEL : undefined].filter((note) => note !== undefined);
  return (
    <View style={styles.cell}>
      <ProjectButton {...cardProps} notes={notes} style={styles.card}>
        <ProjectThumbnail project={project} style={styles.thumbnail} />
        <View style={styles.details}>
          <View style={styles.labels}>
            <Text variant="name" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="caption" tone="muted">
              {describeLastActivity(project, today)}
            </Text>
          </View>
          {notes.length > 0 && (
            <View style={styles.badges}>
              {statusLabel && <Badge label={statusLabel} />}
              {isReadOnly && <Badge label={READ_ONLY_LABEL} icon="lock-closed" tone="warning" />}
            </View>
          )}
          <View style={styles.counts}>
            <Text variant="caption" tone="muted" style={styles.doneCount}>
              {describeDoneCount(project)}
            </Text>
            <Text variant="name">{getPercentDone(project)}%</Text>
          </View>
          <ProjectProgress project={project} />
        </View>
      </ProjectButton>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        accessibilityLabel={`Options for ${project.name}`}
        onPress={() => onShowMenu(project)}
        style={styles.menuButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  cell: { flexGrow: 1, margin: spacing.md / 2 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: 20,
  },
  thumbnail: { width: 84, height: 84, borderRadius: radii.sm },
  details: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xxs },
  labels: { paddingRight: SIZES.touchTarget - spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  counts: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  doneCount: { flex: 1 },
  menuButton: { position: 'absolute', top: 0, right: spacing.xs },
}));
