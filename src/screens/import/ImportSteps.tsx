import { memo, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ProjectThumbnail } from '@/chart/picture';
import { Banner, Button, Card, EmptyState, MenuGroup, MenuRow, ProgressBar, Text } from '@/components/common';
import { describeLastActivity } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import { formatQuantity } from '@/domain/text';
import { useImportPattern } from '@/hooks/useImportPattern';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';

import { ImportLayout } from './ImportLayout';
import { describeOmission, FAILURE_MESSAGES, getOmissionsTitle } from './importMessages';
import type { ImportStep } from './useImportFlow';

type StepProps<Kind extends ImportStep['kind']> = Extract<ImportStep, { kind: Kind }> & {
  fileName: string | undefined;
  onCancel: () => void;
};

/** Memoized, because the illustration would otherwise render at each progress update. */
const ProgressHeading = memo(function ProgressHeading({ isSaving }: { isSaving: boolean }) {
  const isCompactHeight = useIsCompactHeight();
  return (
    <EmptyState
      motif={isCompactHeight ? undefined : 'bobbin'}
      title={isSaving ? 'Saving your project' : 'Reading your chart'}
      message="Counting every stitch and sorting the threads."
    />
  );
});

export function ProgressStep({ fileName, fraction, onCancel }: StepProps<'progress'>) {
  const styles = useStyles();
  return (
    <ImportLayout
      fileName={fileName}
      actions={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <ProgressHeading isSaving={fraction === 1} />
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} height={8} accessibilityLabel="Import progress" />
        <Text variant="figure" align="center" aria-hidden>
          {Math.floor(fraction * 100)}%
        </Text>
      </View>
    </ImportLayout>
  );
}

export function DuplicateStep({ fileName, project, onAnswer }: StepProps<'duplicate'>) {
  const styles = useStyles();
  const thumbnailHeight = useIsShortWindow() ? 90 : 200;
  const today = useAppSelector((state) => state.device.today);
  const actions = (
    <>
      <Button label="Open existing project" onPress={() => onAnswer(true)} />
      <Button label="Start another" variant="secondary" onPress={() => onAnswer(false)} />
    </>
  );
  return (
    <ImportLayout fileName={fileName} actions={actions}>
      <EmptyState
        title="You already have this pattern"
        message="Carry on where you left off, or start another copy with its own progress."
      />
      <Card isPadded={false} style={styles.projectCard}>
        <ProjectThumbnail project={project} style={[styles.thumbnail, { height: thumbnailHeight }]} />
        <View style={styles.projectLabels}>
          <Text variant="section" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="caption" tone="muted">
            {getPercentDone(project)}% done · {describeLastActivity(project, today)}
            {project.status === 'archived' && ' · Archived'}
          </Text>
        </View>
      </Card>
    </ImportLayout>
  );
}

export function OmissionsStep({
  fileName,
  omissions,
  stitchCount,
  onContinue,
  onCancel,
}: StepProps<'omissions'>) {
  const isShortWindow = useIsShortWindow();
  const actions = (
    <>
      <Button label="Import without them" onPress={onContinue} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <ImportLayout fileName={fileName} actions={actions}>
      <EmptyState
        icon={isShortWindow ? undefined : 'warning-outline'}
        title={getOmissionsTitle(omissions)}
        message={`The rest of the chart, ${formatQuantity(stitchCount, 'stitch', 'stitches')}, was read in full.`}
      />
      <MenuGroup>
        {omissions.map(describeOmission).map(({ amount, reason }) => (
          <MenuRow key={reason} icon="cut-outline" title={amount} subtitle={reason} />
        ))}
      </MenuGroup>
      <Banner
        tone="warning"
        message="Compare the chart with the designer’s picture before you start stitching."
      />
    </ImportLayout>
  );
}

export function FailureStep({ fileName, failure, onRetry }: StepProps<'failed'> & { onRetry: () => void }) {
  const { importFromPicker } = useImportPattern('replace');
  const { title, cause, advice, isRetryable } = FAILURE_MESSAGES[failure];
  const isShortWindow = useIsShortWindow();
  const hasFile = fileName !== undefined;
  const canRetry = isRetryable === true && hasFile;
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${cause}`), [title, cause]);
  const actions = (
    <>
      {canRetry && <Button label="Try again" icon="refresh" onPress={onRetry} />}
      <Button
        label={hasFile ? 'Choose another file' : 'Try again'}
        variant={canRetry ? 'secondary' : 'primary'}
        onPress={importFromPicker}
      />
    </>
  );
  return (
    <ImportLayout fileName={fileName} actions={actions}>
      <EmptyState
        icon="alert-circle-outline"
        motif={isShortWindow ? undefined : 'magnifier'}
        title={title}
        message={cause}
      />
      <Banner title="What to do" message={advice} />
    </ImportLayout>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  progress: { gap: spacing.md, paddingHorizontal: spacing.xl },
  projectCard: { borderRadius: radii.lg },
  thumbnail: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  projectLabels: { gap: spacing.xxs, padding: spacing.lg },
}));
