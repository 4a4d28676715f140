import { View } from 'react-native';

import { Badge, Icon, MenuGroup, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/hooks/useTheme';
import { selectAccount } from '@/store/account';
import { selectIsPremium } from '@/store/entitlement';
import { useAppSelector } from '@/store/hooks';

import { BackupStatusRow } from '../backup/BackupStatusRow';

export function AccountCard() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const account = useAppSelector(selectAccount);
  const isPremium = useAppSelector(selectIsPremium);
  const name = account ? (account.displayName ?? account.email) : 'Sign in';

  return (
    <MenuGroup>
      <Touchable
        accessibilityLabel={account ? `Account, ${name}${isPremium ? ', Premium' : ''}` : 'Sign in'}
        onPress={() => navigation.navigate(account ? 'Account' : 'SignIn')}
        style={styles.row}
      >
        <View style={styles.avatar}>
          <Icon name={account ? 'person' : 'person-outline'} tone="onPrimary" />
        </View>
        <View style={styles.labels}>
          <Text variant="overline" tone="muted">
            {account ? 'Account' : 'Guest'}
          </Text>
          <Text variant="name" numberOfLines={1}>
            {name}
          </Text>
        </View>
        {isPremium ? (
          <Badge label="Premium" tone="warning" />
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )}
      </Touchable>
      <BackupStatusRow />
    </MenuGroup>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
  avatar: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primary,
  },
  labels: { flex: 1 },
}));
