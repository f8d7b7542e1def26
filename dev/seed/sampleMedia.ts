import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { mediaSchema, type Media } from '@/domain/collections/media';
import { getPoster } from '@/domain/media/attachments';
import { getMediaType } from '@/domain/media/mediaTypes';
import { putObject } from '@/functions/src/storage/objectStorage';
import type { SampleCompany } from './sampleCompany';

const PHOTO_DIRECTORY = path.join(__dirname, 'photos');
const PHOTO_DIMENSIONS = { width: 1200, height: 900 };
const PHOTO_FILE_NAMES = {
  waterHeater: 'Water heater.jpg',
  leak: 'Leak at the drain valve.jpg',
  valve: 'Shut-off valve.jpg',
  stockroom: '50-gallon in stock.jpg',
  furnace: 'Furnace.jpg',
  sink: 'Under the sink.jpg',
};

/** Twelve seconds of valve.svg with its drops falling. */
export const SAMPLE_VIDEO_PATH = path.join(PHOTO_DIRECTORY, 'valve.mp4');

export type SamplePhotoName = keyof typeof PHOTO_FILE_NAMES;
type SampleTarget = Pick<SampleCompany, 'settings' | 'organisation'>;
type SampleFile = Pick<Media, 'name' | 'mime'> & Partial<Media> & { bytes: Uint8Array };

/** Returns one of the drawings in photos/ as a JPEG. */
export function renderSamplePhoto(name: SamplePhotoName): Promise<Buffer> {
  return sharp(path.join(PHOTO_DIRECTORY, `${name}.svg`))
    .jpeg({ quality: 90 })
    .toBuffer();
}

export async function uploadSampleFile(
  { settings, organisation }: SampleTarget,
  { bytes, ...fields }: SampleFile,
): Promise<Media> {
  const id = randomUUID();
  const media = mediaSchema.parse({
    id,
    url: `${organisation.id}/samples/${id}`,
    type: getMediaType(fields.mime),
    size_bytes: bytes.length,
    ...fields,
  });
  await putObject(settings.storage, media.url, bytes, media.mime);
  return media;
}

export async function uploadSamplePhoto(
  sample: SampleTarget,
  name: SamplePhotoName,
): Promise<Media> {
  return uploadSampleFile(sample, {
    ...PHOTO_DIMENSIONS,
    name: PHOTO_FILE_NAMES[name],
    mime: 'image/jpeg',
    bytes: await renderSamplePhoto(name),
  });
}

export async function uploadSampleVideo(sample: SampleTarget): Promise<Media> {
  const posterBytes = await renderSamplePhoto('valve');
  const video = await uploadSampleFile(sample, {
    name: 'Dripping valve.mp4',
    mime: 'video/mp4',
    bytes: await readFile(SAMPLE_VIDEO_PATH),
    width: 640,
    height: 480,
    duration_ms: 12_000,
    poster_size_bytes: posterBytes.length,
  });
  const poster = getPoster(video);
  if (poster) await uploadSampleFile(sample, { ...poster, bytes: posterBytes });
  return video;
}
