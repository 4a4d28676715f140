import { View } from 'react-native';

import type { Progress } from '@/backup';
import { Banner, EmptyState, IconButton, ProgressBar } from '@/components/common';
import { formatCount, formatQuantity } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { createThemedStyles } from '@/hooks/useTheme';
import { selectIsSessionExpired, sessionExpiryDismissed } from '@/store/account';
import { selectBackupStatus } from '@/store/backup';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const RESTORE_TITLE = 'Restoring your projects';

function describeRestore(progress: Progress | null): string {
  if (!progress) return 'Fetching your backup.';
  return `${formatCount(progress.completedCount)} of ${formatQuantity(progress.totalCount, 'project')} fetched from your backup.`;
}

/** Takes the place of the empty state while the first projects are being restored. */
export function RestoreInProgress({ progress }: { progress: Progress | null }) {
  const fraction = progress ? progress.completedCount / progress.totalCount : 0;
  return (
    <EmptyState motif="cloud" title={RESTORE_TITLE} message={describeRestore(progress)}>
      <ProgressBar fraction={fraction} height={8} accessibilityLabel="Restore progress" />
    </EmptyState>
  );
}

export function RestoreBanner() {
  const status = useFocusedSelector(selectBackupStatus);
  return (
    status.kind === 'restoring' && <Banner title={RESTORE_TITLE} message={describeRestore(status.progress)} />
  );
}

export function SessionExpiredBanner() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  if (!useAppSelector(selectIsSessionExpired)) return null;
  return (
    <View style={styles.dismissible}>
      <Banner
        tone="warning"
        title="Backup has stopped"
        message="You were signed out. Everything is still on this device."
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        style={styles.banner}
      />
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel="Dismiss"
        onPress={() => dispatch(sessionExpiryDismissed())}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  dismissible: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.warningTint },
  banner: { flex: 1, paddingRight: 0 },
}));
