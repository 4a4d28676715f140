import { memo } from 'react';
import { View } from 'react-native';

import { getContrastingInk } from '@/components/colorContrast';
import { Icon, Text, Touchable } from '@/components/common';
import { useColumnCount } from '@/components/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/theme';
import { describeIdentity, type DmcEntry } from '@/domain/supplies';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

const MIN_TILE_WIDTH = 72;
const MAX_COLUMN_COUNT = 9;

export function useColorColumnCount(): number {
  return Math.min(MAX_COLUMN_COUNT, useColumnCount(MIN_TILE_WIDTH));
}

interface ColorTileProps {
  entry: DmcEntry;
  isChecked: boolean;
  /** An owned color cannot be ticked. */
  isOwned?: boolean;
  onPress: (entry: DmcEntry) => void;
}

/** One cell of a grid of DMC colors. */
export const ColorTile = memo(function ColorTile({
  entry,
  isChecked,
  isOwned = false,
  onPress,
}: ColorTileProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const { color } = entry;
  const ink = getContrastingInk(color.rgb);
  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={`${describeIdentity(color)} ${color.name}${isOwned ? ', owned' : ''}`}
      aria-checked={isChecked || isOwned}
      disabled={isOwned}
      onPress={() => {
        haptics.playSelection();
        onPress(entry);
      }}
      style={[styles.tile, isChecked && styles.checkedTile]}
    >
      <View style={[styles.swatch, { backgroundColor: color.rgb }]}>
        {isChecked && <Icon name="checkmark-circle" size={26} color={ink} />}
        {isOwned && (
          <Text variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={{ color: ink }}>
            Owned
          </Text>
        )}
      </View>
      <Text variant="label" align="center" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {color.code}
      </Text>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  tile: {
    gap: spacing.xxs,
    margin: 1,
    padding: 3,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
    // An owned tile is disabled, but dimming it would misrepresent its color.
    opacity: 1,
  },
  checkedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  swatch: {
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.swatchOutline,
  },
}));
