import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';
import type { JpegFile } from '@/services/media/mediaDevices';

/** Enough pixels to read a serial number on a rating plate. */
const MAX_DIMENSIONS = { maxWidth: 2048, maxHeight: 2048 };
const JPEG_QUALITY = 0.8;

/** Encodes only the pixels of `source`, so the result has no location or other metadata. */
export async function encodeJpeg(source: string | VideoThumbnail): Promise<JpegFile> {
  const context = ImageManipulator.manipulate(source, MAX_DIMENSIONS);
  const image = await context.renderAsync().finally(() => context.release());
  return image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
}
