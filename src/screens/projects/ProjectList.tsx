import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Chip, ChipRow } from '@/components/common';
import { useBottomInset, useColumnCount } from '@/components/layout';
import { FREE_PATTERN_COUNT } from '@/constants/limits';
import { SPACING } from '@/constants/theme';
import {
  findCurrentProject,
  groupProjectsByStatus,
  searchProjects,
  type ProjectStatus,
} from '@/domain/projects';
import type { Project } from '@/domain/records';
import { formatCount } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { selectReadOnlyProjectIds } from '@/store/entitlement';
import { useAppSelector } from '@/store/hooks';

import { RestoreBanner, SessionExpiredBanner } from './BackupNotices';
import { ContinueCard } from './ContinueCard';
import { ProjectCard } from './ProjectCard';
import { EmptyStatus, NoSearchResults } from './ProjectEmptyStates';
import { useProjectMenu } from './useProjectMenu';

const MIN_COLUMN_WIDTH = 340;
/** Half the gap between cards, which each card has as its margin. */
const CARD_MARGIN = SPACING.md / 2;

const STATUSES = ['active', 'completed', 'archived'] as const;
const STATUS_LABELS: Record<ProjectStatus, string> = {
  active: 'Active',
  completed: 'Completed',
  archived: 'Archived',
};

interface ProjectListProps {
  /** In display order. */
  projects: Project[];
  /** Trimmed. A search covers every status. */
  query: string;
  onClearQuery: () => void;
  onImport: () => void;
}

export function ProjectList({ projects, query, onClearQuery, onImport }: ProjectListProps) {
  const navigation = useAppNavigation();
  const { requestPremium } = usePremiumGate();
  const showMenu = useProjectMenu();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const isShortWindow = useIsShortWindow();
  const paddingBottom = useBottomInset();
  const today = useAppSelector((state) => state.device.today);
  const readOnlyIds = useFocusedSelector(selectReadOnlyProjectIds);
  const [status, setStatus] = useState<ProjectStatus>('active');

  const listRef = useRef<FlashListRef<Project>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  const isSearching = query !== '';
  const groups = useMemo(() => groupProjectsByStatus(projects), [projects]);
  const currentProject = useMemo(() => findCurrentProject(projects, readOnlyIds), [projects, readOnlyIds]);
  const listedProjects = useMemo(
    () =>
      isSearching
        ? searchProjects(projects, query)
        : groups[status].filter((item) => item !== currentProject),
    [currentProject, groups, isSearching, projects, query, status],
  );

  const openProject = useCallback(
    (project: Project) => navigation.navigate('Viewer', { projectId: project.id }),
    [navigation],
  );
  const cardProps = { today, onOpen: openProject, onShowMenu: showMenu };

  const statusChips = (
    <ChipRow>
      {STATUSES.map((chipStatus) => {
        const label = STATUS_LABELS[chipStatus];
        const projectCount = groups[chipStatus].length;
        return (
          <Chip
            key={chipStatus}
            label={projectCount > 0 ? `${label} ${formatCount(projectCount)}` : label}
            isSelected={chipStatus === status}
            onPress={() => setStatus(chipStatus)}
          />
        );
      })}
    </ChipRow>
  );

  // In a short window the large card would hide the effect of a chip, so it follows the chips, under Active only.
  const showsCurrentProject = currentProject !== undefined && (!isShortWindow || status === 'active');
  const header = (
    <View style={styles.header}>
      <SessionExpiredBanner />
      <RestoreBanner />
      {isShortWindow && statusChips}
      {showsCurrentProject && (
        <ContinueCard project={currentProject} isWide={columnCount > 1} {...cardProps} />
      )}
      {readOnlyIds.size > 0 && (
        <Banner
          message={`The free plan keeps your ${FREE_PATTERN_COUNT} latest projects open for stitching. The rest are read-only.`}
          action={{ label: 'See Premium', onPress: () => void requestPremium('patterns') }}
        />
      )}
      {!isShortWindow && statusChips}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={listedProjects}
      numColumns={columnCount}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => (
        <ProjectCard
          project={item}
          isReadOnly={readOnlyIds.has(item.id)}
          statusLabel={isSearching && item.status !== 'active' ? STATUS_LABELS[item.status] : undefined}
          {...cardProps}
        />
      )}
      ListHeaderComponent={isSearching ? null : header}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          {isSearching ? (
            <NoSearchResults query={query} onClear={onClearQuery} />
          ) : (
            <EmptyStatus status={status} hasCurrentProject={showsCurrentProject} onImport={onImport} />
          )}
        </View>
      }
      // Otherwise the list would scroll to follow a card that moves when its project is stitched.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg - CARD_MARGIN },
  emptyState: { paddingHorizontal: CARD_MARGIN },
  header: { gap: SPACING.md, padding: CARD_MARGIN, paddingBottom: SPACING.xs },
});
