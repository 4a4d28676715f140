import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { HoopIllustration } from '../illustrations/HoopIllustration';
import type { MotifName } from '../illustrations/motifs';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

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
  const hoopSize = Math.min(isCompact ? 140 : 230, Math.round(windowHeight * 0.27));
  return (
    <View style={[styles.container, style]}>
      {motif && <HoopIllustration motif={motif} size={hoopSize} />}
      {!motif && icon && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={32} tone="primary" />
        </View>
      )}
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'section' : 'heading'}
          align="center"
          accessibilityRole="header"
          style={styles.title}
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
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    gap: 20,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  iconCircle: { padding: 20, borderRadius: radii.pill, backgroundColor: colors.primaryTint },
  labels: { alignSelf: 'stretch', gap: spacing.sm },
  title: { alignSelf: 'center', maxWidth: 270 },
  actions: { alignSelf: 'stretch', gap: spacing.md },
}));
