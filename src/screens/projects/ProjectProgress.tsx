import { ProgressBar } from '@/components/common';
import type { Project } from '@/domain/records';
import { useTheme } from '@/hooks/useTheme';

export function ProjectProgress({ project: { doneCount, totalCount } }: { project: Project }) {
  const { colors } = useTheme();
  return (
    <ProgressBar
      fraction={doneCount / totalCount}
      color={doneCount === totalCount ? colors.success : colors.accent}
      accessibilityLabel="Stitches done"
    />
  );
}
