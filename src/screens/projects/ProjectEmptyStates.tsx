import { Button, EmptyState } from '@/components/common';
import type { ProjectStatus } from '@/domain/projects';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

interface ImportProps {
  onImport: () => void;
}

function StartButtons({ onImport, isSmall }: ImportProps & { isSmall?: boolean }) {
  const navigation = useAppNavigation();
  return (
    <>
      <Button label="Import" icon="document-attach-outline" isSmall={isSmall} onPress={onImport} />
      <Button
        label="Free patterns"
        icon="grid-outline"
        variant="secondary"
        isSmall={isSmall}
        onPress={() => navigation.navigate('Tabs', { screen: 'Patterns' })}
      />
    </>
  );
}

export function NoProjects({ onImport }: ImportProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      isCompact={isShortWindow}
      motif="tulips"
      title="Import a pattern or browse free ones"
      message={isShortWindow ? undefined : 'Bring an OXS or XSD chart from Files or Mail.'}
    >
      <StartButtons onImport={onImport} isSmall={isShortWindow} />
    </EmptyState>
  );
}

export function NoSearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  return (
    <EmptyState
      isCompact
      motif="magnifier"
      title="No projects found"
      message={`No project’s name matches “${query}”.`}
    >
      <Button label="Show all projects" variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

interface EmptyStatusProps extends ImportProps {
  status: ProjectStatus;
  /** Whether the "Continue stitching" card is above, which leaves no room for an illustration. */
  hasCurrentProject: boolean;
}

export function EmptyStatus({ status, hasCurrentProject, onImport }: EmptyStatusProps) {
  switch (status) {
    case 'active':
      return (
        <EmptyState
          isCompact
          motif={hasCurrentProject ? undefined : 'bobbin'}
          title={hasCurrentProject ? 'Room for another?' : 'Ready for your next project?'}
        >
          <StartButtons onImport={onImport} isSmall={hasCurrentProject} />
        </EmptyState>
      );
    case 'completed':
      return (
        <EmptyState
          isCompact
          icon="ribbon-outline"
          motif={hasCurrentProject ? undefined : 'star'}
          title="No finished projects yet"
          message="Mark the last stitch of a project and it moves here."
        />
      );
    case 'archived':
      return (
        <EmptyState
          isCompact
          icon="archive-outline"
          motif={hasCurrentProject ? undefined : 'fabric'}
          title="Nothing archived"
          message="Press and hold a project to put it away. Its progress is kept."
        />
      );
  }
}
