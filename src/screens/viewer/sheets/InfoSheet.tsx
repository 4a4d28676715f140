import { format } from 'date-fns/format';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { DetailRow, Divider, MenuRow, Sheet, SheetScrollView, Text } from '@/components/common';
import { describeFabricPlan, formatSize } from '@/domain/fabric';
import { getDayTotals, getProjectTotal, parseLocalDate } from '@/domain/goals';
import { getForecast } from '@/domain/progress';
import { describeDoneCount } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import { formatCount, formatDuration, formatQuantity } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProjectSharing } from '@/hooks/useProjectSharing';
import { createThemedStyles } from '@/hooks/useTheme';
import { selectLogs, selectToday } from '@/store/goals';
import { useAppSelector } from '@/store/hooks';
import { selectProject } from '@/store/records';
import type { StitchingSession } from '@/store/viewer';

import { StatRow } from '../StatRow';

interface InfoSheetProps {
  session: StitchingSession;
  isOpen: boolean;
  onClose: () => void;
  onPreviewPress: () => void;
}

export function InfoSheet({ session, isOpen, onClose, onPreviewPress }: InfoSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { exportOxs } = useProjectSharing();
  const { projectId } = session;
  const fabricPlan = useAppSelector((state) => selectProject(state, projectId)?.calc);

  const openCalculator = (): void => {
    onClose();
    navigation.navigate('Calculator', { projectId });
  };
  const openNeededThreads = (): void => {
    onClose();
    navigation.popTo('Tabs', { screen: 'Supplies', params: { neededForProjectId: projectId } });
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="About this project" size="tall">
      <InfoContent session={session}>
        <MenuRow
          icon="image-outline"
          title="See the whole piece"
          subtitle="As stitched so far, ready to share"
          onPress={onPreviewPress}
        />
        <MenuRow
          icon="calculator-outline"
          title="Fabric calculator"
          subtitle={fabricPlan ? describeFabricPlan(fabricPlan) : 'Work out what size to cut'}
          onPress={openCalculator}
        />
        <MenuRow
          icon="basket-outline"
          title="Threads to buy"
          subtitle="What your supplies are missing"
          onPress={openNeededThreads}
        />
        <MenuRow
          icon="share-outline"
          title="Export as OXS"
          subtitle="The chart with your progress"
          onPress={() => void exportOxs(projectId)}
        />
      </InfoContent>
    </Sheet>
  );
}

/** `children` are the rows of actions. This component reads every log, and mounts only while the sheet is open. */
function InfoContent({
  session,
  children,
}: {
  session: StitchingSession;
  children: ReactNode;
}): ReactElement | null {
  const styles = useStyles();
  const { projectId, chart } = session;
  const project = useAppSelector((state) => selectProject(state, projectId));
  const unit = useAppSelector((state) => state.settings.unit);
  const logs = useAppSelector(selectLogs);
  const today = useAppSelector(selectToday);
  if (!project) return null;

  const { width, height } = chart.stitches;
  const { fabricCount } = chart;
  const leftCount = project.totalCount - project.doneCount;
  const { seconds } = getProjectTotal(logs, projectId);
  const { stitchesPerHour, remainingSeconds, finishDate } = getForecast(
    getDayTotals(logs, projectId),
    leftCount,
    today,
  );
  const finishText = finishDate
    ? `Around ${format(parseLocalDate(finishDate), 'd MMM yyyy')}`
    : 'After two days of stitching';

  return (
    <SheetScrollView>
      <StatRow
        style={styles.stats}
        stats={[
          { value: `${getPercentDone(project)}%`, label: 'complete' },
          { value: formatCount(project.doneCount), label: 'done' },
          { value: formatCount(leftCount), label: 'to go' },
        ]}
      />
      <DetailSection
        title="Chart"
        details={{
          Title: chart.title ?? project.name,
          Designer: chart.author ?? 'Not given',
          Size: `${formatCount(width)} × ${formatCount(height)} stitches`,
          Fabric: fabricCount ? `${fabricCount}-count` : 'Not given',
          'Design size': fabricCount
            ? formatSize({ width: width / fabricCount, height: height / fabricCount }, unit)
            : null,
          Stitches: formatCount(project.totalCount),
          Colours: formatCount(chart.threads.length),
        }}
      />
      <View>{children}</View>
      <DetailSection
        title="Your stitching"
        details={{
          Stitched: describeDoneCount(project),
          'Time spent': formatDuration(seconds),
          Pace:
            stitchesPerHour === null
              ? 'After five minutes of stitching'
              : `${formatQuantity(stitchesPerHour, 'stitch', 'stitches')} an hour`,
          'Time to go': remainingSeconds === null ? null : `About ${formatDuration(remainingSeconds)}`,
          'Finish forecast': leftCount > 0 ? finishText : null,
          Finished: project.completedAt === null ? null : format(project.completedAt, 'd MMM yyyy'),
        }}
      />
      <TextSection title="Designer’s notes" text={chart.notes} />
      <TextSection title="Copyright" text={chart.copyright} />
    </SheetScrollView>
  );
}

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" tone="muted" accessibilityRole="header">
      {title}
    </Text>
  );
}

/** `details` maps each label to its value. A null value omits the row. */
function DetailSection({
  title,
  details,
}: {
  title: string;
  details: Record<string, string | null>;
}): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      {Object.entries(details).map(
        ([label, value]) =>
          value !== null && (
            <Fragment key={label}>
              <DetailRow label={label} value={value} />
              <Divider />
            </Fragment>
          ),
      )}
    </View>
  );
}

function TextSection({ title, text }: { title: string; text: string | null }): ReactElement | null {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.textSection}>
      <SectionTitle title={title} />
      <Text selectable>{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  stats: { backgroundColor: colors.surfaceMuted },
  textSection: { gap: spacing.sm },
}));
