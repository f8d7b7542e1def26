import type { ServerClock } from '@/services/common/ServerClock';
import { logError } from '@/services/common/logError';
import type { LocalStore } from '@/services/store/LocalStore';

const CLOCK_OFFSET_KEY = 'clock_offset';

/** Applies the last known correction, so that a launch without a connection has the right time. */
export async function restoreClockOffset(store: LocalStore, clock: ServerClock): Promise<void> {
  const offsetMs = await store.read((reader) => reader.getLocalValue<number>(CLOCK_OFFSET_KEY));
  if (offsetMs !== null) clock.setOffsetMs(offsetMs);
}

export function saveClockOffset(store: LocalStore, clock: ServerClock): void {
  store
    .write((writer) => writer.setLocalValue(CLOCK_OFFSET_KEY, clock.getOffsetMs()))
    .catch(logError);
}
