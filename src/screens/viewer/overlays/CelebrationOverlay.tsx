import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { getProjectTotal } from '@/domain/goals';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/hooks/useTheme';
import { selectLogs } from '@/store/goals';
import { useAppSelector } from '@/store/hooks';
import { selectProject } from '@/store/records';
import type { StitchingSession } from '@/store/viewer';

import { Confetti } from './Confetti';
import { PieceOverlay } from './PieceOverlay';
import { StatRow } from '../StatRow';

const TITLE = 'You finished it!';

function createStat(
  count: number,
  singular: string,
  plural = `${singular}s`,
): { value: string; label: string } {
  return { value: formatCount(count), label: count === 1 ? singular : plural };
}

export function CelebrationOverlay({
  session,
  onClose,
}: {
  session: StitchingSession;
  onClose: () => void;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { projectId, chart } = session;
  const name = useAppSelector((state) => selectProject(state, projectId)?.name);
  const { seconds, dayCount } = getProjectTotal(useAppSelector(selectLogs), projectId);
  const minutes = Math.max(1, Math.round(seconds / 60));
  useEffect(() => AccessibilityInfo.announceForAccessibility(TITLE), []);

  const projectsButton = (
    <Touchable onPress={() => navigation.popTo('Tabs', { screen: 'Projects' })} style={styles.link}>
      <Text variant="bodyStrong" tone="onHeader" align="center">
        Back to projects
      </Text>
    </Touchable>
  );
  return (
    <PieceOverlay
      session={session}
      onClose={onClose}
      secondaryButton={projectsButton}
      decoration={<Confetti />}
    >
      <View>
        <Text variant="display" tone="onHeader" align="center" accessibilityRole="header">
          {TITLE}
        </Text>
        <Text tone="onHeaderMuted" align="center" numberOfLines={2}>
          {name}
        </Text>
      </View>
      <StatRow
        isOnHeader
        style={styles.stats}
        stats={[
          createStat(chart.stitches.count, 'stitch', 'stitches'),
          createStat(Math.max(1, dayCount), 'day'),
          minutes < 60 ? createStat(minutes, 'minute') : createStat(Math.round(minutes / 60), 'hour'),
        ]}
      />
    </PieceOverlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stats: { backgroundColor: colors.headerControl },
  link: { justifyContent: 'center' },
}));
