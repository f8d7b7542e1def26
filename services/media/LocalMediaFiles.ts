import type { Media } from '@/domain/collections/media';
import { getFileExtension } from '@/domain/media/mediaTypes';
import type { FileDirectory, MediaDevices } from './mediaDevices';

/** One user's media files: unsent ones in persistent storage, and the others in the cache. */
export class LocalMediaFiles {
  private readonly unsentDirectory: FileDirectory;
  private readonly cacheDirectory: FileDirectory;

  constructor(devices: MediaDevices, userId: string) {
    this.unsentDirectory = devices.openDirectory('persistent', `media-${userId}`);
    this.cacheDirectory = devices.openDirectory('cache', `media-${userId}`);
  }

  async getFileUri(media: Media): Promise<string | null> {
    const fileName = getFileName(media);
    return (
      (await this.unsentDirectory.getFileUri(fileName)) ?? this.cacheDirectory.getFileUri(fileName)
    );
  }

  storeUnsentFile(sourceUri: string, media: Media): Promise<string> {
    return this.unsentDirectory.storeFile(sourceUri, getFileName(media));
  }

  storeCachedFile(sourceUri: string, media: Media): Promise<string> {
    return this.cacheDirectory.storeFile(sourceUri, getFileName(media));
  }

  /** Changes the files' URIs, so it must run before any of them is displayed. */
  async moveSentFilesToCache(unsentMedia: Media[]): Promise<void> {
    for (const fileName of await listOtherFiles(this.unsentDirectory, unsentMedia)) {
      const uri = await this.unsentDirectory.getFileUri(fileName);
      if (uri) await this.cacheDirectory.storeFile(uri, fileName);
      await this.unsentDirectory.deleteFile(fileName);
    }
  }

  async deleteFilesExcept(retainedMedia: Media[]): Promise<void> {
    for (const directory of [this.unsentDirectory, this.cacheDirectory]) {
      for (const fileName of await listOtherFiles(directory, retainedMedia)) {
        await directory.deleteFile(fileName);
      }
    }
  }
}

async function listOtherFiles(directory: FileDirectory, mediaList: Media[]): Promise<string[]> {
  const excludedNames = new Set(mediaList.map(getFileName));
  return (await directory.listFileNames()).filter((fileName) => !excludedNames.has(fileName));
}

/** Video and audio players need the extension. */
function getFileName(media: Media): string {
  return `${media.url.replaceAll('/', '.')}.${getFileExtension(media)}`;
}
