import { StyleSheet, View } from 'react-native';

import { Button, Card, Text, useToast } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { describeEstimate, formatShoppingList, summarizeShortages, type Shortage } from '@/domain/supplies';
import { useDependencies } from '@/store/hooks';

import { useRecordPurchases } from './useRecordPurchases';

interface ShoppingSummaryProps {
  projectName: string;
  shortages: readonly Shortage[];
  stitchesPerInch: number;
}

export function ShoppingSummary({ projectName, shortages, stitchesPerInch }: ShoppingSummaryProps) {
  const { sharing } = useDependencies().services;
  const toast = useToast();
  const recordPurchases = useRecordPurchases();
  const summary = summarizeShortages(shortages);

  function shareList(): void {
    sharing
      .shareText(formatShoppingList(projectName, shortages, stitchesPerInch))
      .catch(() => toast.show({ tone: 'error', message: 'The list could not be shared. Try again.' }));
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="section">{`Buy ${summary}`}</Text>
        <Text variant="caption" tone="muted">
          {describeEstimate(stitchesPerInch)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button isSmall label="Share list" icon="share-outline" onPress={shareList} style={styles.action} />
        <Button
          isSmall
          variant="secondary"
          label="Bought all"
          onPress={() => void recordPurchases(shortages, `${summary} added`)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
