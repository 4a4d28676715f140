import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { findCurrentProject } from '@/domain/projects';
import { joinDetails } from '@/domain/supplies';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectReadOnlyProjectIds } from '@/store/entitlement';
import { selectSortedProjects } from '@/store/projects';

import { NeededList } from './NeededList';
import { ProjectChooser } from './ProjectChooser';
import { useProjectNeeds } from './useProjectNeeds';
import { OrganizerList } from '../organizers/OrganizerList';

interface ThreadsViewProps {
  neededForProjectId: string | undefined;
  onFilterChange: (neededForProjectId: string | undefined) => void;
  query: string;
  onClearQuery: () => void;
}

/** The thread organizer, or what one project needs. */
export function ThreadsView({ neededForProjectId, onFilterChange, ...searchProps }: ThreadsViewProps) {
  const projects = useFocusedSelector(selectSortedProjects);
  const readOnlyIds = useFocusedSelector(selectReadOnlyProjectIds);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const [lastProjectId, setLastProjectId] = useState(neededForProjectId);
  if (neededForProjectId && neededForProjectId !== lastProjectId) setLastProjectId(neededForProjectId);

  const project = useMemo(
    () =>
      projects.find(({ id }) => id === lastProjectId) ??
      findCurrentProject(projects, readOnlyIds) ??
      projects.at(0),
    [lastProjectId, projects, readOnlyIds],
  );
  const needs = useProjectNeeds(project);
  const isFiltered = project !== undefined && project.id === neededForProjectId;

  const filters = project && (
    <View style={styles.filters}>
      <Chip label="All" isSelected={!isFiltered} onPress={() => onFilterChange(undefined)} />
      <Chip
        label={joinDetails([`Needed for ${project.name}`, needs.shortages?.length.toString()])}
        isSelected={isFiltered}
        onPress={() => onFilterChange(project.id)}
        style={styles.projectChip}
      />

      {projects.length > 1 && (
        <IconButton
          icon="swap-horizontal"
          accessibilityLabel="Another project"
          onPress={() => setIsChooserOpen(true)}
          style={styles.chooserButton}
        />
      )}
    </View>
  );

  return (
    <>
      {isFiltered ? (
        <NeededList project={project} needs={needs} filters={filters} {...searchProps} />
      ) : (
        <OrganizerList collection="threads" filters={filters} {...searchProps} />
      )}
      <ProjectChooser
        isOpen={isChooserOpen}
        projects={projects}
        selectedId={neededForProjectId}
        onClose={() => setIsChooserOpen(false)}
        onSelect={(projectId) => {
          setIsChooserOpen(false);
          onFilterChange(projectId);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
  projectChip: { flexShrink: 1 },
  chooserButton: { marginLeft: 'auto' },
});
