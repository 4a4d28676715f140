import { useCallback } from 'react';

import { useDialog } from './DialogProvider';

/** Returns a function that resolves to `true` if the user agrees to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const dialog = useDialog();
  return useCallback(
    () =>
      dialog.confirm({
        title: 'Discard changes?',
        message: 'What you’ve entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),
    [dialog],
  );
}
