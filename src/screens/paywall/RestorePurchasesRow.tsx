import { ActivityIndicator } from 'react-native';

import { MenuRow } from '@/components/common';
import { useTheme } from '@/hooks/useTheme';

import { useRestorePurchases } from './useRestorePurchases';

export function RestorePurchasesRow() {
  const { colors } = useTheme();
  const { restore, isRestoring } = useRestorePurchases();
  return (
    <MenuRow
      icon="refresh-outline"
      title="Restore purchases"
      subtitle="Bought on another phone?"
      isDisabled={isRestoring}
      trailing={isRestoring ? <ActivityIndicator color={colors.primary} /> : undefined}
      onPress={restore}
    />
  );
}
