import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen, StackHeader } from '@/components/layout';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

interface ImportLayoutProps {
  fileName: string | undefined;
  /** The buttons, pinned within thumb reach. */
  actions: ReactNode;
  children: ReactNode;
}

export function ImportLayout({ fileName, actions, children }: ImportLayoutProps) {
  const isCompactHeight = useIsCompactHeight();
  return (
    <ScrollScreen
      header={<StackHeader title="Import a pattern" subtitle={fileName} leading="close" />}
      footer={<View style={[styles.actions, isCompactHeight && styles.inlineActions]}>{actions}</View>}
    >
      <View style={[styles.content, !isCompactHeight && styles.narrowContent]}>{children}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    gap: SPACING.md,
  },
  narrowContent: { maxWidth: SIZES.dialogMaxWidth },
  actions: { gap: SPACING.sm },
  inlineActions: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
});
