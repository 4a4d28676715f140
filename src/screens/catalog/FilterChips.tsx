import { View } from 'react-native';

import { Chip, ChipRow, useDialog } from '@/components/common';
import { CATALOG_FORMATS, type CatalogCollection, type CatalogFacets } from '@/domain/catalog';
import { createThemedStyles } from '@/hooks/useTheme';

const FORMAT_CHOICES = ['any', ...CATALOG_FORMATS] as const;

interface FilterChipsProps {
  collections: readonly CatalogCollection[];
  facets: CatalogFacets;
  onChange: (facets: CatalogFacets) => void;
}

export function FilterChips({ collections, facets, onChange }: FilterChipsProps) {
  const { collectionId, difficulty, format } = facets;
  const styles = useStyles();
  const dialog = useDialog();

  async function chooseFormat(): Promise<void> {
    const choice = await dialog.choose({
      title: 'File format',
      message: 'Crosslet opens all three.',
      actions: FORMAT_CHOICES.map((value) => ({
        value,
        label: value === 'any' ? 'Any format' : value.toUpperCase(),
        icon: value === (format ?? 'any') ? 'radio-button-on' : 'radio-button-off',
      })),
    });
    if (choice) onChange({ ...facets, format: choice === 'any' ? undefined : choice });
  }

  return (
    <View style={styles.container}>
      <View style={styles.collections}>
        <ChipRow>
          <Chip label="All" isSelected={!collectionId && !difficulty} onPress={() => onChange({ format })} />
          <Chip
            label="Easy"
            isSelected={difficulty === 'beginner'}
            onPress={() => onChange({ ...facets, difficulty: difficulty ? undefined : 'beginner' })}
          />
          {collections.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              isSelected={id === collectionId}
              onPress={() => onChange({ ...facets, collectionId: id === collectionId ? undefined : id })}
              style={styles.collectionChip}
            />
          ))}
        </ChipRow>
      </View>
      <Chip
        label={format?.toUpperCase() ?? 'Format'}
        icon="options-outline"
        isSelected={format !== undefined}
        onPress={() => void chooseFormat()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: { flexDirection: 'row', gap: spacing.sm },
  // The padding absorbs the negative margin of `ChipRow`, so that chips are clipped at the border.
  collections: { flex: 1, paddingRight: spacing.lg, borderRightWidth: 1, borderRightColor: colors.border },
  collectionChip: { maxWidth: 200 },
}));
