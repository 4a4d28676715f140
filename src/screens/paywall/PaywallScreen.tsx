import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, HoopIllustration, Skeleton, Text, useToast } from '@/components/common';
import { ScrollScreen, StackHeader } from '@/components/layout';
import { FREE_ORGANIZER_ITEM_COUNT, FREE_PATTERN_COUNT } from '@/constants/limits';
import { RADII, SPACING } from '@/constants/theme';
import type { PlanId, PremiumFeature } from '@/domain/entitlement';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { RootScreenProps } from '@/navigation/routes';
import { purchasePlan, selectIsPremium } from '@/store/entitlement';
import { useAppDispatch, useAppSelector, useDependencies } from '@/store/hooks';

import { BenefitList } from './BenefitList';
import { PLAN_TEXTS, PlanPicker } from './PlanPicker';
import { useRestorePurchases } from './useRestorePurchases';

const REASONS: Record<PremiumFeature, string> = {
  patterns: `The free plan holds ${FREE_PATTERN_COUNT} patterns. Premium has room for every one.`,
  threads: `The free plan holds ${FREE_ORGANIZER_ITEM_COUNT} threads. Premium has room for your whole stash.`,
  fabrics: `The free plan holds ${FREE_ORGANIZER_ITEM_COUNT} fabrics. Premium has room for your whole stash.`,
  beads: `The free plan holds ${FREE_ORGANIZER_ITEM_COUNT} kinds of bead. Premium has room for your whole stash.`,
  layers: 'Showing and hiding layers is part of Premium.',
  backup: 'Cloud backup is part of Premium.',
};

const PURCHASE_NOTICES = {
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    message: 'Premium will unlock by itself once the store confirms your purchase.',
  },
  cancelled: { tone: 'info', message: 'Cancelled. You have not been charged.' },
  failed: {
    tone: 'error',
    title: 'The purchase did not go through',
    message: 'Check your connection and try again. If the store has charged you, tap Restore.',
  },
} as const;

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const dispatch = useAppDispatch();
  const { billing } = useDependencies().services;
  const toast = useToast();
  const haptics = useHaptics();
  const isFocused = useIsFocused();
  const isCompact = useIsCompactHeight();
  const isShort = useIsShortWindow();
  const isPremium = useAppSelector(selectIsPremium);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const plans = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), gcTime: 0 });
  const purchase = useMutation({ mutationFn: (id: PlanId) => dispatch(purchasePlan(id)) });
  const restoration = useRestorePurchases();

  // A purchase, a restore and a late approval all end here.
  useEffect(() => {
    if (!isPremium || !isFocused) return;
    haptics.playSuccess();
    toast.show({ tone: 'success', message: 'Premium is unlocked. Happy stitching!' });
    navigation.goBack();
  }, [haptics, isFocused, isPremium, navigation, toast]);

  const plan = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];
  const outcome = purchase.isError ? 'failed' : purchase.data;
  const feature = route.params?.feature;

  return (
    <ScrollScreen
      header={
        <StackHeader
          leading="close"
          trailing={
            <Button
              label="Restore"
              variant="plain"
              isSmall
              isLoading={restoration.isRestoring}
              isDisabled={purchase.isPending}
              onPress={restoration.restore}
            />
          }
        />
      }
      footer={
        plan && (
          <>
            {outcome && outcome !== 'purchased' && <Banner {...PURCHASE_NOTICES[outcome]} />}
            <Button
              label={`Buy for ${plan.displayPrice} a ${PLAN_TEXTS[plan.id].period}`}
              variant="accent"
              isLoading={purchase.isPending}
              isDisabled={restoration.isRestoring}
              onPress={() => purchase.mutate(plan.id)}
            />
          </>
        )
      }
    >
      <View style={styles.hero}>
        {!isShort && <HoopIllustration motif="star" size={116} />}
        <Text variant="display" align="center" accessibilityRole="header">
          Stitch without limits
        </Text>
        <Text tone="muted" align="center">
          {feature ? REASONS[feature] : 'Premium has room for every project.'}
        </Text>
      </View>
      {!isCompact && <BenefitList />}
      {plans.isFetching && !plan && <Skeleton height={104} radius={RADII.md} />}
      {!plans.isFetching && plans.isError && (
        <Banner
          tone="offline"
          title="The store could not be reached"
          message="Check your connection to see the plans."
          action={{ label: 'Retry', onPress: () => void plans.refetch() }}
        />
      )}
      {plans.data?.length === 0 && (
        <Banner
          title="Premium is not on sale on this device"
          message="Everything on the free plan keeps working, and Export backup saves your work to a file."
        />
      )}
      {plans.data && plan && (
        <>
          <PlanPicker plans={plans.data} selectedId={plan.id} onSelect={setPlanId} />
          <Text variant="caption" tone="muted" align="center">
            Renews automatically at the same price unless you cancel in your store account at least 24 hours
            before the period ends. If it ends, nothing is deleted.
          </Text>
        </>
      )}
      {isCompact && <BenefitList />}
      <View style={styles.links}>
        <Button
          label="Terms"
          variant="plain"
          isSmall
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <Button
          label="Privacy"
          variant="plain"
          isSmall
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: SPACING.xs, marginTop: -SPACING.lg },
  links: { flexDirection: 'row', justifyContent: 'center', marginTop: -SPACING.md },
});
