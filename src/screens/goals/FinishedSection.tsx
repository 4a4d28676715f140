import { ScrollView, StyleSheet, View } from 'react-native';

import { MenuGroup, MenuRow, SectionHeader } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { selectFinishedProjects } from '@/store/goals';

import { FinishedCard } from './FinishedCard';

const MAX_CARD_COUNT = 6;

export function FinishedSection() {
  const navigation = useAppNavigation();
  const projects = useFocusedSelector(selectFinishedProjects);

  if (projects.length === 0) {
    return (
      <MenuGroup>
        <MenuRow
          icon="ribbon-outline"
          title="Nothing finished yet"
          subtitle="Reach 100% to hang a piece here"
        />
      </MenuGroup>
    );
  }
  return (
    <View>
      <SectionHeader title="Finished" onActionPress={() => navigation.navigate('FinishedProjects')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.cards}
      >
        {projects.slice(0, MAX_CARD_COUNT).map((project) => (
          <FinishedCard key={project.id} project={project} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  cards: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  card: { width: 160 },
});
