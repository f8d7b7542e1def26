import { MAX_FILE_SIZE_BYTES } from '@/domain/media/attachments';
import { SECOND_MS } from '@/domain/time';
import { getCarrierAuthorization } from '@/functions/src/carrier/messagesApi';
import type { Settings } from '@/functions/src/settings';

const DOWNLOAD_TIMEOUT_MS = 40 * SECOND_MS;

/**
 * Downloads a file that a carrier webhook names. Credentials go only to the carrier's own origin;
 * `fetch` removes them when it follows a redirect to another one.
 */
export async function downloadCarrierMedia(
  carrier: Settings['carrier'],
  url: string,
): Promise<Buffer> {
  const { origin } = new URL(url);
  const isCarrierOrigin = origin === new URL(carrier.baseUrl).origin;
  const response = await fetch(url, {
    headers: isCarrierOrigin ? { Authorization: getCarrierAuthorization(carrier) } : {},
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`Media download from ${origin} returned HTTP ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of response.body) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new Error(`Media from ${origin} exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  if (sizeBytes === 0) throw new Error(`Media download from ${origin} returned an empty body`);
  return Buffer.concat(chunks);
}
