import { MenuGroup, MenuRow } from '@/components/common';
import { ScreenHeader, ScrollScreen } from '@/components/layout';
import type { TabScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

import { describeSubscription } from '../paywall/describeSubscription';
import { RestorePurchasesRow } from '../paywall/RestorePurchasesRow';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const entitlement = useAppSelector((state) => state.entitlement);
  return (
    <ScrollScreen header={<ScreenHeader title="More" subtitle="Account, backup and tools" />}>
      <MenuGroup>
        <MenuRow
          icon="calculator-outline"
          title="Fabric calculator"
          subtitle="Design size and what to cut"
          onPress={() => navigation.navigate('Calculator')}
        />
        <MenuRow
          icon="sparkles-outline"
          title="Subscription"
          subtitle={describeSubscription(entitlement)}
          onPress={() => navigation.navigate('Subscription')}
        />
        <RestorePurchasesRow />
        <MenuRow
          icon="options-outline"
          title="Settings"
          subtitle="Theme, units, reminder"
          onPress={() => navigation.navigate('Settings')}
        />
        <MenuRow
          icon="information-circle-outline"
          title="About"
          subtitle="Version, credits, terms and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </MenuGroup>
    </ScrollScreen>
  );
}
