import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Icon, MenuGroup, MenuRow, Skeleton, Text, ThreadSymbol } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { describeOwnedCount, summarizeThread, type CatalogThread } from '@/domain/catalog';
import { useOwnership } from '@/hooks/useOwnership';

import type { CatalogFailure } from '../queries/useQueryFailure';

const INITIAL_ROW_COUNT = 24;
const SKELETON_ROW_COUNT = 3;
const SWATCH_SIZE = 36;

interface EntryThreadsProps {
  /** Undefined while loading, and after `failure`. */
  threads: CatalogThread[] | undefined;
  failure: CatalogFailure | null;
  onRetry: () => void;
}

export function EntryThreads({ threads, failure, onRetry }: EntryThreadsProps) {
  const { isOwned, openItem } = useOwnership();
  const [isExpanded, setIsExpanded] = useState(false);
  // An operator need not list the threads of an entry.
  if (threads?.length === 0) return null;

  const ownedCount = threads?.filter((thread) => isOwned(thread)).length ?? 0;
  const shownThreads = isExpanded ? threads : threads?.slice(0, INITIAL_ROW_COUNT);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="section" accessibilityRole="header">
          Threads
        </Text>
        {threads && (
          <Text variant="label" tone={ownedCount > 0 ? 'success' : 'muted'}>
            {describeOwnedCount(ownedCount, threads.length)}
          </Text>
        )}
      </View>
      {shownThreads ? (
        <MenuGroup>
          {shownThreads.map((thread, index) => (
            <MenuRow
              key={index}
              title={`${thread.brand} ${thread.code}`.trim()}
              subtitle={summarizeThread(thread)}
              leading={<ThreadSymbol color={thread.rgb} size={SWATCH_SIZE} />}
              trailing={
                isOwned(thread) ? (
                  <Badge label="Owned" tone="success" icon="checkmark" />
                ) : (
                  <Icon name="add-circle-outline" size={22} tone="muted" />
                )
              }
              onPress={() => openItem(thread)}
            />
          ))}
        </MenuGroup>
      ) : (
        <MissingThreads failure={failure} onRetry={onRetry} />
      )}
      {threads && !isExpanded && threads.length > INITIAL_ROW_COUNT && (
        <Button label={`Show all ${threads.length}`} variant="plain" onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

function MissingThreads({ failure, onRetry }: Omit<EntryThreadsProps, 'threads'>) {
  if (failure === 'offline') {
    return (
      <MenuGroup>
        <MenuRow
          icon="cloud-offline-outline"
          title="Not saved yet"
          subtitle="The thread list appears when you’re online"
        />
      </MenuGroup>
    );
  }
  if (failure) {
    return (
      <MenuGroup>
        <MenuRow
          icon="refresh"
          title="The thread list didn’t load"
          subtitle="Tap to try again"
          onPress={onRetry}
        />
      </MenuGroup>
    );
  }
  return (
    <MenuGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={SWATCH_SIZE} height={SWATCH_SIZE} />
          <Skeleton width="55%" />
        </View>
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
