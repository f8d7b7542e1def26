import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileDirectory } from '@/services/media/mediaDevices';

const TEMPORARY_DIRECTORY_NAME = 'media-temporary';
const CREATE_OPTIONS = { intermediates: true, idempotent: true };

export function openDirectory(kind: 'persistent' | 'cache', name: string): FileDirectory {
  const directory = new Directory(kind === 'persistent' ? Paths.document : Paths.cache, name);
  return {
    async getFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    listFileNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),
    async storeFile(sourceUri, fileName) {
      directory.create(CREATE_OPTIONS);
      const source = new File(sourceUri);
      const destination = new File(directory, fileName);
      if (isInCacheDirectory(sourceUri)) await source.move(destination, { overwrite: true });
      else await source.copy(destination, { overwrite: true });
      return destination.uri;
    },
    deleteFile: async (fileName) => deleteIfExists(new File(directory, fileName)),
  };
}

/** Returns a file that does not exist yet, in a new directory, so that any `name` is free. */
export function createTemporaryFile(name: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create(CREATE_OPTIONS);
  return new File(directory, name);
}

export async function deleteTemporaryFiles(): Promise<void> {
  deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
}

/** Deletes the copy that a picker made, and never the user's own file. */
export function deletePickerCopy(uri: string): void {
  if (isInCacheDirectory(uri)) deleteIfExists(new File(uri));
}

/** Returns the copy that a picker made, or else a new one, and never the user's own file. */
export async function getWritableCopy(uri: string): Promise<File> {
  const file = new File(uri);
  if (isInCacheDirectory(uri)) return file;
  const copy = createTemporaryFile(file.name);
  await file.copy(copy);
  return copy;
}

function isInCacheDirectory(uri: string): boolean {
  return uri.startsWith(Paths.cache.uri);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
