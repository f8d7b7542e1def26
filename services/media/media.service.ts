import type { Attachment, Media } from '@/domain/collections/media';
import { DomainError } from '@/domain/errors';
import { createMedia, getPoster, includePosters } from '@/domain/media/attachments';
import type { MediaParent } from '@/domain/media/mediaParents';
import type { ApiClient } from '@/services/api/apiClient';
import type { Account } from '@/services/auth/account';
import { SerialQueue } from '@/services/common/SerialQueue';
import { logError } from '@/services/common/logError';
import type { Devices } from '@/services/devices';
import type { LocalStore } from '@/services/store/LocalStore';
import { LocalMediaFiles } from './LocalMediaFiles';
import { MediaTransfers } from './MediaTransfers';
import type { PickedFile } from './mediaDevices';
import { listStoredMedia, listUnsentAttachments } from './mediaReferences';
import { prepareAttachment } from './prepareAttachment';

export interface MediaDependencies {
  account: Account;
  store: LocalStore;
  api: ApiClient;
  devices: Pick<Devices, 'media' | 'createId'>;
}

/** The signed-in user's media: importing, uploading, downloading and removing files. */
export class MediaService {
  readonly transfers: MediaTransfers;
  private readonly files: LocalMediaFiles;
  private readonly loadsByKey = new Map<string, Promise<string>>();
  /** Keeps a cleanup from deleting an imported file before anything refers to it. */
  private readonly fileChanges = new SerialQueue();
  /** Resolves once sent files have moved to the cache and temporary files are deleted. */
  readonly startupCleanup: Promise<void>;

  constructor(private readonly dependencies: MediaDependencies) {
    const { account, api, devices } = dependencies;
    this.files = new LocalMediaFiles(devices.media, account.userId);
    this.transfers = new MediaTransfers(api, devices.media, this.files);
    this.startupCleanup = this.cleanUpAtStartup().catch(logError);
  }

  /** Returns `attachment` as this user's commands store it. */
  getOwnMedia(attachment: Attachment): Media {
    const { userId, orgId } = this.dependencies.account;
    return createMedia(attachment, { id: userId, org_id: orgId });
  }

  /** Copies `file` into the app's storage. `saveAttachment` must put it in a draft or the outbox. */
  async importFile(
    file: PickedFile,
    saveAttachment: (attachment: Attachment) => Promise<unknown>,
  ): Promise<void> {
    const { devices } = this.dependencies;
    const prepared = await prepareAttachment(devices.media, file, devices.createId());
    const media = this.getOwnMedia(prepared.attachment);
    const poster = getPoster(media);
    await this.fileChanges.run(async () => {
      await this.files.storeUnsentFile(prepared.uri, media);
      if (poster && prepared.posterUri)
        await this.files.storeUnsentFile(prepared.posterUri, poster);
      await saveAttachment(prepared.attachment);
    });
  }

  async uploadAttachments(attachments: Attachment[]): Promise<void> {
    for (const media of this.listOwnObjects(attachments)) await this.transfers.uploadMedia(media);
  }

  /** Resolves with the URI of a local copy, which is downloaded if there is none. */
  loadFileUri(media: Media, parent: MediaParent | null): Promise<string> {
    const load =
      this.loadsByKey.get(media.url) ??
      this.findOrDownloadFile(media, parent).finally(() => this.loadsByKey.delete(media.url));
    this.loadsByKey.set(media.url, load);
    return load;
  }

  /** Removes the files that no stored document, draft or outbox entry refers to. */
  deleteUnreferencedFiles(): Promise<void> {
    return this.fileChanges.run(async () => {
      const { store } = this.dependencies;
      // An attachment that is sent during the scan is in the first list, and one that is edited in the second.
      const unsentBeforeScan = await store.read(listUnsentAttachments);
      const storedMedia = await listStoredMedia(store);
      const unsentAfterScan = await store.read(listUnsentAttachments);
      await this.retainOnlyMedia([
        ...this.listOwnObjects([...unsentBeforeScan, ...unsentAfterScan]),
        ...includePosters(storedMedia),
      ]);
    });
  }

  async deleteAllFiles(): Promise<void> {
    await this.fileChanges.run(() => this.retainOnlyMedia([]));
    await this.dependencies.devices.media.deleteTemporaryFiles();
  }

  private async cleanUpAtStartup(): Promise<void> {
    const { store, devices } = this.dependencies;
    await this.fileChanges.run(async () => {
      const unsentAttachments = await store.read(listUnsentAttachments);
      await this.files.moveSentFilesToCache(this.listOwnObjects(unsentAttachments));
    });
    await devices.media.deleteTemporaryFiles();
  }

  private async findOrDownloadFile(media: Media, parent: MediaParent | null): Promise<string> {
    await this.startupCleanup;
    const uri = await this.files.getFileUri(media);
    if (uri) return uri;
    if (!parent) throw new DomainError('upload_missing', `No local file for ${media.url}`);
    return this.transfers.downloadMedia(media, parent);
  }

  private retainOnlyMedia(mediaList: Media[]): Promise<void> {
    this.transfers.abortTransfers((key) => !mediaList.some((media) => media.url === key));
    return this.files.deleteFilesExcept(mediaList);
  }

  private listOwnObjects(attachments: Attachment[]): Media[] {
    return includePosters(attachments.map((attachment) => this.getOwnMedia(attachment)));
  }
}

export function createMediaService(dependencies: MediaDependencies): MediaService {
  return new MediaService(dependencies);
}
