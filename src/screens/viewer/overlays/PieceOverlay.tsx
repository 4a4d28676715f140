import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '@/components/common';
import { FocusedStatusBar } from '@/components/layout';
import { SIZES, SPACING } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useProjectSharing } from '@/hooks/useProjectSharing';
import { useTheme } from '@/hooks/useTheme';
import type { StitchingSession } from '@/store/viewer';

import { PiecePicture } from './PiecePicture';

interface PieceOverlayProps {
  session: StitchingSession;
  onClose: () => void;
  /** The text between the picture and the buttons. */
  children: ReactNode;
  secondaryButton?: ReactNode;
  /** Drawn over the content. */
  decoration?: ReactNode;
}

/** Covers the viewer with a picture of the whole piece, which can be shared. */
export function PieceOverlay({
  session,
  onClose,
  children,
  secondaryButton,
  decoration,
}: PieceOverlayProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const { sharePicture } = useProjectSharing();
  useBackButton(true, onClose);

  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg,
    paddingLeft: insets.left + SPACING.lg,
    paddingRight: insets.right + SPACING.lg,
  };
  return (
    <Animated.View
      entering={FadeIn}
      role="dialog"
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={StyleSheet.absoluteFill} />
      <FocusedStatusBar style="light" />
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.compactContent, padding]}>
        <IconButton
          icon="close"
          accessibilityLabel="Close"
          variant="header"
          onPress={onClose}
          style={styles.close}
        />
        <PiecePicture session={session} />
        <View style={[styles.details, isCompact && styles.compactDetails]}>
          {children}
          <View style={styles.buttons}>
            <Button
              label="Share"
              icon="share-outline"
              variant="accent"
              onPress={() => void sharePicture(session.projectId)}
            />
            {secondaryButton}
          </View>
        </View>
      </ScrollView>
      {decoration}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
  compactContent: { flexDirection: 'row' },
  close: { alignSelf: 'flex-start' },
  details: { alignSelf: 'center', width: '100%', maxWidth: SIZES.dialogMaxWidth, gap: SPACING.lg },
  compactDetails: { width: '48%', gap: SPACING.sm },
  buttons: { gap: SPACING.xs },
});
