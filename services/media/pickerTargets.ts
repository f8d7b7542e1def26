import type { LocalStore } from '@/services/store/LocalStore';
import type { MediaDevices, PickedFile } from './mediaDevices';

const TARGET_KEY = 'picker_target';

/** Call it before a picker opens, because Android may destroy the activity behind the camera. */
export async function setPickerTarget(
  store: LocalStore,
  devices: MediaDevices,
  targetId: string,
): Promise<void> {
  // Files that are still unclaimed were picked for another target.
  await devices.takeInterruptedFiles();
  await store.write((writer) => writer.setLocalValue(TARGET_KEY, targetId));
}

/** Resolves with the files that were picked for `targetId` after the activity was destroyed. */
export async function recoverPickedFiles(
  store: LocalStore,
  devices: MediaDevices,
  targetId: string,
): Promise<PickedFile[]> {
  const storedTargetId = await store.read((reader) => reader.getLocalValue(TARGET_KEY));
  return storedTargetId === targetId ? devices.takeInterruptedFiles() : [];
}
