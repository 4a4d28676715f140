import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, SearchField, SegmentedControl } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import { getThreadKey } from '@/domain/pattern';
import {
  addSkeins,
  listDmcEntries,
  MAX_LIST_LENGTH,
  parseThreadList,
  searchEntries,
  type DmcEntry,
} from '@/domain/supplies';
import { formatQuantity } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectInventory } from '@/store/supplies';

import { PastedList } from './PastedList';
import { ColorTile, useColorColumnCount } from '../ColorTile';
import { useFormExit } from '../forms/useFormExit';
import { NoResults, SupplyList } from '../SupplyList';
import { useSupplyChanges } from '../useSupplyChanges';

const MODES = [
  { value: 'grid', label: 'Tick colours' },
  { value: 'list', label: 'Paste a list' },
] as const;

export function AddThreadsScreen() {
  const { saveChanges } = useSupplyChanges();
  const inventory = useAppSelector(selectInventory);
  const columnCount = useColorColumnCount();
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('grid');
  const [query, setQuery] = useState('');
  const [checkedEntries, setCheckedEntries] = useState<ReadonlySet<DmcEntry>>(new Set());
  const [listText, setListText] = useState('');
  const exit = useFormExit(checkedEntries.size > 0 || listText.trim() !== '');

  const entries = useMemo(() => searchEntries(listDmcEntries(), query), [query]);
  const isListTooLong = listText.length > MAX_LIST_LENGTH;
  const list = useMemo(
    () => parseThreadList(isListTooLong ? '' : listText, inventory),
    [inventory, isListTooLong, listText],
  );

  // Both modes are saved together. The list's quantity applies to a color that is also ticked.
  const additions = useMemo(() => {
    const listedIds = new Set(list.additions.map(({ item }) => getThreadKey(item)));
    const checkedAdditions = [...checkedEntries]
      .filter(({ id }) => !listedIds.has(id))
      .map(({ color }) => ({ item: color, skeinCount: 1 }));
    return [...list.additions, ...checkedAdditions];
  }, [checkedEntries, list]);
  const countText = formatQuantity(additions.length, 'thread');

  const toggleEntry = useCallback((entry: DmcEntry) => {
    setCheckedEntries((previous) => {
      const next = new Set(previous);
      if (!next.delete(entry)) next.add(entry);
      return next;
    });
  }, []);

  async function saveThreads(): Promise<void> {
    const isSaved = await saveChanges(
      (latestInventory) => additions.map((addition) => addSkeins(addition, latestInventory)),
      `${countText} added`,
    );
    if (isSaved) exit.closeForm();
  }

  return (
    <Screen
      header={<StackHeader title="Add many threads" />}
      footer={
        <Button
          label={additions.length > 0 ? `Add ${countText}` : 'Add threads'}
          isDisabled={additions.length === 0 || exit.isClosing}
          onPress={() => void saveThreads()}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl accessibilityLabel="How to add" options={MODES} value={mode} onChange={setMode} />
        {mode === 'grid' && (
          <SearchField
            variant="surface"
            value={query}
            onChangeText={setQuery}
            placeholder="Search DMC colours"
          />
        )}
      </View>
      {mode === 'grid' ? (
        <SupplyList
          query={query}
          data={entries}
          numColumns={columnCount}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => (
            <ColorTile
              entry={item}
              isChecked={checkedEntries.has(item)}
              isOwned={!checkedEntries.has(item) && Boolean(inventory.threads[item.id]?.skeinsOwned)}
              onPress={toggleEntry}
            />
          )}
          ListEmptyComponent={
            <NoResults title="No colours found" query={query} onClear={() => setQuery('')} />
          }
        />
      ) : (
        <PastedList
          text={listText}
          list={{ ...list, additions }}
          isTooLong={isListTooLong}
          inventory={inventory}
          onChangeText={setListText}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
