import type { FileDirectory } from '@/services/media/mediaDevices';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A directory in the origin private file system, which survives a reload. URIs are object URLs. */
export function openDirectory(kind: 'persistent' | 'cache', name: string): FileDirectory {
  const urisByFileName = new Map<string, string>();

  async function getDirectoryHandle(): Promise<FileSystemDirectoryHandle> {
    const root = await navigator.storage.getDirectory();
    return root.getDirectoryHandle(`${kind}-${name}`, { create: true });
  }

  async function createFileUri(handle: FileSystemFileHandle): Promise<string> {
    const uri = URL.createObjectURL(await handle.getFile());
    urisByFileName.set(handle.name, uri);
    return uri;
  }

  async function findFileHandle(fileName: string): Promise<FileSystemFileHandle | null> {
    return (await getDirectoryHandle()).getFileHandle(fileName).catch(() => null);
  }

  return {
    async getFileUri(fileName) {
      const handle = await findFileHandle(fileName);
      // A reload during `storeFile` leaves an empty file.
      if (!handle || (await handle.getFile()).size === 0) return null;
      return urisByFileName.get(fileName) ?? createFileUri(handle);
    },
    async listFileNames() {
      const fileNames: string[] = [];
      for await (const fileName of (await getDirectoryHandle()).keys()) fileNames.push(fileName);
      return fileNames;
    },
    async storeFile(sourceUri, fileName) {
      const content = await readBlob(sourceUri);
      const handle = await (await getDirectoryHandle()).getFileHandle(fileName, { create: true });
      const stream = await handle.createWritable();
      await stream.write(content);
      await stream.close();
      return createFileUri(handle);
    },
    async deleteFile(fileName) {
      urisByFileName.delete(fileName);
      if (await findFileHandle(fileName)) await (await getDirectoryHandle()).removeEntry(fileName);
    },
  };
}
