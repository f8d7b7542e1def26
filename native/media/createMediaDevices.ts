import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { getSafeFileName } from '@/domain/media/mediaTypes';
import type { MediaDevices, NamedFile } from '@/services/media/mediaDevices';
import { createPoster } from './createPoster';
import { encodeJpeg } from './encodeJpeg';
import {
  createTemporaryFile,
  deletePickerCopy,
  deleteTemporaryFiles,
  openDirectory,
} from './fileDirectories';
import {
  listDeniedPermissions,
  pickFiles,
  readPickedDocument,
  takeInterruptedFiles,
} from './pickers';
import { removeVideoMetadata } from './removeVideoMetadata';

export function createMediaDevices(): MediaDevices {
  return {
    listDeniedPermissions,
    openAppSettings: () => Linking.openSettings(),
    pickFiles,
    takeInterruptedFiles,
    resizePhoto: (uri) => encodeJpeg(uri).finally(() => deletePickerCopy(uri)),
    removeVideoMetadata,
    createPoster,
    openDirectory,
    getFileSize: async (uri) => new File(uri).size,
    deleteTemporaryFiles,
    async uploadFile(uri, url, { signal, onProgress }) {
      const { status } = await new File(uri).upload(url, {
        httpMethod: 'PUT',
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return status;
    },
    async downloadFile(url, { signal, onProgress }) {
      const file = await File.downloadFileAsync(url, createTemporaryFile('download'), {
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return file.uri;
    },
    async previewFile(file) {
      const copy = await createNamedCopy(file);
      const options = { mimeType: file.mime };
      if (await copy.canPreview(options)) await copy.preview(options);
      else await shareAsync(copy.uri, options);
    },
    async shareFile(file) {
      const copy = await createNamedCopy(file);
      await shareAsync(copy.uri, { mimeType: file.mime });
    },
    async shareText({ name, mime, text }) {
      const file = createTemporaryFile(getSafeFileName({ name, mime }));
      await file.write(text);
      await shareAsync(file.uri, { mimeType: mime });
    },
    readDocument: (options) =>
      readPickedDocument(options, {
        readBytes: (uri) => new File(uri).bytes(),
        deleteCopy: deletePickerCopy,
      }),
  };
}

/** Other apps show a file's name on disk, and a stored file is named after its object key. */
async function createNamedCopy(file: NamedFile): Promise<File> {
  const copy = createTemporaryFile(getSafeFileName(file));
  await new File(file.uri).copy(copy);
  return copy;
}
