import { useMemo, useRef } from 'react';

import { renderPicture } from '@/chart/picture';
import { useDialog, useToast } from '@/components/common';
import { formatQuantity, toFileName } from '@/domain/text';
import { listOxsLosses, writeOxs, type OxsLoss } from '@/formats';
import type { SharedFile } from '@/services';
import { StorageError } from '@/storage';
import { useAppDispatch, useDependencies } from '@/store/hooks';
import { readProjectSnapshot, type ProjectContent } from '@/store/projects';

const PICTURE_OPTIONS = { maxSide: 1600, marginFraction: 0.06 };

const LOSS_DESCRIPTIONS: Record<OxsLoss['kind'], (count: number) => string> = {
  'special-stitches': (count) =>
    `${formatQuantity(count, 'special stitch', 'special stitches')} will show as separate backstitches in other programs.`,
  'repeated-stitches': (count) =>
    `${formatQuantity(count, 'stitch', 'stitches')} drawn twice in one place will count once in other programs.`,
};

/** Each function opens the share sheet. It reports a failure to the user and never rejects. */
interface ProjectSharing {
  sharePicture(projectId: string): Promise<void>;
  /** The file holds the chart and which of its stitches are done. */
  exportOxs(projectId: string): Promise<void>;
}

export function useProjectSharing(): ProjectSharing {
  const dispatch = useAppDispatch();
  const { services } = useDependencies();
  const dialog = useDialog();
  const toast = useToast();
  const isSharingRef = useRef(false);

  return useMemo(() => {
    /** `createFile` resolves to null if the user cancels. */
    async function shareProject(
      projectId: string,
      createFile: (snapshot: ProjectContent) => Promise<SharedFile | null>,
    ): Promise<void> {
      if (isSharingRef.current) return;
      isSharingRef.current = true;
      try {
        const file = await createFile(await dispatch(readProjectSnapshot(projectId)));
        toast.hide();
        if (file) await services.sharing.shareFile(file);
      } catch (error) {
        const message =
          error instanceof StorageError
            ? 'This project’s chart could not be opened, so nothing was shared.'
            : 'The file could not be shared. Check that there is free space, then try again.';
        toast.show({ tone: 'error', message });
      } finally {
        isSharingRef.current = false;
      }
    }

    async function createPictureFile({ project, chart, doneMask }: ProjectContent): Promise<SharedFile> {
      toast.show({ message: 'Preparing your picture…' });
      const { pngBytes } = await renderPicture(chart, doneMask, PICTURE_OPTIONS);
      return { name: toFileName(project.name, 'png'), mimeType: 'image/png', chunks: [pngBytes] };
    }

    async function confirmLosses(losses: OxsLoss[]): Promise<boolean> {
      const descriptions = losses.map(({ kind, count }) => LOSS_DESCRIPTIONS[kind](count));
      return dialog.confirm({
        title: 'OXS cannot hold everything',
        message: `${descriptions.join(' ')} Your project in Crosslet stays as it is.`,
        confirmLabel: 'Export anyway',
      });
    }

    async function createOxsFile({ project, chart, doneMask }: ProjectContent): Promise<SharedFile | null> {
      const losses = await listOxsLosses(chart);
      if (losses.length > 0 && !(await confirmLosses(losses))) return null;
      toast.show({ message: 'Preparing your chart…' });
      const bytes = await writeOxs(chart, doneMask, { title: project.name });
      return { name: toFileName(project.name, 'oxs'), mimeType: 'application/octet-stream', chunks: [bytes] };
    }

    return {
      sharePicture: (projectId) => shareProject(projectId, createPictureFile),
      exportOxs: (projectId) => shareProject(projectId, createOxsFile),
    };
  }, [dialog, dispatch, services, toast]);
}
