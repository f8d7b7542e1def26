import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '@/components/session/contexts';
import { useIsOnline } from '@/components/session/useSyncStatus';
import type { Media } from '@/domain/collections/media';
import type { MediaParent } from '@/domain/media/mediaParents';

export type MediaStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface MediaUriState {
  /** A local file; null unless `status` is `ready`. */
  uri: string | null;
  status: MediaStatus;
  retry(): void;
}

interface LoadResult {
  key: string;
  /** Null if the load failed. */
  uri: string | null;
  wasOnline: boolean;
}

/** Downloads `media` unless it is cached, and retries when the connection returns. */
export function useMediaUri(media: Media | null, parent: MediaParent | null): MediaUriState {
  const session = useSession();
  const isOnline = useIsOnline();
  const [lastResult, setLastResult] = useState<LoadResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const copyStatus = media?.copy_status ?? 'copied';
  const key = media && copyStatus === 'copied' ? media.url : null;

  const loadUri = useEffectEvent(async () =>
    media ? session.media.loadFileUri(media, parent).catch(() => null) : null,
  );
  useEffect(() => {
    if (key === null) return;
    let isCurrent = true;
    void loadUri().then((uri) => {
      if (isCurrent) setLastResult({ key, uri, wasOnline: isOnline });
    });
    return () => {
      isCurrent = false;
    };
  }, [key, isOnline, retryCount]);

  const result = lastResult?.key === key ? lastResult : null;

  function getStatus(): MediaStatus {
    if (result?.uri) return 'ready';
    if (!isOnline && (result || copyStatus !== 'copied')) return 'offline';
    return result?.wasOnline || copyStatus === 'failed' ? 'error' : 'loading';
  }

  return {
    uri: result?.uri ?? null,
    status: getStatus(),
    retry() {
      setLastResult(null);
      setRetryCount(retryCount + 1);
    },
  };
}
