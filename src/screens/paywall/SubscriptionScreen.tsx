import { Button, EmptyState, MenuGroup, MenuRow, Text, useToast, type IconName } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { getAllowance, type LimitedCollection } from '@/domain/entitlement';
import { formatCount } from '@/domain/text';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector, useDependencies } from '@/store/hooks';

import { BenefitList } from './BenefitList';
import { describeSubscription } from './describeSubscription';
import { RestorePurchasesRow } from './RestorePurchasesRow';

const USAGE_ROWS: { collection: LimitedCollection; title: string; icon: IconName }[] = [
  { collection: 'patterns', title: 'Patterns', icon: 'albums-outline' },
  { collection: 'threads', title: 'Threads', icon: 'color-palette-outline' },
  { collection: 'fabrics', title: 'Fabrics', icon: 'grid-outline' },
  { collection: 'beads', title: 'Beads', icon: 'ellipse-outline' },
];

function UsageRow({ collection, title, icon }: (typeof USAGE_ROWS)[number]) {
  const usedCount = useAppSelector((state) => Object.keys(state.records[collection]).length);
  const allowance = getAllowance(collection, false);
  return (
    <MenuRow
      icon={icon}
      title={title}
      subtitle={usedCount > allowance ? `${formatCount(usedCount - allowance)} read-only` : undefined}
      trailing={
        <Text variant="label" tone={usedCount >= allowance ? 'warning' : 'muted'}>
          {formatCount(usedCount)} of {allowance}
        </Text>
      }
    />
  );
}

export function SubscriptionScreen({ navigation }: RootScreenProps<'Subscription'>) {
  const { billing } = useDependencies().services;
  const toast = useToast();
  const entitlement = useAppSelector((state) => state.entitlement);

  function openManagement(): void {
    billing
      .openManagement()
      .catch(() => toast.show({ tone: 'error', message: 'The store could not be opened' }));
  }

  return (
    <ScrollScreen header={<StackHeader title="Subscription" />}>
      {entitlement.active ? (
        <>
          <EmptyState
            isCompact
            motif="star"
            title="You have Premium"
            message={describeSubscription(entitlement)}
          />
          <BenefitList />
        </>
      ) : (
        <>
          <EmptyState
            isCompact
            motif="heart"
            title="You’re on the free plan"
            message="Premium lifts every limit, and adds layers and cloud backup."
          >
            <Button
              label="See Premium plans"
              variant="accent"
              onPress={() => navigation.navigate('Paywall')}
            />
          </EmptyState>
          <MenuGroup title="What you’re using">
            {USAGE_ROWS.map((row) => (
              <UsageRow key={row.collection} {...row} />
            ))}
          </MenuGroup>
        </>
      )}
      <MenuGroup>
        {entitlement.active && (
          <MenuRow
            icon="open-outline"
            title="Manage subscription"
            subtitle="Change plan or cancel in the store"
            onPress={openManagement}
          />
        )}
        <RestorePurchasesRow />
      </MenuGroup>
    </ScrollScreen>
  );
}
