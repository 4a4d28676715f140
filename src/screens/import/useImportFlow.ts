import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useToast } from '@/components/common';
import { FREE_PATTERN_COUNT } from '@/constants/limits';
import type { Project } from '@/domain/records';
import type { Omission } from '@/formats';
import { useAppNavigation, type AppNavigation } from '@/hooks/useAppNavigation';
import { useHaptics } from '@/hooks/useHaptics';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useAppDispatch } from '@/store/hooks';
import { pendingImports, type ImportRequest } from '@/store/projects';

import { bufferFile, runImport, type ImportFailure, type ImportOutcome } from './importFlow';

export type ImportStep =
  | { kind: 'progress'; fraction: number }
  | { kind: 'duplicate'; project: Project; onAnswer: (opensExisting: boolean) => void }
  | { kind: 'omissions'; omissions: Omission[]; stitchCount: number; onContinue: () => void }
  | { kind: 'failed'; failure: ImportFailure };

interface ImportFlow {
  /** Undefined if the picker gave no file. */
  fileName: string | undefined;
  step: ImportStep;
  retryImport(): void;
}

const FIRST_STEP: ImportStep = { kind: 'progress', fraction: 0 };

function getRequest(importId: string): ImportRequest {
  const request = pendingImports.get(importId);
  return request?.file ? { ...request, file: bufferFile(request.file) } : { file: null };
}

/** A file can be opened with the app while another chart is showing. That viewer closes, so that only one exists. */
function replaceWithViewer(navigation: AppNavigation, projectId: string): void {
  const state = navigation.getState();
  const routes = state.routes.filter((route) => route.name !== 'Viewer');
  if (routes.length < state.routes.length) {
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }
  navigation.replace('Viewer', { projectId });
}

/** Runs the import of an `Import` route and navigates when it ends. Leaving the route cancels it. */
export function useImportFlow(importId: string): ImportFlow {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const premiumGate = usePremiumGate();
  const haptics = useHaptics();
  const toast = useToast();
  const [request] = useState(() => getRequest(importId));
  const [step, setStep] = useState<ImportStep>(FIRST_STEP);
  const [attemptIndex, setAttemptIndex] = useState(0);

  const handleOutcome = useEffectEvent((outcome: ImportOutcome) => {
    if (outcome.kind === 'failed') {
      haptics.playError();
      setStep(outcome);
    } else if (outcome.kind === 'over-limit') {
      navigation.goBack();
      toast.show({
        message: `Not imported. The free plan holds ${FREE_PATTERN_COUNT} patterns: delete one to make room.`,
      });
    } else {
      if (outcome.isNew) haptics.playSuccess();
      replaceWithViewer(navigation, outcome.projectId);
    }
  });

  const startAttempt = useEffectEvent((signal: AbortSignal) =>
    dispatch(
      runImport(request, {
        signal,
        onProgress: (fraction) => setStep({ kind: 'progress', fraction }),
        askToOpenExisting: (project) =>
          new Promise((onAnswer) => setStep({ kind: 'duplicate', project, onAnswer })),
        acknowledgeOmissions: (omissions, stitchCount) =>
          new Promise((onContinue) => setStep({ kind: 'omissions', omissions, stitchCount, onContinue })),
        ensurePatternAllowed: () => premiumGate.ensureAllowed('patterns'),
      }),
    ),
  );

  useEffect(() => {
    const controller = new AbortController();
    void startAttempt(controller.signal).then((outcome) => {
      if (!controller.signal.aborted) handleOutcome(outcome);
    });
    // The screen can stay mounted during its closing transition.
    const unsubscribe = navigation.addListener('beforeRemove', () => controller.abort());
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [attemptIndex, navigation]);

  useEffect(
    () => () => {
      pendingImports.delete(importId);
      void request.file?.release();
    },
    [importId, request],
  );

  return {
    fileName: request.file?.name,
    step,
    retryImport() {
      setStep(FIRST_STEP);
      setAttemptIndex((index) => index + 1);
    },
  };
}
