import { useState } from 'react';

import { SearchField } from '@/components/common';
import { Screen, ScreenHeader, ScrollScreen } from '@/components/layout';
import { describeActiveCount } from '@/domain/projects';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useImportPattern } from '@/hooks/useImportPattern';
import { selectBackupStatus } from '@/store/backup';
import { selectSortedProjects } from '@/store/projects';

import { RestoreInProgress, SessionExpiredBanner } from './BackupNotices';
import { NoProjects } from './ProjectEmptyStates';
import { ProjectList } from './ProjectList';
import { useOpenedFiles } from './useOpenedFiles';

export function ProjectsScreen() {
  // This is the first tab, so it is mounted for as long as the app runs.
  useOpenedFiles();
  const { importFromPicker } = useImportPattern();
  const projects = useFocusedSelector(selectSortedProjects);
  const backupStatus = useFocusedSelector(selectBackupStatus);
  const [query, setQuery] = useState('');
  const importAction = {
    icon: 'add',
    accessibilityLabel: 'Import a pattern',
    onPress: importFromPicker,
  } as const;

  if (projects.length === 0) {
    // The search field is hidden now, so its text must not filter the next project.
    if (query !== '') setQuery('');
    return (
      <ScrollScreen
        isWide
        header={
          <ScreenHeader
            title="Projects"
            subtitle="Everything you stitch, in one place"
            action={importAction}
          />
        }
      >
        <SessionExpiredBanner />
        {backupStatus.kind === 'restoring' ? (
          <RestoreInProgress progress={backupStatus.progress} />
        ) : (
          <NoProjects onImport={importFromPicker} />
        )}
      </ScrollScreen>
    );
  }

  const activeCount = projects.filter((project) => project.status === 'active').length;
  return (
    <Screen
      isWide
      header={
        <ScreenHeader title="Projects" subtitle={describeActiveCount(activeCount)} action={importAction}>
          <SearchField value={query} onChangeText={setQuery} placeholder="Search your projects" />
        </ScreenHeader>
      }
    >
      <ProjectList
        projects={projects}
        query={query.trim()}
        onClearQuery={() => setQuery('')}
        onImport={importFromPicker}
      />
    </Screen>
  );
}
