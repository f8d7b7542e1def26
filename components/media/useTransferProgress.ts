import { useSyncExternalStore } from 'react';
import { useSession } from '@/components/session/contexts';
import type { Media } from '@/domain/collections/media';

/** Returns a value from 0 to 1 while `media` is being uploaded or downloaded, and otherwise null. */
export function useTransferProgress(media: Media): number | null {
  const { transfers } = useSession().media;
  return useSyncExternalStore(transfers.progressChanges.subscribe, () =>
    transfers.getProgress(media),
  );
}
