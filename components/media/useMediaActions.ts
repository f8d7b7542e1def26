import { useServices, useSession } from '@/components/session/contexts';
import { showErrorToast } from '@/components/session/errorText';
import { retryInboundMedia } from '@/domain/requests/media';
import type { NamedFile } from '@/services/media/mediaDevices';
import type { MediaItem } from './routes';

interface MediaActions {
  previewFile(item: MediaItem): void;
  shareFile(item: MediaItem): void;
  /** Asks the server to fetch a customer's file from the carrier again. */
  retryCopy(item: MediaItem): void;
}

/** Each action shows its failure as a toast. */
export function useMediaActions(): MediaActions {
  const { api, devices } = useServices();
  const session = useSession();

  async function loadFile({ media, parent }: MediaItem): Promise<NamedFile> {
    const uri = await session.media.loadFileUri(media, parent);
    return { uri, name: media.name, mime: media.mime };
  }

  return {
    previewFile: (item) => loadFile(item).then(devices.media.previewFile).catch(showErrorToast),
    shareFile: (item) => loadFile(item).then(devices.media.shareFile).catch(showErrorToast),
    retryCopy: ({ media, parent }) =>
      parent &&
      api
        .send(retryInboundMedia, { message_id: parent.id, media_id: media.id })
        .catch(showErrorToast),
  };
}
