import { useWindowDimensions, View } from 'react-native';

import { ProjectThumbnail } from '@/chart/picture';
import { Icon, IconButton, Text } from '@/components/common';
import { SIZES } from '@/constants/theme';
import { describeDoneCount, describeLastActivity } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import { createThemedStyles } from '@/hooks/useTheme';

import { ProjectButton, type ProjectCardProps } from './ProjectButton';
import { ProjectProgress } from './ProjectProgress';

/** The picture's share of the window's height. */
const PICTURE_HEIGHT_FRACTION = 0.2;
const MIN_PICTURE_HEIGHT = 120;

/** The large card of the current project. With `isWide`, its picture stands beside its labels. */
export function ContinueCard({ isWide, ...cardProps }: ProjectCardProps & { isWide: boolean }) {
  const styles = useStyles();
  const { project, today, onShowMenu } = cardProps;
  const height = Math.max(
    MIN_PICTURE_HEIGHT,
    Math.round(useWindowDimensions().height * PICTURE_HEIGHT_FRACTION),
  );
  const heading = project.doneCount > 0 ? 'Continue stitching' : 'Start stitching';
  return (
    <View>
      <ProjectButton {...cardProps} notes={[heading]} style={[styles.card, isWide && styles.wideCard]}>
        <ProjectThumbnail
          project={project}
          style={[isWide ? styles.sidePicture : styles.topPicture, { minHeight: height }]}
        />
        <View style={[styles.body, isWide && styles.wideBody]}>
          <View style={styles.details}>
            <Text variant="overline" tone="accent">
              {heading}
            </Text>
            <View style={styles.titleRow}>
              <Text variant="section" numberOfLines={2} style={styles.name}>
                {project.name}
              </Text>
              <Text variant="section">{getPercentDone(project)}%</Text>
            </View>
            <View style={styles.captions}>
              <Text variant="caption" tone="muted">
                {describeLastActivity(project, today)}
              </Text>
              <Text variant="caption" tone="muted">
                {describeDoneCount(project)}
              </Text>
            </View>
            <ProjectProgress project={project} />
          </View>
          <View style={styles.playIcon}>
            <Icon name="play" size={22} tone="onAccent" />
          </View>
        </View>
      </ProjectButton>
      <IconButton
        icon="ellipsis-horizontal"
        variant="surface"
        accessibilityLabel={`Options for ${project.name}`}
        onPress={() => onShowMenu(project)}
        style={[styles.menuButton, isWide && styles.wideMenuButton]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  card: { borderRadius: radii.lg },
  wideCard: { flexDirection: 'row' },
  topPicture: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  sidePicture: { width: '50%', borderTopLeftRadius: radii.lg, borderBottomLeftRadius: radii.lg },
  body: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing.lg, paddingTop: spacing.md },
  wideBody: { flex: 1, padding: spacing.xl, paddingTop: spacing.xl },
  details: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  name: { flex: 1 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  playIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.control,
    height: SIZES.control,
    // The triangle's center of mass lies left of its bounding box's center.
    paddingLeft: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  menuButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  wideMenuButton: { right: '50%', marginRight: spacing.sm },
}));
