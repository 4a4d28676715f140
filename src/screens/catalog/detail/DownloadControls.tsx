import { StyleSheet, View } from 'react-native';

import { Banner, Button, ProgressBar, Text } from '@/components/common';
import { SPACING } from '@/constants/theme';
import type { CatalogEntry } from '@/domain/catalog';

import { useEntryDownload, type DownloadFailure } from '../queries/useEntryDownload';

const FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  offline: 'The connection dropped, so nothing was added.',
  mismatch: 'The file arrived incomplete or damaged, so nothing was added.',
  'not-found': 'The file is no longer there, so nothing was added.',
  server: 'Something went wrong on our side, so nothing was added.',
};

export function DownloadControls({ entry, isOffline }: { entry: CatalogEntry; isOffline: boolean }) {
  const { fraction, failure, start, cancel } = useEntryDownload(entry);

  if (fraction !== null) {
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <Text variant="label">Downloading… {Math.floor(fraction * 100)}%</Text>
          <ProgressBar fraction={fraction} accessibilityLabel="Download progress" />
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </View>
    );
  }
  return (
    <>
      {failure && <Banner tone="error" title="Download failed" message={FAILURE_MESSAGES[failure]} />}
      {!failure && isOffline && <Banner tone="offline" message="You’re offline. Connect to download." />}
      <Button
        label={failure ? 'Retry' : 'Download'}
        icon={failure ? 'refresh' : 'download-outline'}
        variant="accent"
        isDisabled={isOffline && !failure}
        onPress={start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.sm },
});
