import { createDoneMask, isStitchDone, setStitchDone } from '@/domain/pattern';
import { createTestServices } from '@dev/testing';

import { createStorage } from './index';

const project = { id: 'project', totalCount: 1_000_000 };

async function openNewMask() {
  const services = createTestServices();
  const storage = createStorage(services, () => undefined);
  storage.writeQueue.stop();
  await storage.masks.create(project, createDoneMask(project.totalCount));
  const mask = await storage.masks.open(project);
  const markStitch = (stitchIndex) => {
    setStitchDone(mask, stitchIndex, true);
    return storage.masks.saveStitches(project.id, [stitchIndex]);
  };
  const reopenMask = () => createStorage(services, () => undefined).masks.open(project);
  return { services, storage, mask, markStitch, reopenMask };
}

test('a saved stitch is done after a restart', async () => {
  const { markStitch, reopenMask } = await openNewMask();
  await markStitch(765_432);
  expect(isStitchDone(await reopenMask(), 765_432)).toBe(true);
});

test('saving one stitch of a million writes one byte', async () => {
  const { services, markStitch } = await openNewMask();
  const byteCountBefore = services.disk.writtenByteCount;
  await markStitch(765_432);
  expect(services.disk.writtenByteCount - byteCountBefore).toBe(1);
});

test('a stitch marked on a full disk is saved once there is space', async () => {
  const { services, storage, markStitch, reopenMask } = await openNewMask();
  services.disk.isFull = true;
  expect(await markStitch(5)).toBe(false);
  services.disk.isFull = false;
  await storage.writeQueue.flush();
  expect(isStitchDone(await reopenMask(), 5)).toBe(true);
});

test('replacing a mask changes the array that the viewer holds', async () => {
  const { storage, mask } = await openNewMask();
  const replacement = createDoneMask(project.totalCount);
  setStitchDone(replacement, 9, true);
  await storage.masks.replace(project.id, replacement);
  expect(isStitchDone(mask, 9)).toBe(true);
});

test('a truncated mask file is reported as damaged', async () => {
  const { services, reopenMask } = await openNewMask();
  const path = 'projects/project/mask';
  await services.files.write(path, (await services.files.read(path)).slice(0, 100));
  await expect(reopenMask()).rejects.toMatchObject({ code: 'damaged' });
});

test('a mask file of a later version is reported as newer', async () => {
  const { services, reopenMask } = await openNewMask();
  await services.files.writeAt('projects/project/mask', 4, Uint8Array.of(2));
  await expect(reopenMask()).rejects.toMatchObject({ code: 'newer-version' });
});
