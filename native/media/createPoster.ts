import { createVideoPlayer } from 'expo-video';
import type { JpegFile } from '@/services/media/mediaDevices';
import { encodeJpeg } from './encodeJpeg';

const MAX_DIMENSIONS = { maxWidth: 720, maxHeight: 720 };

export async function createPoster(videoUri: string): Promise<JpegFile> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], MAX_DIMENSIONS);
    if (!frame) throw new Error(`The video at ${videoUri} has no readable frame`);
    return await encodeJpeg(frame);
  } finally {
    player.release();
  }
}
