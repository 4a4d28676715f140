import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChartFonts } from '@/chart/useChartFonts';
import { Button, EmptyState, Skeleton } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { RADII } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/hooks/useTheme';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectProject } from '@/store/records';

import { ViewerHeader } from './controls/ViewerHeader';
import { useStitchingSession, type OpenFailure } from './useStitchingSession';
import { Workspace } from './Workspace';

const RESTORE_ADVICE =
  'If it is in your backup, sign in and go online, then try again. Otherwise, import the pattern again.';

const FAILURE_MESSAGES: Record<OpenFailure, string> = {
  missing: `One of its files is missing from this device. ${RESTORE_ADVICE}`,
  damaged: `One of its files on this device is damaged. ${RESTORE_ADVICE}`,
  'newer-version':
    'It was saved by a newer version of Crosslet. Update the app to open it. Your progress is safe.',
  unreadable: 'This device’s storage could not be read just now. Your progress has not been changed.',
};

export function ViewerScreen({ route }: RootScreenProps<'Viewer'>): ReactElement {
  const { projectId } = route.params;
  const hasProject = useAppSelector((state) => selectProject(state, projectId) !== undefined);
  if (!hasProject) {
    return (
      <Unavailable
        title="This project has been deleted"
        message="It was removed here or on another of your devices."
      />
    );
  }
  return <ProjectViewer key={projectId} projectId={projectId} />;
}

function ProjectViewer({ projectId }: { projectId: string }): ReactElement {
  const styles = useStyles();
  const fonts = useChartFonts();
  const { state, retry } = useStitchingSession(projectId);

  if (state.status === 'open') return <Workspace session={state.session} fonts={fonts} />;
  if (state.status === 'failed') {
    return (
      <Unavailable
        title="This chart could not be opened"
        message={FAILURE_MESSAGES[state.failure]}
        onRetry={retry}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <ViewerHeader projectId={projectId} />
      <View accessible accessibilityLabel="Opening the chart" style={styles.placeholder}>
        <Skeleton radius={RADII.lg} style={styles.chartPlaceholder} />
        <Skeleton height={112} radius={RADII.lg} />
      </View>
    </View>
  );
}

interface UnavailableProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

function Unavailable({ title, message, onRetry }: UnavailableProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <View style={centeredStyles.content}>
        <EmptyState motif="magnifier" title={title} message={message}>
          {onRetry && <Button label="Try again" onPress={onRetry} />}
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </View>
    </ScrollScreen>
  );
}

const centeredStyles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  placeholder: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xxl },
  chartPlaceholder: { flex: 1 },
}));
