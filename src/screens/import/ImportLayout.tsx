import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollScreen, StackHeader } from '@/components/layout';
import { SIZES, SPACING } from '@/constants/theme';

interface ImportLayoutProps {
  fileName: string | undefined;
  /** The buttons, pinned within thumb reach. */
  actions: ReactNode;
  children: ReactNode;
}

export function ImportLayout({ fileName, actions, children }: ImportLayoutProps) {
  return (
    <ScrollScreen
      header={<StackHeader title="Import a pattern" subtitle={fileName} leading="close" />}
      footer={actions}
    >
      <View style={styles.content}>{children}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    gap: SPACING.md,
  },
});
