import { Banner, MenuGroup, MenuRow } from '@/components/common';
import { ScreenHeader, ScrollScreen } from '@/components/layout';
import type { TabScreenProps } from '@/navigation/routes';
import { selectAccount, selectIsSessionExpired } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

import { AccountCard } from './AccountCard';
import { describeSubscription } from '../paywall/describeSubscription';
import { RestorePurchasesRow } from '../paywall/RestorePurchasesRow';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const account = useAppSelector(selectAccount);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const entitlement = useAppSelector((state) => state.entitlement);
  return (
    <ScrollScreen header={<ScreenHeader title="More" subtitle="Account, backup and tools" />}>
      {isSessionExpired && (
        <Banner
          tone="warning"
          title="You were signed out"
          message="Your work is still on this device. Sign in again to keep backing it up."
        />
      )}
      <AccountCard />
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
          icon="share-outline"
          title="Export backup"
          subtitle="One file with everything"
          onPress={() => navigation.navigate('BackupFile')}
        />
        <MenuRow
          icon="options-outline"
          title="Settings"
          subtitle="Theme, units, reminder"
          onPress={() => navigation.navigate('Settings')}
        />
      </MenuGroup>
      <MenuGroup>
        <MenuRow
          icon="information-circle-outline"
          title="About"
          subtitle="Version, credits, terms and privacy"
          onPress={() => navigation.navigate('About')}
        />
        {account && (
          <MenuRow
            icon="trash-outline"
            title="Delete account"
            isDanger
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </MenuGroup>
    </ScrollScreen>
  );
}
