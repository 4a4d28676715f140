import { useCallback, type ReactNode } from 'react';

import { Button, EmptyState } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import type { RootScreenProps } from '@/navigation/routes';
import { selectProjectIdsByCatalogId } from '@/store/catalog';
import type { RootState } from '@/store/types';

import { DownloadControls } from './DownloadControls';
import { EntryOverview, EntryOverviewSkeleton } from './EntryOverview';
import { EntrySizes } from './EntrySizes';
import { EntryThreads } from './EntryThreads';
import { FailureState } from '../CatalogStates';
import { useEntryDetail } from '../queries/useEntryDetail';

export function DetailScreen({ navigation, route }: RootScreenProps<'CatalogDetail'>) {
  const { entryId } = route.params;
  const { entry, threads, failure, isFetching, retry } = useEntryDetail(entryId);
  const projectId = useFocusedSelector(
    useCallback((state: RootState) => selectProjectIdsByCatalogId(state).get(entryId), [entryId]),
  );
  const isWithdrawn = failure === 'not-found';

  function renderFooter(): ReactNode {
    if (projectId) {
      return (
        <Button
          label="Open"
          icon="grid-outline"
          onPress={() => navigation.navigate('Viewer', { projectId })}
        />
      );
    }
    return entry && !isWithdrawn && <DownloadControls entry={entry} isOffline={failure === 'offline'} />;
  }

  function renderContent(): ReactNode {
    if (isWithdrawn) {
      return (
        <EmptyState
          motif="bobbin"
          title="This pattern is no longer available"
          message={
            projectId ? 'Your own copy is still in Projects.' : 'There are plenty more to choose from.'
          }
        >
          <Button label="Back to patterns" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    if (!entry) {
      return failure ? (
        <FailureState failure={failure} isRetrying={isFetching} onRetry={retry} />
      ) : (
        <EntryOverviewSkeleton />
      );
    }
    return (
      <>
        <EntryOverview entry={entry} />
        <EntrySizes entry={entry} />
        <EntryThreads threads={threads} failure={failure} onRetry={retry} />
      </>
    );
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Free pattern" subtitle={entry?.collection.title} />}
      footer={renderFooter()}
    >
      {renderContent()}
    </ScrollScreen>
  );
}
