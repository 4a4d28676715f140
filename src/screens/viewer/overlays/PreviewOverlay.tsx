import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { describeDoneCount } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import { useAppSelector } from '@/store/hooks';
import { selectProject } from '@/store/records';
import type { StitchingSession } from '@/store/viewer';

import { PieceOverlay } from './PieceOverlay';

export function PreviewOverlay({
  session,
  onClose,
}: {
  session: StitchingSession;
  onClose: () => void;
}): ReactElement | null {
  const project = useAppSelector((state) => selectProject(state, session.projectId));
  if (!project) return null;
  return (
    <PieceOverlay session={session} onClose={onClose}>
      <View>
        <Text variant="heading" tone="onHeader" align="center" numberOfLines={2} accessibilityRole="header">
          {project.name}
        </Text>
        <Text tone="onHeaderMuted" align="center">
          {`${getPercentDone(project)}% stitched · ${describeDoneCount(project)}`}
        </Text>
      </View>
    </PieceOverlay>
  );
}
