import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';

import { Button, EmptyState } from '@/components/common';
import { ScrollScreen } from '@/components/layout';
import { useTheme } from '@/hooks/useTheme';

export function StartupFailure({ onRetry }: { onRetry: () => void }) {
  const { isDark } = useTheme();
  return (
    <ScrollScreen>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <EmptyState
        style={styles.content}
        motif="bobbin"
        title="Your projects could not be opened"
        message="Nothing has been changed or deleted. Free up some space on this device, then try again."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { marginVertical: 'auto' } });
