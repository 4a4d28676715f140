import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Divider, EmptyState, Icon, MenuRow, SearchField, Sheet, SheetList } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { searchProjects } from '@/domain/projects';
import { getPercentDone } from '@/domain/projectStatus';
import type { Project } from '@/domain/records';
import { joinDetails } from '@/domain/supplies';

interface ProjectOptionsProps {
  projects: readonly Project[];
  selectedId: string | undefined;
  onSelect: (projectId: string) => void;
}

interface ProjectChooserProps extends ProjectOptionsProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ProjectChooser({ isOpen, onClose, ...optionsProps }: ProjectChooserProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Needed for which project?" size="tall">
      <ProjectOptions {...optionsProps} />
    </Sheet>
  );
}

function ProjectOptions({ projects, selectedId, onSelect }: ProjectOptionsProps) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        variant="surface"
        value={query}
        onChangeText={setQuery}
        placeholder="Search your projects"
        style={styles.search}
      />
      <SheetList
        data={searchProjects(projects, query)}
        keyExtractor={(project) => project.id}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => (
          <MenuRow
            title={item.name}
            subtitle={joinDetails([
              `${getPercentDone(item)}% stitched`,
              item.status === 'archived' ? 'Archived' : null,
            ])}
            trailing={item.id === selectedId ? <Icon name="checkmark-circle" tone="primary" /> : undefined}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState isCompact icon="search" title="No projects found" message="Try another name." />
        }
      />
    </>
  );
}

function Separator() {
  return <Divider />;
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
