import sharp from 'sharp';

/** Longest edges in pixels, tried in order. */
const EDGE_LENGTHS = [1600, 1280, 1024, 800, 640, 480, 320];
const JPEG_QUALITY = 72;

/** Returns the largest JPEG copy of `photo` within `maxSizeBytes`, upright and without metadata. */
export async function reducePhoto(photo: Buffer, maxSizeBytes: number): Promise<Buffer> {
  for (const edgeLength of EDGE_LENGTHS) {
    const copy = await sharp(photo)
      .autoOrient()
      .resize(edgeLength, edgeLength, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
    if (copy.length <= maxSizeBytes) return copy;
  }
  throw new Error(`No JPEG copy of the photo fits maxSizeBytes ${maxSizeBytes}`);
}
