import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, Text, useDialog } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { CATALOG_FORMATS, type CatalogCollection, type CatalogFacets } from '@/domain/catalog';

const FORMAT_CHOICES = ['any', ...CATALOG_FORMATS] as const;

interface FilterControlsProps {
  heading: string;
  collections: readonly CatalogCollection[];
  facets: CatalogFacets;
  onChange: (facets: CatalogFacets) => void;
}

/** A scrolling row of chips, and below it the list's heading with the format filter. */
export function FilterControls({ heading, collections, facets, onChange }: FilterControlsProps) {
  const { collectionId, difficulty, format } = facets;
  const dialog = useDialog();

  async function chooseFormat(): Promise<void> {
    const choice = await dialog.choose({
      title: 'File format',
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
      <View style={styles.headingRow}>
        <Text variant="section" accessibilityRole="header" aria-live="polite" style={styles.heading}>
          {heading}
        </Text>
        <Chip
          label={format?.toUpperCase() ?? 'Format'}
          icon="options-outline"
          isSelected={format !== undefined}
          onPress={() => void chooseFormat()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  collectionChip: { maxWidth: 200 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
