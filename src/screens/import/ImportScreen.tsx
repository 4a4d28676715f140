import type { RootScreenProps } from '@/navigation/routes';

import { DuplicateStep, FailureStep, OmissionsStep, ProgressStep } from './ImportSteps';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation, route }: RootScreenProps<'Import'>) {
  const { fileName, step, retryImport } = useImportFlow(route.params.importId);
  const commonProps = { fileName, onCancel: () => navigation.goBack() };
  switch (step.kind) {
    case 'progress':
      return <ProgressStep {...commonProps} {...step} />;
    case 'duplicate':
      return <DuplicateStep {...commonProps} {...step} />;
    case 'omissions':
      return <OmissionsStep {...commonProps} {...step} />;
    case 'failed':
      return <FailureStep {...commonProps} {...step} onRetry={retryImport} />;
  }
}
