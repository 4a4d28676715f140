import { View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/common';
import type { PlanId } from '@/domain/entitlement';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Plan } from '@/services';

export const PLAN_TEXTS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

/** The whole percent that the yearly plan saves over twelve months of the monthly one. */
function getYearlySaving(plans: Plan[]): number {
  const monthly = plans.find((plan) => plan.id === 'monthly');
  const yearly = plans.find((plan) => plan.id === 'yearly');
  return monthly && yearly ? Math.floor(100 * (1 - yearly.price / (12 * monthly.price))) : 0;
}

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  const saving = getYearlySaving(plans);
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Plan" style={styles.row}>
      {plans.map(({ id, displayPrice }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            accessibilityRole="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.line}>
              <Text variant="label">{PLAN_TEXTS[id].name}</Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isSelected ? 'primary' : 'muted'}
              />
            </View>
            <Text variant="figure">{displayPrice}</Text>
            <View style={styles.line}>
              <Text variant="caption" tone="muted">
                a {PLAN_TEXTS[id].period}
              </Text>
              {id === 'yearly' && saving > 0 && <Badge label={`Save ${saving}%`} tone="success" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  plan: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: spacing.xxs,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.primary },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 24,
  },
}));
