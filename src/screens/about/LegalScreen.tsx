import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { RADII, SPACING } from '@/constants/theme';
import type { RootScreenProps } from '@/navigation/routes';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <Card style={styles.card}>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <Text variant="bodyStrong" accessibilityRole="header">
              {heading}
            </Text>
            <Text tone="muted">{text}</Text>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl, borderRadius: RADII.lg },
  section: { gap: SPACING.xs },
});
