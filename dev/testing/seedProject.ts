import { createDoneMask, setStitchDone, type Chart } from '@/domain/pattern';
import type { Project } from '@/domain/records';
import type { Runtime } from '@/runtime';
import { createProject } from '@/store/projects';
import { updateProject } from '@/store/records';

interface ProjectOptions extends Partial<Project> {
  /** The stitches that are done. Defaults to the first `doneCount` stitches. */
  doneIndices?: Iterable<number>;
  /** The content of the imported file. Defaults to bytes that no reader accepts. */
  sourceBytes?: Uint8Array;
  sourceCatalogId?: string;
}

/** Stores `chart` as an import would, then applies the remaining options to the project's record. */
export async function seedProject(
  { store, services }: Runtime,
  chart: Chart,
  { doneIndices, doneCount = 0, sourceBytes, sourceCatalogId, ...fields }: ProjectOptions = {},
): Promise<Project> {
  const doneMask = createDoneMask(chart.stitches.count);
  for (const stitchIndex of doneIndices ?? Array(doneCount).keys())
    setStitchDone(doneMask, stitchIndex, true);

  const { id } = await store.dispatch(
    createProject({
      fileName: `${fields.name ?? 'Chart'}.oxs`,
      bytes: sourceBytes ?? new TextEncoder().encode(services.crypto.createUuid()),
      format: 'oxs',
      chart,
      doneMask,
      sourceCatalogId,
    }),
  );
  store.dispatch(updateProject(id, fields));
  return store.getState().records.projects[id];
}
