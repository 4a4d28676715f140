import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ProjectThumbnail } from '@/chart/picture';
import { PictureCard } from '@/components/common';
import { getProjectTotal } from '@/domain/goals';
import { formatDuration } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectLogs, type FinishedProject } from '@/store/goals';

export function FinishedCard({ project, style }: { project: FinishedProject; style?: StyleProp<ViewStyle> }) {
  const navigation = useAppNavigation();
  const logs = useFocusedSelector(selectLogs);
  const { seconds } = useMemo(() => getProjectTotal(logs, project.id), [logs, project.id]);
  const date = format(project.completedAt, isThisYear(project.completedAt) ? 'd MMM' : 'MMM yyyy');
  return (
    <PictureCard
      title={project.name}
      subtitle={seconds >= 60 ? `${date} · ${formatDuration(seconds)}` : date}
      onPress={() => navigation.navigate('Viewer', { projectId: project.id })}
      style={style}
    >
      <ProjectThumbnail project={project} />
    </PictureCard>
  );
}
