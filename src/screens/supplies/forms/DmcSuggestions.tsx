import { useMemo } from 'react';
import { View } from 'react-native';

import { ChipRow, Text, Touchable } from '@/components/common';
import { describeIdentity, listDmcEntries, searchEntries, type DmcColor } from '@/domain/supplies';
import { createThemedStyles } from '@/hooks/useTheme';

import { Bobbin } from '../Bobbin';

const MAX_SUGGESTION_COUNT = 20;

export function DmcSuggestions({ query, onSelect }: { query: string; onSelect: (color: DmcColor) => void }) {
  const styles = useStyles();
  const entries = useMemo(
    () => searchEntries(listDmcEntries(), query).slice(0, MAX_SUGGESTION_COUNT),
    [query],
  );
  if (query.trim() === '' || entries.length === 0) return null;
  return (
    <ChipRow>
      {entries.map(({ id, color }) => (
        <Touchable
          key={id}
          accessibilityLabel={`Use ${describeIdentity(color)} ${color.name}`}
          onPress={() => onSelect(color)}
          style={styles.suggestion}
        >
          <Bobbin rgb={color.rgb} height={30} />
          <View>
            <Text variant="label">{color.code}</Text>
            <Text variant="small" tone="muted">
              {color.name}
            </Text>
          </View>
        </Touchable>
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
