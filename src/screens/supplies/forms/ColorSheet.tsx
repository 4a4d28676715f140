import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField, Sheet, SheetList } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { listDmcEntries, searchEntries } from '@/domain/supplies';

import { ColorTile, useColorColumnCount } from '../ColorTile';
import { NoResults } from '../SupplyList';

interface ColorOptionsProps {
  rgb: string | null;
  onSelect: (rgb: string) => void;
}

interface ColorSheetProps extends ColorOptionsProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Chooses the color of a thread that the DMC table does not list. */
export function ColorSheet({ isOpen, onClose, ...optionsProps }: ColorSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose the closest colour" size="tall">
      <ColorOptions {...optionsProps} />
    </Sheet>
  );
}

function ColorOptions({ rgb, onSelect }: ColorOptionsProps) {
  const [query, setQuery] = useState('');
  const columnCount = useColorColumnCount();
  return (
    <>
      <SearchField
        variant="surface"
        value={query}
        onChangeText={setQuery}
        placeholder="Search red, navy, gold…"
        style={styles.search}
      />
      <SheetList
        data={searchEntries(listDmcEntries(), query)}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => (
          <ColorTile
            entry={item}
            isChecked={item.color.rgb === rgb}
            onPress={({ color }) => onSelect(color.rgb)}
          />
        )}
        ListEmptyComponent={<NoResults title="No colours found" query={query} onClear={() => setQuery('')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md } });
