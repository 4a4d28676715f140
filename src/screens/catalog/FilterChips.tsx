import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, useDialog } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { CATALOG_FORMATS, type CatalogCollection, type CatalogFormat } from '@/domain/catalog';

const FORMAT_CHOICES = ['any', ...CATALOG_FORMATS] as const;

interface FilterChipsProps {
  collections: readonly CatalogCollection[];
  collectionId: string | undefined;
  format: CatalogFormat | undefined;
  onCollectionChange: (collectionId: string | undefined) => void;
  onFormatChange: (format: CatalogFormat | undefined) => void;
}

export function FilterChips({
  collections,
  collectionId,
  format,
  onCollectionChange,
  onFormatChange,
}: FilterChipsProps) {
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
    if (choice) onFormatChange(choice === 'any' ? undefined : choice);
  }

  return (
    <View style={styles.container}>
      <ChipRow style={styles.collections}>
        <Chip label="All" isSelected={!collectionId} onPress={() => onCollectionChange(undefined)} />
        {collections.map(({ id, title }) => (
          <Chip
            key={id}
            label={title}
            isSelected={id === collectionId}
            onPress={() => onCollectionChange(id === collectionId ? undefined : id)}
            style={styles.collectionChip}
          />
        ))}
      </ChipRow>
      <Chip
        label={format?.toUpperCase() ?? 'Format'}
        icon="options-outline"
        isSelected={format !== undefined}
        onPress={() => void chooseFormat()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: SPACING.sm },
  collections: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
  collectionChip: { maxWidth: 200 },
});
