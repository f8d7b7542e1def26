const HEADER_SIZE = 8;
const LARGE_HEADER_SIZE = 16;
const UUID_SIZE = 16;
/** Values of a box's 32-bit size field that are not a size. */
const SIZE_TO_END = 0;
const SIZE_IN_64_BITS = 1;

/** The nested boxes that are searched, after the file's top level. */
const CONTAINER_TYPES = ['moov', 'trak'];
const METADATA_TYPES = ['udta', 'meta'];
const XMP_UUID = 'be7acfcb97a942e89c71999491e3afac';

export interface ByteSource {
  sizeBytes: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteOverwrite {
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

interface Box {
  type: string;
  /** In hexadecimal. Null unless `type` is `uuid`. */
  uuid: string | null;
  offset: number;
  contentOffset: number;
  endOffset: number;
}

/**
 * Returns the writes, in file order, that turn the metadata boxes of an MP4, MOV or 3GP file into
 * zero-filled `free` boxes. Sizes stay the same, so the file's sample offsets remain valid. Reads
 * only box headers. `source.sizeBytes` must be below 4 GB.
 */
export async function listMetadataOverwrites(source: ByteSource): Promise<ByteOverwrite[]> {
  const boxes = await findMetadataBoxes(
    source,
    { contentOffset: 0, endOffset: source.sizeBytes },
    0,
  );
  return boxes.map(({ offset, endOffset }) => ({
    offset,
    bytes: createFreeBox(endOffset - offset),
  }));
}

async function findMetadataBoxes(
  source: ByteSource,
  parent: Pick<Box, 'contentOffset' | 'endOffset'>,
  depth: number,
): Promise<Box[]> {
  const boxes: Box[] = [];
  let box = await readBox(source, parent.contentOffset, parent.endOffset);
  while (box) {
    if (METADATA_TYPES.includes(box.type) || box.uuid === XMP_UUID) {
      boxes.push(box);
    } else if (box.type === CONTAINER_TYPES[depth]) {
      boxes.push(...(await findMetadataBoxes(source, box, depth + 1)));
    }
    box = await readBox(source, box.endOffset, parent.endOffset);
  }
  return boxes;
}

/** Returns null unless a box starts at `offset`. A truncated box ends at `parentEndOffset`. */
async function readBox(
  source: ByteSource,
  offset: number,
  parentEndOffset: number,
): Promise<Box | null> {
  const remainingSize = parentEndOffset - offset;
  if (remainingSize < HEADER_SIZE) return null;
  const bytes = await source.readBytes(
    offset,
    Math.min(LARGE_HEADER_SIZE + UUID_SIZE, remainingSize),
  );
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

  let size = view.getUint32(0);
  let headerSize = HEADER_SIZE;
  if (size === SIZE_TO_END) {
    size = remainingSize;
  } else if (size === SIZE_IN_64_BITS && remainingSize >= LARGE_HEADER_SIZE) {
    size = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
    headerSize = LARGE_HEADER_SIZE;
  }
  if (size < headerSize) return null;

  const type = String.fromCharCode(...bytes.subarray(4, HEADER_SIZE));
  return {
    type,
    uuid: type === 'uuid' ? formatHex(bytes.subarray(headerSize, headerSize + UUID_SIZE)) : null,
    offset,
    contentOffset: offset + headerSize,
    endOffset: offset + Math.min(size, remainingSize),
  };
}

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function createFreeBox(size: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(size);
  new DataView(bytes.buffer).setUint32(0, size);
  bytes.set(new TextEncoder().encode('free'), 4);
  return bytes;
}
