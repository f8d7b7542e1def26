import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { addCustomer, type Company } from '@/dev/seed/company';
import { SAMPLE_VIDEO_PATH } from '@/dev/seed/sampleMedia';
import { attachmentSchema, type Attachment, type Media } from '@/domain/collections/media';
import { getMediaType } from '@/domain/media/mediaTypes';

export const PDF_BYTES = Buffer.from('%PDF-1.4 quote');

export function buildAttachment(
  content: Uint8Array,
  mime: string,
  fields: Partial<Attachment> = {},
) {
  return attachmentSchema.parse({
    id: randomUUID(),
    type: getMediaType(mime),
    name: 'file',
    mime,
    size_bytes: content.length,
    ...fields,
  });
}

/** Random pixels, which compress worse than any photograph, with a GPS position in the EXIF data. */
export function createNoisePhoto(width: number, height: number) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 22/1' } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** The sample video, padded to `sizeBytes` with an MP4 `free` box of random bytes. */
export function createVideo(sizeBytes: number) {
  const video = readFileSync(SAMPLE_VIDEO_PATH);
  const paddingBox = randomBytes(sizeBytes - video.length);
  paddingBox.writeUInt32BE(paddingBox.length);
  paddingBox.write('free', 4);
  return Buffer.concat([video, paddingBox]);
}

export async function fetchBytes(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

export function addTestVisit({ seed, users }: Company, cardId: string | null = null) {
  return seed.add('visits', {
    owner_id: users.maya.id,
    assignee_id: users.maya.id,
    customer_id: addCustomer(seed, { name: 'Dana Whitfield' }).id,
    card_id: cardId,
    address: '2214 Larkmoor Ln, Austin, TX',
    start: Date.now(),
    duration_min: 60,
  });
}

export function addMainLineMessage({ seed, lines }: Company, media: Media[]) {
  return seed.add('messages', {
    conversation_id: 'conversation',
    line_id: lines.main.id,
    client_id: randomUUID(),
    direction: 'in',
    author: 'customer',
    status: 'delivered',
    body: '',
    media,
  });
}
