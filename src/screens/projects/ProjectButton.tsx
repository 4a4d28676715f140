import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '@/components/common';
import type { LocalDate } from '@/domain/goals';
import { describeDoneCount, describeLastActivity } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import type { Project } from '@/domain/records';

export interface ProjectCardProps {
  project: Project;
  today: LocalDate;
  onOpen: (project: Project) => void;
  onShowMenu: (project: Project) => void;
}

interface ProjectButtonProps extends ProjectCardProps {
  /** Read out after the progress. */
  notes: readonly string[];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The pressable surface of a project's card, with its label for screen readers. */
export function ProjectButton({
  project,
  today,
  onOpen,
  onShowMenu,
  notes,
  style,
  children,
}: ProjectButtonProps) {
  const labelParts = [
    project.name,
    `${getPercentDone(project)}% done`,
    `${describeDoneCount(project)} stitches`,
    describeLastActivity(project, today),
    ...notes,
  ];
  return (
    <Card
      isPadded={false}
      accessibilityLabel={labelParts.join(', ')}
      onPress={() => onOpen(project)}
      onLongPress={() => onShowMenu(project)}
      style={style}
    >
      {children}
    </Card>
  );
}
