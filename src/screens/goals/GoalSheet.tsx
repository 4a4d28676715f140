import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button, Chip, FormTextField, SegmentedControl, Sheet } from '@/components/common';
import { SPACING } from '@/constants/theme';
import { createNumberField } from '@/domain/numberField';
import { goalSchema, MAX_GOAL_TARGET, type Goal } from '@/domain/records';
import { useHaptics } from '@/hooks/useHaptics';
import { saveGoal } from '@/store/goals';
import { useAppDispatch } from '@/store/hooks';

const goalFormSchema = z.object({
  type: goalSchema.shape.type,
  target: createNumberField({ min: 1, max: MAX_GOAL_TARGET, isInteger: true }),
});

const TYPE_OPTIONS = [
  { value: 'stitches', label: 'Stitches' },
  { value: 'minutes', label: 'Minutes' },
] as const;

const SUGGESTED_TARGETS = { stitches: ['50', '100', '200', '500'], minutes: ['15', '30', '60', '120'] };
const DEFAULT_TARGETS = { stitches: '100', minutes: '30' };

interface GoalSheetProps {
  isOpen: boolean;
  goal: Goal | null;
  onClose: () => void;
}

export function GoalSheet({ isOpen, goal, onClose }: GoalSheetProps) {
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const initialType = goal?.type ?? 'stitches';
  const initialTarget = goal ? String(goal.target) : DEFAULT_TARGETS.stitches;
  const { control, formState, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: { type: initialType, target: initialTarget },
  });
  const [type, target] = useWatch({ control, name: ['type', 'target'] });

  useEffect(() => {
    if (isOpen) reset({ type: initialType, target: initialTarget });
  }, [isOpen, initialType, initialTarget, reset]);

  function setTarget(text: string): void {
    setValue('target', text, { shouldDirty: true, shouldValidate: true });
  }

  function setType(nextType: Goal['type']): void {
    setValue('type', nextType, { shouldDirty: true });
    if (target === initialTarget || SUGGESTED_TARGETS[type].includes(target)) {
      setTarget(nextType === initialType ? initialTarget : DEFAULT_TARGETS[nextType]);
    }
  }

  const submitForm = handleSubmit((values) => {
    dispatch(saveGoal(values));
    haptics.playSuccess();
    onClose();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Daily goal" isDirty={formState.isDirty}>
      <SegmentedControl
        accessibilityLabel="Kind of goal"
        options={TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      <FormTextField
        control={control}
        name="target"
        label="Target"
        suffix={`${type} a day`}
        hint="Counts from today. Past days keep the goal they had."
        keyboardType="number-pad"
      />
      <View style={styles.suggestions}>
        {SUGGESTED_TARGETS[type].map((text) => (
          <Chip key={text} label={text} isSelected={text === target} onPress={() => setTarget(text)} />
        ))}
      </View>
      <Button label="Save goal" onPress={() => void submitForm()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
