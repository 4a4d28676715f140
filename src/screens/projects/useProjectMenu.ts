import { useCallback } from 'react';

import { useDialog, useToast, type DialogAction } from '@/components/common';
import { validateProjectName } from '@/domain/projects';
import type { Project } from '@/domain/records';
import { formatQuantity } from '@/domain/text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHaptics } from '@/hooks/useHaptics';
import { usePremiumGate } from '@/hooks/usePremiumGate';
import { useProjectSharing } from '@/hooks/useProjectSharing';
import { selectReadOnlyProjectIds } from '@/store/entitlement';
import { useAppStore } from '@/store/hooks';
import { deleteProject, renameProject, setProjectArchived } from '@/store/projects';

type MenuCommand =
  'unlock' | 'rename' | 'archive' | 'unarchive' | 'picture' | 'export' | 'calculator' | 'delete';

const READ_ONLY_MESSAGE = 'This project is read-only on the free plan. Your progress is safe.';

function listMenuActions(project: Project, isReadOnly: boolean): DialogAction<MenuCommand>[] {
  return [
    isReadOnly
      ? { value: 'unlock', label: 'Unlock with Premium', icon: 'lock-open-outline' }
      : { value: 'rename', label: 'Rename', icon: 'pencil-outline' },
    project.status === 'archived'
      ? { value: 'unarchive', label: 'Unarchive', icon: 'arrow-undo-outline' }
      : { value: 'archive', label: 'Archive', icon: 'archive-outline' },
    { value: 'picture', label: 'Share a picture', icon: 'image-outline' },
    { value: 'export', label: 'Export as OXS', icon: 'share-outline' },
    { value: 'calculator', label: 'Fabric calculator', icon: 'calculator-outline' },
    { value: 'delete', label: 'Delete', icon: 'trash-outline', isDestructive: true },
  ];
}

function describeDeletion({ doneCount }: Project): string {
  const markedStitches = formatQuantity(doneCount, 'marked stitch', 'marked stitches');
  const subject = doneCount > 0 ? `The chart and your ${markedStitches}` : 'The chart';
  return `${subject} will be deleted. This cannot be undone. Your goals and streak stay as they are.`;
}

/** Returns the function that shows a project's menu and runs the chosen command. */
export function useProjectMenu(): (project: Project) => Promise<void> {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const haptics = useHaptics();
  const sharing = useProjectSharing();
  const { requestPremium } = usePremiumGate();

  return useCallback(
    async (project) => {
      const { dispatch } = store;

      async function promptRename(): Promise<void> {
        const name = await dialog.prompt({
          title: 'Rename project',
          label: 'Name',
          initialValue: project.name,
          confirmLabel: 'Save',
          validate: validateProjectName,
        });
        if (name !== null) dispatch(renameProject(project.id, name));
      }

      function changeArchived(isArchived: boolean): void {
        dispatch(setProjectArchived(project.id, isArchived));
        toast.show({
          message: isArchived ? 'Moved to Archived' : 'Moved out of Archived',
          action: { label: 'Undo', onPress: () => dispatch(setProjectArchived(project.id, !isArchived)) },
        });
      }

      async function confirmDeletion(): Promise<void> {
        const isConfirmed = await dialog.confirm({
          title: `Delete “${project.name}”?`,
          message: describeDeletion(project),
          confirmLabel: 'Delete project',
          isDestructive: true,
        });
        if (isConfirmed) await dispatch(deleteProject(project.id));
      }

      const commands: Record<MenuCommand, () => unknown> = {
        unlock: () => requestPremium('patterns'),
        rename: promptRename,
        archive: () => changeArchived(true),
        unarchive: () => changeArchived(false),
        picture: () => sharing.sharePicture(project.id),
        export: () => sharing.exportOxs(project.id),
        calculator: () => navigation.navigate('Calculator', { projectId: project.id }),
        delete: confirmDeletion,
      };

      haptics.playImpact();
      const isReadOnly = selectReadOnlyProjectIds(store.getState()).has(project.id);
      const command = await dialog.choose({
        title: project.name,
        message: isReadOnly ? READ_ONLY_MESSAGE : undefined,
        actions: listMenuActions(project, isReadOnly),
      });
      if (command) await commands[command]();
    },
    [dialog, haptics, navigation, requestPremium, sharing, store, toast],
  );
}
