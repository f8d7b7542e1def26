import type { Media } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import type { MediaParent } from '@/domain/media/mediaParents';
import { completeUpload, getDownloadUrl, startUpload } from '@/domain/requests/media';
import { MINUTE_MS } from '@/domain/time';
import {
  ServerError,
  UnreachableError,
  getErrorCode,
  type ApiClient,
} from '@/services/api/apiClient';
import { Emitter } from '@/services/common/Emitter';
import type { LocalMediaFiles } from './LocalMediaFiles';
import type { MediaDevices, TransferOptions } from './mediaDevices';

/** A connection can die without an error, so a transfer is aborted after this long without progress. */
export const TRANSFER_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

interface ActiveTransfer {
  controller: AbortController;
  /** From 0 to 1, in whole percent. */
  progress: number;
}

/** Moves files between this phone and the object storage, through URLs that the server signs. */
export class MediaTransfers {
  readonly progressChanges = new Emitter<void>();
  private readonly transfersByKey = new Map<string, ActiveTransfer>();

  constructor(
    private readonly api: ApiClient,
    private readonly devices: MediaDevices,
    private readonly files: LocalMediaFiles,
  ) {}

  /** Returns null unless `media` is being uploaded or downloaded. */
  getProgress(media: Media): number | null {
    return this.transfersByKey.get(media.url)?.progress ?? null;
  }

  /** Safe to repeat: a file that has already arrived is not sent again. */
  uploadMedia(media: Media): Promise<void> {
    return this.trackTransfer(media, async (options) => {
      const { upload_url } = await this.api.send(startUpload, media);
      if (upload_url) {
        const uri = await this.files.getFileUri(media);
        if (!uri) throw new DomainError('upload_missing', `No local file for ${media.url}`);
        const status = await this.devices
          .uploadFile(uri, upload_url, options)
          .catch(throwTransferError);
        if (status >= 300) throw new ServerError(`Upload of ${media.url} returned HTTP ${status}`);
      }
      await this.api.send(completeUpload, media);
    });
  }

  /** Resolves with the URI of the cached file. */
  downloadMedia(media: Media, parent: MediaParent): Promise<string> {
    return this.trackTransfer(media, async (options) => {
      const { download_url } = await this.api.send(getDownloadUrl, { parent, media_id: media.id });
      const uri = await this.devices.downloadFile(download_url, options).catch(throwTransferError);
      return this.files.storeCachedFile(uri, media);
    });
  }

  abortTransfers(shouldAbort: (key: string) => boolean): void {
    for (const [key, { controller }] of this.transfersByKey) {
      if (shouldAbort(key)) controller.abort();
    }
  }

  private async trackTransfer<Result>(
    media: Media,
    run: (options: TransferOptions) => Promise<Result>,
  ): Promise<Result> {
    const transfer = { controller: new AbortController(), progress: 0 };
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (transferredBytes: number): void => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => transfer.controller.abort(), TRANSFER_IDLE_TIMEOUT_MS);
      transfer.progress = Math.floor((100 * transferredBytes) / (media.size_bytes || 1)) / 100;
      this.progressChanges.emit();
    };
    this.transfersByKey.set(media.url, transfer);
    onProgress(0);
    try {
      return await run({ signal: transfer.controller.signal, onProgress });
    } finally {
      clearTimeout(idleTimer);
      this.transfersByKey.delete(media.url);
      this.progressChanges.emit();
    }
  }
}

function throwTransferError(cause: unknown): never {
  if (getErrorCode(cause) === 'storage_full') throw cause;
  throw new UnreachableError('The transfer to or from the object storage failed', { cause });
}
