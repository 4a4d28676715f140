import { useWindowDimensions } from 'react-native';

import { Banner, Button, EmptyState } from '@/components/common';
import { hasFacets, type CatalogFilter } from '@/domain/catalog';

import type { CatalogFailure } from './queries/useQueryFailure';

/** In a shorter window, the tab bar would cover the button of a full-size state. */
const MIN_FULL_SIZE_HEIGHT = 700;

interface FailureProps {
  failure: CatalogFailure;
  onRetry: () => void;
}

/** Shown above cached content. */
export function FailureBanner({ failure, onRetry }: FailureProps) {
  if (failure === 'offline') {
    return (
      <Banner tone="offline" title="You’re offline" message="Browsing the patterns saved on this device." />
    );
  }
  return (
    <Banner
      tone="warning"
      message="Couldn’t get the latest patterns."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** Replaces the content when nothing is cached. */
export function FailureState({ failure, isRetrying, onRetry }: FailureProps & { isRetrying: boolean }) {
  const { height } = useWindowDimensions();
  const isOffline = failure === 'offline';
  return (
    <EmptyState
      isCompact={height < MIN_FULL_SIZE_HEIGHT}
      motif={isOffline ? 'cloud' : 'bobbin'}
      title={isOffline ? 'Connect to see free patterns' : 'The patterns didn’t load'}
      message={isOffline ? 'They’ll appear once you’re online.' : 'Something went wrong on our side.'}
    >
      <Button label="Try again" icon="refresh" variant="secondary" isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}

interface NoMatchesProps {
  filter: CatalogFilter;
  isCacheOnly: boolean;
  onShowAll: () => void;
}

export function NoMatches({ filter, isCacheOnly, onShowAll }: NoMatchesProps) {
  const { height } = useWindowDimensions();
  const advice = hasFacets(filter)
    ? 'Try it with fewer filters.'
    : 'Try another word, such as bird, rose or star.';
  return (
    <EmptyState
      isCompact
      motif={height < MIN_FULL_SIZE_HEIGHT ? undefined : 'magnifier'}
      title="No patterns found"
      message={isCacheOnly ? `Only saved patterns were searched. ${advice}` : advice}
    >
      <Button label="Show all patterns" variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}

export function NoEntries() {
  return (
    <EmptyState motif="tulips" title="No patterns here yet" message="Pull down to check for new ones." />
  );
}
