import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { IconButton, Text } from '@/components/common';
import { COMPACT_FONT_SCALE_LIMIT, SIZES } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const MAX_HEIGHT = 320;
/** The height of the chart that stays uncovered above the card. */
const MIN_CHART_HEIGHT = 56;

interface FloatingCardProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  onLayout?: ViewProps['onLayout'];
  children: ReactNode;
}

/** A card over the chart. Unlike a sheet, it leaves the chart usable. */
export function FloatingCard({
  title,
  closeLabel,
  onClose,
  onLayout,
  children,
}: FloatingCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={styles.card}>
      <View style={styles.header}>
        <Text
          variant="bodyStrong"
          accessibilityRole="header"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton icon="close" accessibilityLabel={closeLabel} variant="plain" onPress={onClose} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    alignSelf: 'flex-end',
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    maxHeight: MAX_HEIGHT,
    marginTop: MIN_CHART_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
