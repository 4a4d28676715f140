import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, useDialog, useToast } from '@/components/common';
import { FormScreen, StackHeader, useDiscardGuard } from '@/components/layout';
import { SPACING } from '@/constants/theme';
import {
  DEFAULT_FABRIC_COUNT,
  DEFAULT_MARGIN_INCHES,
  formatLength,
  parseCalculatorInput,
  type CalculatorInput,
} from '@/domain/fabric';
import type { FabricPlan, Project } from '@/domain/records';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { RootScreenProps } from '@/navigation/routes';
import { selectReadOnlyProjectIds } from '@/store/entitlement';
import { useAppDispatch, useAppSelector, useAppStore, useDependencies } from '@/store/hooks';
import { selectPattern, selectProjects, updateProject } from '@/store/records';
import type { RootState } from '@/store/types';

import { CalculatorFields } from './CalculatorFields';
import { CutSummary } from './CutSummary';
import { FittingFabrics } from './FittingFabrics';
import { PurchaseAdvice } from './PurchaseAdvice';

/** Starts from the project's saved plan, else from its pattern. */
function getInitialInput(state: RootState, project: Project | undefined): CalculatorInput {
  const pattern = project && selectPattern(state, project.patternId);
  const plan = project?.calc;
  const unit = plan?.unit ?? state.settings.unit;
  return {
    stitchesWide: String(plan?.stitchesWide ?? pattern?.width ?? ''),
    stitchesHigh: String(plan?.stitchesHigh ?? pattern?.height ?? ''),
    fabricCount: String(plan?.fabricCount ?? pattern?.fabricCount ?? DEFAULT_FABRIC_COUNT),
    fabricKind: plan?.fabricKind ?? 'aida',
    threadsOver: plan?.threadsOver ?? 1,
    margin: { text: formatLength(plan?.marginInches ?? DEFAULT_MARGIN_INCHES, unit), unit },
    unit,
  };
}

export function CalculatorScreen({ route }: RootScreenProps<'Calculator'>) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { writeQueue } = useDependencies().storage;
  const dialog = useDialog();
  const toast = useToast();
  const haptics = useHaptics();
  const isCompact = useIsCompactHeight();
  const projects = useAppSelector(selectProjects);
  const readOnlyIds = useAppSelector(selectReadOnlyProjectIds);
  const project = projects.find(({ id }) => id === route.params?.projectId);
  const [input, setInput] = useState(() => getInitialInput(store.getState(), project));
  const [savedInput, setSavedInput] = useState(input);
  const { plan, errors } = parseCalculatorInput(input);

  const candidates = project ? [project] : projects.filter(({ status }) => status === 'active');
  const targets = candidates.filter(({ id }) => !readOnlyIds.has(id));
  useDiscardGuard(project !== undefined && targets.length > 0 && input !== savedInput);

  async function savePlan(calc: FabricPlan): Promise<void> {
    const target =
      project ??
      (await dialog.choose({
        title: 'Save to which project?',
        actions: targets.map((value) => ({ value, label: value.name })),
      }));
    if (!target) return;
    dispatch(updateProject(target.id, { calc }));
    setSavedInput(input);
    // After a failed write, the bar above every screen says so.
    if (!(await writeQueue.flush())) return;
    haptics.playSuccess();
    toast.show({ tone: 'success', message: `Saved to ${target.name}` });
  }

  const saveButton = targets.length > 0 && (
    <Button
      label="Save to project"
      icon="bookmark-outline"
      isDisabled={!plan}
      onPress={() => plan && void savePlan(plan)}
    />
  );

  // In landscape, a pinned footer and the keyboard would leave no room for the fields.
  return (
    <FormScreen
      header={<StackHeader title="Fabric calculator" subtitle={project?.name} />}
      footer={!isCompact && saveButton}
    >
      <View style={[styles.stack, isCompact && styles.row]}>
        <View style={[styles.stack, isCompact && styles.column]}>
          <CutSummary plan={plan} />
          {isCompact && saveButton}
        </View>
        <View style={isCompact && styles.column}>
          <CalculatorFields
            input={input}
            errors={errors}
            onChange={(fields) => setInput({ ...input, ...fields })}
          />
        </View>
      </View>
      {plan && <PurchaseAdvice plan={plan} />}
      {plan && <FittingFabrics plan={plan} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
