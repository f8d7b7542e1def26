import { listMetadataOverwrites } from '@/domain/media/videoMetadata';

export async function copyWithoutMetadata(video: Uint8Array) {
  const overwrites = await listMetadataOverwrites({
    sizeBytes: video.length,
    readBytes: async (offset, length) => video.subarray(offset, offset + length),
  });
  const copy = Buffer.from(video);
  for (const { offset, bytes } of overwrites) copy.set(bytes, offset);
  return copy;
}
