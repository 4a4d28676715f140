import { StyleSheet, View } from 'react-native';

import { Badge, Banner, Text, TextField } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { getThreadKey } from '@/domain/pattern';
import { MAX_SKEIN_COUNT } from '@/domain/records';
import {
  describeIdentity,
  DMC_BRAND,
  findDmcColor,
  formatSkeins,
  joinDetails,
  MAX_LIST_LENGTH,
  type Inventory,
  type ThreadAddition,
  type ThreadList,
} from '@/domain/supplies';
import { formatCount, formatHalves } from '@/domain/text';

import { Bobbin } from '../Bobbin';
import { SupplyList } from '../SupplyList';
import { CardSlice, getRowPosition, SupplyRow } from '../SupplyRow';

const MAX_QUOTED_COUNT = 12;
const MAX_QUOTED_LENGTH = 40;
const VISIBLE_LINE_COUNT = 5;

/** Gives `“a”, “b” and 3 more`. */
function quoteTexts(texts: readonly string[]): string {
  const quotedTexts = texts
    .slice(0, MAX_QUOTED_COUNT)
    .map((text) => `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`);
  const omittedCount = texts.length - quotedTexts.length;
  return quotedTexts.join(', ') + (omittedCount > 0 ? ` and ${formatCount(omittedCount)} more` : '');
}

interface PastedListProps {
  text: string;
  list: ThreadList;
  isTooLong: boolean;
  inventory: Inventory;
  onChangeText: (text: string) => void;
}

export function PastedList({ text, list, isTooLong, inventory, onChangeText }: PastedListProps) {
  const { additions, unknownTexts, invalidQuantityTexts } = list;
  const header = (
    <View style={styles.header}>
      <TextField
        label="Your list"
        placeholder="310, 321 x2; blanc"
        hint="Separate threads with commas or new lines, or paste columns from a spreadsheet. For other brands, write Anchor 403."
        error={isTooLong ? `Paste at most ${formatCount(MAX_LIST_LENGTH)} characters at a time` : undefined}
        value={text}
        onChangeText={onChangeText}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {unknownTexts.length > 0 && (
        <Banner tone="warning" title="Not understood, so left out" message={quoteTexts(unknownTexts)} />
      )}
      {invalidQuantityTexts.length > 0 && (
        <Banner
          tone="warning"
          title={`Left out: use whole or half skeins, up to ${MAX_SKEIN_COUNT} in all`}
          message={quoteTexts(invalidQuantityTexts)}
        />
      )}
      {additions.length > 0 && (
        <Text variant="overline" tone="muted" accessibilityRole="header" style={styles.sectionTitle}>
          To be added
        </Text>
      )}
    </View>
  );

  return (
    <SupplyList
      data={additions}
      keyExtractor={({ item }) => getThreadKey(item)}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSlice {...getRowPosition(index, additions.length)}>
          <AdditionRow addition={item} inventory={inventory} />
        </CardSlice>
      )}
    />
  );
}

function AdditionRow({ addition, inventory }: { addition: ThreadAddition; inventory: Inventory }) {
  const { item, skeinCount } = addition;
  const id = getThreadKey(item);
  const owned = inventory.threads[id];
  const isUnlisted = item.brand === DMC_BRAND && !owned && !findDmcColor(id);
  return (
    <SupplyRow
      picture={<Bobbin rgb={item.rgb} />}
      title={describeIdentity(item)}
      subtitle={joinDetails([item.name, owned && `You have ${formatHalves(owned.skeinsOwned)}`])}
      note={isUnlisted ? 'Not in our DMC list. Check the number.' : undefined}
      trailing={<Badge tone="primary" label={`${owned ? '+ ' : ''}${formatSkeins(skeinCount)}`} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  sectionTitle: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
