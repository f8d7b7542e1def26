import { FileMode } from 'expo-file-system';
import { listMetadataOverwrites } from '@/domain/media/videoMetadata';
import { getWritableCopy } from './fileDirectories';

export async function removeVideoMetadata(uri: string): Promise<string> {
  const file = await getWritableCopy(uri);
  const handle = file.open(FileMode.ReadWrite);
  try {
    const overwrites = await listMetadataOverwrites({
      sizeBytes: file.size,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
    });
    for (const { offset, bytes } of overwrites) {
      handle.offset = offset;
      await handle.writeBytes(bytes);
    }
  } finally {
    handle.close();
  }
  return file.uri;
}
