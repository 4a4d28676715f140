import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { HoopIllustration } from '../illustrations/HoopIllustration';
import type { MotifName } from '../illustrations/motifs';

interface EmptyStateProps {
  motif?: MotifName;
  icon?: IconName;
  title: string;
  message?: string;
  /** Uses a smaller illustration and title, for a state below filters or inside a sheet. */
  isCompact?: boolean;
  /** The action buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  motif,
  icon,
  title,
  message,
  isCompact = false,
  children,
  style,
}: EmptyStateProps) {
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  // A short window has room for the actions only beside the illustration.
  const isHorizontal = useIsCompactHeight();
  const hoopSize = Math.min(isCompact ? 140 : 230, Math.round(windowHeight * (isHorizontal ? 0.45 : 0.27)));
  return (
    <View style={[styles.container, isHorizontal && styles.horizontalContainer, style]}>
      {motif && <HoopIllustration motif={motif} size={hoopSize} />}
      {!motif && icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} tone="primary" />
        </View>
      )}
      <View style={[styles.body, isHorizontal && styles.horizontalBody]}>
        <View style={styles.labels}>
          <Text
            variant={isCompact ? 'section' : 'heading'}
            align="center"
            accessibilityRole="header"
            style={!isHorizontal && styles.title}
          >
            {title}
          </Text>
          {message ? (
            <Text tone="muted" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    gap: 20,
    paddingVertical: spacing.md,
  },
  horizontalContainer: { flexDirection: 'row', maxWidth: 560, gap: spacing.xxl, paddingVertical: 0 },
  body: { alignSelf: 'stretch', gap: 20 },
  horizontalBody: { flex: 1, justifyContent: 'center', gap: spacing.md },
  iconCircle: { padding: 20, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  labels: { gap: spacing.sm, paddingHorizontal: spacing.md },
  title: { alignSelf: 'center', maxWidth: 270 },
  actions: { gap: spacing.md },
}));
