import { randomUUID } from 'node:crypto';
import type { FileDirectory, TransferOptions } from '@/services/media/mediaDevices';

/** The file system and the transfers of `MediaDevices`, on maps. A file's content is a string. */
export class InMemoryMediaDevices {
  readonly contentsByUri = new Map<string, string>();
  readonly remoteContentsByUrl = new Map<string, string>();

  createTemporaryFile(content: string) {
    const uri = `temporary/${randomUUID()}`;
    this.contentsByUri.set(uri, content);
    return uri;
  }

  listContents(kind: 'persistent' | 'cache') {
    return this.listUris(kind).map((uri) => this.contentsByUri.get(uri));
  }

  openDirectory(kind: string, name: string): FileDirectory {
    const prefix = `${kind}/${name}/`;
    return {
      getFileUri: async (fileName) =>
        this.contentsByUri.has(prefix + fileName) ? prefix + fileName : null,
      listFileNames: async () => this.listUris(prefix).map((uri) => uri.slice(prefix.length)),
      storeFile: async (sourceUri, fileName) => {
        this.contentsByUri.set(prefix + fileName, this.contentsByUri.get(sourceUri));
        return prefix + fileName;
      },
      deleteFile: async (fileName) => void this.contentsByUri.delete(prefix + fileName),
    };
  }

  async resizePhoto() {
    return { uri: this.createTemporaryFile('resized photo'), width: 2048, height: 1536 };
  }

  async removeVideoMetadata(uri: string) {
    return uri;
  }

  async createPoster() {
    return { uri: this.createTemporaryFile('poster'), width: 720, height: 540 };
  }

  async getFileSize(uri: string) {
    return this.contentsByUri.get(uri).length;
  }

  async deleteTemporaryFiles() {
    for (const uri of this.listUris('temporary')) this.contentsByUri.delete(uri);
  }

  async uploadFile(uri: string, url: string, { signal }: TransferOptions) {
    signal.throwIfAborted();
    this.remoteContentsByUrl.set(url, this.contentsByUri.get(uri));
    return 200;
  }

  async downloadFile(url: string, { signal }: TransferOptions) {
    signal.throwIfAborted();
    return this.createTemporaryFile(this.remoteContentsByUrl.get(url));
  }

  private listUris(prefix: string) {
    return [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }
}
