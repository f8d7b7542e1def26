import { listMetadataOverwrites } from '@/domain/media/videoMetadata';
import { SECOND_MS } from '@/domain/time';
import { encodeJpeg } from '@/native/media/encodeJpeg';
import { pickFiles, readPickedDocument, takeInterruptedFiles } from '@/native/media/pickers';
import type { JpegFile, MediaDevices } from '@/services/media/mediaDevices';
import { openDirectory, readBlob } from './previewDirectories';
import { downloadFile, uploadFile } from './previewTransfers';

/** To deny a permission, set `permission:camera` or `permission:library` to `denied` in localStorage. */
export function createPreviewMediaDevices(): MediaDevices {
  return {
    listDeniedPermissions: async () =>
      (['camera', 'library'] as const).filter(
        (permission) => localStorage.getItem(`permission:${permission}`) === 'denied',
      ),
    openAppSettings: async () => alert('On a phone, this opens Porchline’s page in Settings.'),
    async pickFiles(source, maxCount) {
      const files = await pickFiles(source, maxCount);
      // In a browser the picker reports seconds, or Infinity for a recorded stream.
      return files.map(({ durationMs: durationS, ...file }) => ({
        ...file,
        durationMs: durationS && Number.isFinite(durationS) ? durationS * SECOND_MS : null,
      }));
    },
    takeInterruptedFiles,
    resizePhoto: encodeJpeg,
    removeVideoMetadata,
    createPoster,
    openDirectory,
    getFileSize: async (uri) => (await readBlob(uri)).size,
    // Temporary files are object URLs, which end with the page.
    deleteTemporaryFiles: async () => {},
    uploadFile,
    downloadFile,
    previewFile: saveToDownloads,
    shareFile: saveToDownloads,
    shareText: ({ name, mime, text }) =>
      saveToDownloads({ name, uri: URL.createObjectURL(new Blob([text], { type: mime })) }),
    readDocument: (options) =>
      readPickedDocument(options, {
        readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
        deleteCopy: (uri) => URL.revokeObjectURL(uri),
      }),
  };
}

/** A blob cannot be changed, so the result is a new one, made of its slices. */
async function removeVideoMetadata(uri: string): Promise<string> {
  const original = await readBlob(uri);
  const overwrites = await listMetadataOverwrites({
    sizeBytes: original.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await original.slice(offset, offset + length).arrayBuffer()),
  });
  let video = original;
  for (const { offset, bytes } of overwrites) {
    const parts = [video.slice(0, offset), bytes, video.slice(offset + bytes.length)];
    video = new Blob(parts, { type: original.type });
  }
  return URL.createObjectURL(video);
}

async function createPoster(videoUri: string): Promise<JpegFile> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    Object.assign(video, { onseeked: resolve, onerror: reject, src: videoUri, currentTime: 0.01 });
  });
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return encodeJpeg(canvas.toDataURL());
}

async function saveToDownloads({ uri, name }: { uri: string; name: string }): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
